import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../listitems/ListItem';
import { translate } from '../../translations/translate';
import { DeleteAccountModal } from './DeleteAccountModal';
import { SignOutModal } from './SignOutModal';

export function AccountCard(): ReactElement {
  const [openModal, setOpenModal] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  return (
    <Card paddingVertical="xs" gap="none">
      <DividedList>
        <ListItem
          title={translate('signOut.action')}
          leading={<IconTile icon="logout" tone="neutral" />}
          onPress={() => setOpenModal('signOut')}
        />
        <ListItem
          title={translate('deletion.action')}
          leading={<IconTile icon="trash-can-outline" tone="error" />}
          onPress={() => setOpenModal('deleteAccount')}
        />
      </DividedList>
      {openModal === 'signOut' && <SignOutModal onClose={closeModal} />}
      {openModal === 'deleteAccount' && <DeleteAccountModal onClose={closeModal} />}
    </Card>
  );
}
