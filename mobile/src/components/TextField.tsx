import type { PropsWithChildren, ReactElement } from 'react';
import { Box } from './Box';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control with its label above it, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Box gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" color="destructive">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Box>
  );
}

export type TextFieldProps = FieldProps & InputBoxProps;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={error !== undefined}
        {...inputProps}
      />
    </Field>
  );
}
