import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { translate } from '../translations/translate';
import { Box } from './Box';
import { BrandGradient } from './BrandGradient';
import { HeaderButton } from './IconButton';
import { Text } from './Text';

/** The header does not scroll, so at larger scales it would leave too little room for content. */
const MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** HeaderButtons. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BrandGradient style={{ paddingTop: insets.top }}>
      <Box
        flexDirection="row"
        alignItems="center"
        minHeight={60}
        paddingHorizontal="xs"
        paddingVertical="s"
      >
        {onBack && (
          <HeaderButton icon="arrow-left" label={translate('common.back')} onPress={onBack} />
        )}
        <Box flex={1} paddingLeft={onBack ? 's' : 'm'}>
          <Text
            role="heading"
            variant="title"
            color="textOnFill"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="headerSubtitle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </Box>
        {actions}
      </Box>
    </BrandGradient>
  );
}
