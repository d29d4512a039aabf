import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useGameData } from '../../hooks/useGameData';
import { ListItem } from '../../listitems/ListItem';
import { MethodologyModal } from '../../modals/MethodologyModal';
import { describeAsOfDate } from '../../translations/describeData';
import { translate } from '../../translations/translate';

export function MethodologyCard(): ReactElement {
  const { catalog } = useGameData();
  const [isModalOpen, setIsModalOpen] = useState(false);
  return (
    <Card paddingVertical="xs" gap="none">
      <ListItem
        title={translate('methodology.title')}
        subtitle={catalog ? describeAsOfDate(catalog) : undefined}
        leading={<IconTile icon="calculator-variant-outline" />}
        onPress={() => setIsModalOpen(true)}
      />
      {isModalOpen && <MethodologyModal onClose={() => setIsModalOpen(false)} />}
    </Card>
  );
}
