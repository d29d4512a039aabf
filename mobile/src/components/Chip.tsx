import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Box, type BoxProps } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export function Chip({ label, onPress, isSelected, trailingIcon }: ChipProps): ReactElement {
  const textColor = isSelected ? 'textOnPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      minWidth={MIN_TOUCH_SIZE}
      flexShrink={1}
      justifyContent="center"
    >
      <Box
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="xs"
        minHeight={36}
        paddingHorizontal="m"
        paddingVertical="xs"
        backgroundColor={isSelected ? 'primaryFill' : 'cardBackground'}
        borderColor={isSelected ? 'primaryFill' : 'border'}
        borderWidth={1}
        borderRadius="full"
      >
        <Text variant="label" color={textColor} flexShrink={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={textColor} size={16} />}
      </Box>
    </Touchable>
  );
}

/** Scrolls sideways from edge to edge of its parent; `inset` aligns the first chip with the page. */
export function ChipRow({
  inset = 'm',
  children,
}: PropsWithChildren<{ inset?: BoxProps['padding'] }>): ReactElement {
  return (
    <Box>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Box flexDirection="row" gap="s" paddingHorizontal={inset}>
          {children}
        </Box>
      </ScrollView>
    </Box>
  );
}
