import { useState, type ReactElement } from 'react';
import { HeaderButton } from '../../components/IconButton';
import { ConfirmModal } from '../../modals/ConfirmModal';
import { translate } from '../../translations/translate';

export function DeleteTicketButton({ onDelete }: { onDelete: () => void }): ReactElement {
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);

  function confirmDeletion(): void {
    setIsConfirmOpen(false);
    onDelete();
  }

  return (
    <>
      <HeaderButton
        icon="trash-can-outline"
        label={translate('ticketForm.delete.open')}
        onPress={() => setIsConfirmOpen(true)}
      />
      {isConfirmOpen && (
        <ConfirmModal
          title={translate('ticketForm.delete.title')}
          message={translate('ticketForm.delete.message')}
          confirmAction={{
            variant: 'destructive',
            label: translate('ticketForm.delete.confirm'),
            onPress: confirmDeletion,
          }}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </>
  );
}
