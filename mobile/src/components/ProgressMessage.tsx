import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useThemeColors } from '../hooks/useThemeColors';
import { Card } from './Card';
import { Text } from './Text';

export function ProgressMessage({ message }: { message: string }): ReactElement {
  const colors = useThemeColors();
  return (
    <Card accessible role="progressbar" aria-label={message} alignItems="center" padding="xl">
      <ActivityIndicator color={colors.accent} />
      <Text variant="secondary">{message}</Text>
    </Card>
  );
}
