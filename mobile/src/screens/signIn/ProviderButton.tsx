import type { ReactElement } from 'react';
import { CONTROL_HEIGHT } from '../../../theme';
import { CARD_SURFACE } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { PlatformButtonProps } from '../../services/platformSignIn';

interface ProviderButtonProps extends PlatformButtonProps {
  logo: ReactElement;
  label: string;
}

/** Neutral, because a provider's branding rules exclude the app's own colors. */
export function ProviderButton({ logo, label, onPress }: ProviderButtonProps): ReactElement {
  return (
    <Touchable
      {...CARD_SURFACE}
      aria-label={label}
      onPress={() => onPress()}
      minHeight={CONTROL_HEIGHT}
      flexDirection="row"
      justifyContent="center"
      alignItems="center"
      gap="m"
      padding="s"
      borderColor="textMuted"
    >
      {logo}
      <Text variant="heading" flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}
