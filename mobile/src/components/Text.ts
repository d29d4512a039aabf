import { createText } from '@shopify/restyle';
import type { TextStyle } from 'react-native';
import type { Theme } from '../../theme';

export const Text = createText<Theme>();

/** Gives digits equal widths, so that figures align in a table. */
export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };
