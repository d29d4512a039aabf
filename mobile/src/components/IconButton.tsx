import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, type ThemeColor } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  /** A screen reader says this after the label. */
  hint?: string;
  onPress: () => void;
  color?: ThemeColor;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  hint,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onPress()}
      width={MIN_TOUCH_SIZE}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

export function HeaderButton(props: Omit<IconButtonProps, 'color'>): ReactElement {
  return <IconButton {...props} color="textOnFill" />;
}
