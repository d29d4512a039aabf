import type { ReactElement } from 'react';
import { CONTROL_HEIGHT } from '../../theme';
import { Box } from './Box';
import { Icon } from './Icon';
import type { SelectionProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function RadioList<Value>({
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  return (
    <Box role="radiogroup">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            flexDirection="row"
            alignItems="center"
            gap="m"
            minHeight={CONTROL_HEIGHT}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'accent' : 'textMuted'}
            />
            <Text variant={isSelected ? 'heading' : 'bodyLarge'} flex={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}
