import type { ViewStyle } from 'react-native';
import { lightTheme } from '../../../theme';

/** The contentContainerStyle of rows that fill a sheet. */
export const ROW_LIST_STYLE: ViewStyle = {
  paddingHorizontal: lightTheme.spacing.l,
  paddingBottom: lightTheme.spacing.s,
};
