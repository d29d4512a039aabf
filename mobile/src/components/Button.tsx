import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { BUTTON_VARIANTS, CONTROL_HEIGHT, type ButtonVariant } from '../../theme';
import { useThemeColors } from '../hooks/useThemeColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** 1 shares a row equally with the other buttons. */
  flex?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  flex,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { background, border, text } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      flex={flex}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
      minHeight={CONTROL_HEIGHT}
      paddingHorizontal="l"
      paddingVertical="s"
      backgroundColor={background}
      borderColor={border}
      borderWidth={1}
      borderRadius="m"
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} color={text} size={20} />}
      <Text variant="heading" color={text} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}
