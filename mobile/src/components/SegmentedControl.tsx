import type { ReactElement } from 'react';
import { Box } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectionProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  return (
    <Box
      role="radiogroup"
      flexDirection="row"
      padding="xxs"
      backgroundColor="subtleBackground"
      borderRadius="m"
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            flex={1}
            justifyContent="center"
            padding="xs"
            backgroundColor={isSelected ? 'cardBackground' : 'transparent'}
            borderColor={isSelected ? 'border' : 'transparent'}
            borderWidth={1}
            borderRadius="m"
          >
            <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} textAlign="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}
