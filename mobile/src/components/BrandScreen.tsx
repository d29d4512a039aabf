import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './Box';
import { BrandHeader } from './BrandHeader';
import { Text } from './Text';

/** Below this height, as on a small phone or above the keyboard, the form needs the room. */
const MIN_HEIGHT_FOR_FULL_HEADER = 700;

interface BrandScreenProps extends PropsWithChildren {
  title: string;
  description: string;
  onBack?: () => void;
}

/** The frame of the screens outside an account: the app's mark above a scrolling page. */
export function BrandScreen({
  title,
  description,
  onBack,
  children,
}: BrandScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState(useWindowDimensions().height);
  const isCompact = availableHeight < MIN_HEIGHT_FOR_FULL_HEADER;

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Box
        flex={1}
        backgroundColor="pageBackground"
        onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      >
        <BrandHeader isCompact={isCompact} onBack={onBack} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
        >
          <Box flexGrow={1} gap="l" padding="l" paddingTop={isCompact ? 'l' : 'xl'}>
            <Box gap="xs">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text variant="secondary">{description}</Text>
            </Box>
            {children}
          </Box>
        </ScrollView>
      </Box>
    </KeyboardAvoidingView>
  );
}
