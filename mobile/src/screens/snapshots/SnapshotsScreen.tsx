import type { Catalog } from '@prizetally/domain/catalog';
import type { IsoDate } from '@prizetally/domain/dates';
import { formatDate } from '@prizetally/domain/format';
import { useState, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Chip, ChipRow } from '../../components/Chip';
import { GameDataGate } from '../../components/GameDataGate';
import { Screen } from '../../components/Screen';
import { useGameData } from '../../hooks/useGameData';
import { useFirstSnapshotDate } from '../../hooks/useSnapshots';
import { DatePickerModal } from '../../modals/DatePickerModal';
import { describeAsOfDate } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { SnapshotList } from './SnapshotList';

function SnapshotBrowser({ catalog }: { catalog: Catalog }): ReactElement {
  // Null follows the latest import.
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const firstDate = useFirstSnapshotDate({ isEnabled: isPickerOpen });
  const endDate = selectedDate ?? catalog.asOfDate;
  const showLatest = (): void => setSelectedDate(null);

  return (
    <>
      <Box paddingTop="s" paddingBottom="xxs">
        <ChipRow>
          <Chip
            label={translate('snapshots.latest')}
            isSelected={selectedDate === null}
            onPress={showLatest}
          />
          <Chip
            label={selectedDate ? formatDate(selectedDate) : translate('snapshots.chooseDate')}
            trailingIcon="calendar-outline"
            isSelected={selectedDate !== null}
            onPress={() => setIsPickerOpen(true)}
          />
        </ChipRow>
      </Box>
      <SnapshotList key={endDate} catalog={catalog} endDate={endDate} onShowLatest={showLatest} />
      {isPickerOpen && (
        <DatePickerModal
          title={translate('snapshots.chooseDate')}
          selectedDate={endDate}
          minDate={firstDate}
          maxDate={catalog.asOfDate}
          onSelect={setSelectedDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function SnapshotsScreen(): ReactElement {
  const { catalog } = useGameData();
  return (
    <Screen
      title={translate('snapshots.title')}
      subtitle={catalog ? describeAsOfDate(catalog) : undefined}
    >
      <GameDataGate feature="snapshots">
        {catalog && <SnapshotBrowser catalog={catalog} />}
      </GameDataGate>
    </Screen>
  );
}
