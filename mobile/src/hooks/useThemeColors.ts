import { useTheme } from '@shopify/restyle';
import type { Theme } from '../../theme';

/** For the props that take a color value and not a theme token. */
export function useThemeColors(): Theme['colors'] {
  return useTheme<Theme>().colors;
}
