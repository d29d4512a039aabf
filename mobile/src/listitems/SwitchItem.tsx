import type { ReactElement } from 'react';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { ListItem, type ListItemProps } from './ListItem';

interface SwitchItemProps extends Pick<ListItemProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch: a tap anywhere on it toggles. */
export function SwitchItem({ isOn, onChange, ...itemProps }: SwitchItemProps): ReactElement {
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListItem
        {...itemProps}
        trailing={
          <Icon
            name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
            color={isOn ? 'accent' : 'textMuted'}
            size={48}
          />
        }
      />
    </Touchable>
  );
}
