import { useState, type ComponentProps, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { CONTROL_HEIGHT, FONT_FAMILIES, lightTheme } from '../../theme';
import { useThemeColors } from '../hooks/useThemeColors';
import { Box } from './Box';
import { CARD_SURFACE } from './Card';

export interface InputBoxProps extends ComponentProps<typeof TextInput> {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * CARD_SURFACE.borderWidth,
    padding: lightTheme.spacing.m,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: lightTheme.textVariants.bodyLarge.fontSize,
    // The enclosing border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

/** A bordered TextInput with no visible label. */
export function InputBox({
  hasError,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'accent' : 'border';
  return (
    <Box
      {...CARD_SURFACE}
      borderColor={hasError ? 'destructive' : validBorderColor}
      flexDirection="row"
      alignItems="center"
    >
      {leading && <Box paddingLeft="m">{leading}</Box>}
      <TextInput
        placeholderTextColor={colors.textMuted}
        style={[styles.input, { color: colors.text }, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </Box>
  );
}
