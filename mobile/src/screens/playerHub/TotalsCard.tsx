import { formatCount, formatDollarsAndCents } from '@prizetally/domain/format';
import {
  calculateTicketTotals,
  filterTicketsByPeriod,
  TICKET_PERIODS,
  type TicketPeriod,
} from '@prizetally/domain/ticketTotals';
import { useState, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { StatTiles } from '../../components/StatTiles';
import { Text } from '../../components/Text';
import { usePlayerData } from '../../hooks/usePlayerData';
import { useToday } from '../../hooks/useToday';
import { OptionsModal } from '../../modals/OptionsModal';
import { translate } from '../../translations/translate';

export function TotalsCard(): ReactElement {
  const { tickets } = usePlayerData();
  const today = useToday();
  const [period, setPeriod] = useState<TicketPeriod>('all');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const totals = calculateTicketTotals(filterTicketsByPeriod(tickets, period, today));

  return (
    <Card testID="ticket-totals">
      <Box
        flexDirection="row"
        flexWrap="wrap"
        alignItems="flex-start"
        justifyContent="space-between"
        columnGap="s"
      >
        <Box accessible flexShrink={1}>
          <Text variant="caption">{translate('hub.totals.net')}</Text>
          <Text
            variant="display"
            color={totals.net < 0 ? 'destructive' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {(totals.net > 0 ? '+' : '') + formatDollarsAndCents(totals.net)}
          </Text>
        </Box>
        <Chip
          label={translate(`hub.periods.${period}`)}
          trailingIcon="chevron-down"
          onPress={() => setIsPickerOpen(true)}
        />
      </Box>
      <StatTiles
        stats={[
          { label: translate('hub.totals.spent'), value: formatDollarsAndCents(totals.spent) },
          { label: translate('hub.totals.won'), value: formatDollarsAndCents(totals.won) },
          { label: translate('hub.totals.ticketCount'), value: formatCount(totals.ticketCount) },
        ]}
      />
      {isPickerOpen && (
        <OptionsModal
          title={translate('hub.totals.period')}
          options={TICKET_PERIODS.map((value) => ({
            value,
            label: translate(`hub.periods.${value}`),
          }))}
          selectedValue={period}
          onSelect={setPeriod}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
