import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './Box';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Stays at the bottom, above the keyboard. It holds the screen's primary action. */
  footer?: ReactNode;
}

/** The frame of every screen: header, back button, safe areas and keyboard avoidance. */
export function Screen({ footer, children, onBack, ...headerProps }: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTabScreen ? 0 : insets.bottom;
  const goBack = !isTabScreen && navigation.canGoBack() ? navigation.goBack : undefined;

  return (
    // The negative offset lets the keyboard cover the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <ScreenHeader {...headerProps} onBack={onBack ?? goBack} />
      <Box flex={1}>{children}</Box>
      {footer && (
        <Box
          gap="xs"
          padding="m"
          backgroundColor="cardBackground"
          borderColor="border"
          borderTopWidth={1}
        >
          {footer}
        </Box>
      )}
      <Box height={bottomInset} backgroundColor={footer ? 'cardBackground' : 'pageBackground'} />
    </KeyboardAvoidingView>
  );
}
