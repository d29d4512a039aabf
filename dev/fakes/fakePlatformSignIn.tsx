import { Icon } from '@prizetally/mobile/src/components/Icon';
import { ProviderButton } from '@prizetally/mobile/src/screens/signIn/ProviderButton';
import type {
  PlatformButtonProps,
  PlatformSignIn,
} from '@prizetally/mobile/src/services/platformSignIn';
import type { ReactElement } from 'react';

const EMAILS = { 'apple.com': 'apple-user@example.com', 'google.com': 'google-user@example.com' };

function AppleButton(props: PlatformButtonProps): ReactElement {
  return <ProviderButton {...props} logo={<Icon name="apple" />} label="Continue with Apple" />;
}

export function createFakePlatformSignIn(): PlatformSignIn {
  return {
    AppleButton,
    async requestCredential(providerId) {
      const email = EMAILS[providerId];
      // The Auth emulator accepts unsigned JSON as an ID token.
      return { idToken: JSON.stringify({ sub: email, email, email_verified: true }) };
    },
  };
}
