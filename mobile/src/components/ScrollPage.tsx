import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { lightTheme } from '../../theme';

/** The page margin and the gap between cards, for a list's contentContainerStyle. */
export const PAGE_CONTENT_STYLE: ViewStyle = {
  padding: lightTheme.spacing.m,
  gap: lightTheme.spacing.s,
};

/** A scrolling column of cards. */
export function ScrollPage({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView contentContainerStyle={PAGE_CONTENT_STYLE} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
