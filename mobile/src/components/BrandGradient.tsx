import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useThemeColors } from '../hooks/useThemeColors';

export function BrandGradient(props: ViewProps): ReactElement {
  const { headerStart, headerEnd } = useThemeColors();
  return (
    <LinearGradient
      colors={[headerStart, headerEnd]}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      {...props}
    />
  );
}
