import type { ReactElement } from 'react';
import { RadioList } from '../components/RadioList';
import type { SelectionProps } from '../components/SegmentedControl';
import { SheetModal, type SheetModalProps } from './SheetModal';

type OptionsModalProps<Value> = SelectionProps<Value> & Pick<SheetModalProps, 'title' | 'onClose'>;

/** A single choice that closes on selection. */
export function OptionsModal<Value>({
  title,
  onClose,
  onSelect,
  ...listProps
}: OptionsModalProps<Value>): ReactElement {
  function selectAndClose(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <SheetModal title={title} onClose={onClose}>
      <RadioList {...listProps} onSelect={selectAndClose} />
    </SheetModal>
  );
}
