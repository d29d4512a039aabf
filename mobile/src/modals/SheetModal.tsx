import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Box } from '../components/Box';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useThemeColors } from '../hooks/useThemeColors';
import { translate } from '../translations/translate';

export interface SheetModalProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** True when the children bring their own scrolling and padding, as a FlatList does. */
  hasOwnScrolling?: boolean;
}

/** A bottom sheet that is open while it is mounted. The backdrop and Android's back button close it. */
export function SheetModal({
  title,
  onClose,
  footer,
  hasOwnScrolling = false,
  children,
}: SheetModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const colors = useThemeColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, backgroundColor: colors.backdrop }}
      >
        <Pressable
          accessible={false}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + MIN_TOUCH_SIZE }}
        />
        <Box
          flexShrink={1}
          backgroundColor="cardBackground"
          borderTopLeftRadius="l"
          borderTopRightRadius="l"
          style={{ paddingBottom: insets.bottom }}
        >
          <Box flexDirection="row" alignItems="center" padding="s" paddingLeft="l">
            <Text role="heading" variant="title" flex={1}>
              {title}
            </Text>
            <IconButton icon="close" label={translate('common.close')} onPress={onClose} />
          </Box>
          {hasOwnScrolling ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              <Box gap="m" paddingHorizontal="l" paddingBottom="l">
                {children}
              </Box>
            </ScrollView>
          )}
          {footer && (
            <Box gap="s" padding="l" paddingTop="s">
              {footer}
            </Box>
          )}
        </Box>
      </KeyboardAvoidingView>
    </Modal>
  );
}
