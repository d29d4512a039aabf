import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useThemeColors } from '../hooks/useThemeColors';

export function ThemedNavigationContainer({ children }: PropsWithChildren): ReactElement {
  const { accent, pageBackground, cardBackground, text, border } = useThemeColors();
  const colors = {
    ...DefaultTheme.colors,
    primary: accent,
    background: pageBackground,
    card: cardBackground,
    text,
    border,
  };
  return <NavigationContainer theme={{ ...DefaultTheme, colors }}>{children}</NavigationContainer>;
}
