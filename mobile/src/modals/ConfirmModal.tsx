import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../components/Button';
import { Text } from '../components/Text';
import { translate } from '../translations/translate';
import { SheetModal, type SheetModalProps } from './SheetModal';

interface ConfirmModalProps extends Pick<SheetModalProps, 'title' | 'onClose' | 'children'> {
  message: string;
  confirmAction: ButtonProps;
  cancelLabel?: string;
}

export function ConfirmModal({
  title,
  message,
  confirmAction,
  cancelLabel = translate('common.cancel'),
  onClose,
  children,
}: ConfirmModalProps): ReactElement {
  return (
    <SheetModal
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button {...confirmAction} />
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <Text variant="bodyLarge" color="textSecondary">
        {message}
      </Text>
      {children}
    </SheetModal>
  );
}
