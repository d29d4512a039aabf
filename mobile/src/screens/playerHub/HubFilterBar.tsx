import { formatCount } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Chip } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StaleBanner } from '../../components/StaleBanner';
import { Text } from '../../components/Text';
import { useGameData } from '../../hooks/useGameData';
import { usePlayerData } from '../../hooks/usePlayerData';
import { describeAsOfDate } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { isPendingTicket, type HubFilter } from './hubRows';

const SECTIONS = ['tickets', 'favorites'] as const;

export interface HubFilterProps {
  filter: HubFilter;
  onChangeFilter: (filter: HubFilter) => void;
}

export function HubFilterBar({ filter, onChangeFilter }: HubFilterProps): ReactElement {
  const { tickets, favoriteGameIds } = usePlayerData();
  const { catalog } = useGameData();
  const section = filter === 'favorites' ? 'favorites' : 'tickets';
  const pendingCount = tickets.filter(isPendingTicket).length;
  return (
    <Box gap="xs">
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: translate(`hub.sections.${value}`) }))}
        selectedValue={section}
        onSelect={onChangeFilter}
      />
      {section === 'tickets' && tickets.length > 0 && (
        <Box flexDirection="row" gap="s">
          <Chip
            label={translate('hub.tickets.all')}
            isSelected={filter === 'tickets'}
            onPress={() => onChangeFilter('tickets')}
          />
          <Chip
            label={translate('hub.tickets.pending', { total: formatCount(pendingCount) })}
            isSelected={filter === 'pending'}
            onPress={() => onChangeFilter('pending')}
          />
        </Box>
      )}
      {section === 'favorites' && favoriteGameIds.size > 0 && catalog && (
        <>
          <Text variant="caption" paddingTop="xs" paddingHorizontal="xs">
            {describeAsOfDate(catalog)}
          </Text>
          <StaleBanner />
        </>
      )}
    </Box>
  );
}
