import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { translate } from '../translations/translate';
import { AppLogo } from './AppLogo';
import { Box } from './Box';
import { BrandGradient } from './BrandGradient';
import { HeaderButton } from './IconButton';
import { Text } from './Text';

interface BrandHeaderProps {
  isCompact: boolean;
  onBack?: () => void;
}

function CompactMark(): ReactElement {
  return (
    <Box flexDirection="row" alignItems="center" justifyContent="center" gap="s" minHeight={60}>
      <AppLogo color="textOnFill" width={36} />
      <Text variant="title" color="textOnFill" allowFontScaling={false}>
        {translate('common.appName')}
      </Text>
    </Box>
  );
}

function FullMark(): ReactElement {
  return (
    <Box alignItems="center" justifyContent="center" gap="m" minHeight={216} padding="xl">
      <AppLogo color="textOnFill" width={80} />
      <Box alignItems="center">
        <Text variant="display" color="textOnFill" allowFontScaling={false}>
          {translate('common.appName')}
        </Text>
        <Text color="headerSubtitle" textAlign="center">
          {translate('brand.tagline')}
        </Text>
      </Box>
    </Box>
  );
}

export function BrandHeader({ isCompact, onBack }: BrandHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BrandGradient style={{ paddingTop: insets.top }}>
      {isCompact ? <CompactMark /> : <FullMark />}
      {onBack && (
        <Box position="absolute" top={insets.top} paddingTop="s" paddingLeft="xs">
          <HeaderButton icon="arrow-left" label={translate('common.back')} onPress={onBack} />
        </Box>
      )}
    </BrandGradient>
  );
}
