import type { IsoDate } from '@prizetally/domain/dates';
import { useState, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useGameData } from '../../hooks/useGameData';
import { OptionsModal } from '../../modals/OptionsModal';
import { describeAsOfDate, joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { describePrizeCount } from './describeMapData';
import { CLAIM_SORT_ORDERS, type ClaimSortOrder } from './mapClaims';
import { MAX_FIXED_TEXT_SCALE } from './mapLayout';

interface ClaimListHeaderProps {
  claimCount: number;
  /** The date of the claims, which can be earlier than the catalog's. */
  asOfDate: IsoDate;
  sortOrder: ClaimSortOrder;
  onSort: (sortOrder: ClaimSortOrder) => void;
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

export function ClaimListHeader({
  claimCount,
  asOfDate,
  sortOrder,
  onSort,
  isExpanded,
  onToggleExpanded,
}: ClaimListHeaderProps): ReactElement {
  const { catalog } = useGameData();
  const [isSortModalOpen, setIsSortModalOpen] = useState(false);
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      paddingLeft="l"
      paddingRight="xs"
      paddingTop="s"
      paddingBottom="xs"
    >
      <Box flex={1}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
          {translate('map.list.title', { prizes: describePrizeCount(claimCount) })}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
          {joinDetails(
            translate(`map.list.sortOrders.${sortOrder}`),
            catalog && describeAsOfDate({ sourceName: catalog.sourceName, asOfDate }),
          )}
        </Text>
      </Box>
      <IconButton
        icon="sort"
        label={translate('map.list.sort')}
        onPress={() => setIsSortModalOpen(true)}
      />
      <IconButton
        icon={isExpanded ? 'chevron-down' : 'chevron-up'}
        label={translate(isExpanded ? 'map.list.collapse' : 'map.list.expand')}
        onPress={onToggleExpanded}
      />
      {isSortModalOpen && (
        <OptionsModal
          title={translate('map.list.sort')}
          options={CLAIM_SORT_ORDERS.map((value) => ({
            value,
            label: translate(`map.list.sortOrders.${value}`),
          }))}
          selectedValue={sortOrder}
          onSelect={onSort}
          onClose={() => setIsSortModalOpen(false)}
        />
      )}
    </Box>
  );
}
