import type { IsoDate } from '@prizetally/domain/dates';
import { useState, type ReactElement } from 'react';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { useGameData } from '../hooks/useGameData';
import { ListItem } from '../listitems/ListItem';
import { MethodologyModal } from '../modals/MethodologyModal';
import { describeAsOfDate } from '../translations/describeData';
import { translate } from '../translations/translate';

/** asOfDate defaults to the catalog's. */
export function MethodologyCard({ asOfDate }: { asOfDate?: IsoDate }): ReactElement {
  const { catalog } = useGameData();
  const [isModalOpen, setIsModalOpen] = useState(false);
  return (
    <Card paddingVertical="xs" gap="none">
      <ListItem
        title={translate('methodology.title')}
        subtitle={
          catalog
            ? describeAsOfDate({ ...catalog, asOfDate: asOfDate ?? catalog.asOfDate })
            : undefined
        }
        leading={<IconTile icon="calculator-variant-outline" />}
        onPress={() => setIsModalOpen(true)}
      />
      {isModalOpen && <MethodologyModal onClose={() => setIsModalOpen(false)} />}
    </Card>
  );
}
