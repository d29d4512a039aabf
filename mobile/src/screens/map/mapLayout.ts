import type { ViewStyle } from 'react-native';
import { lightTheme } from '../../../theme';

/** The contentContainerStyle of rows that fill a sheet. */
export const ROW_LIST_STYLE: ViewStyle = {
  paddingHorizontal: lightTheme.spacing.l,
  paddingBottom: lightTheme.spacing.s,
};

/** For text that does not scroll, which at larger scales would crowd out the map and the list. */
export const MAX_FIXED_TEXT_SCALE = 1.4;
