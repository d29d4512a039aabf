import type { PlatformProviderId } from '@prizetally/domain/signIn';
import type { ComponentType } from 'react';

export interface PlatformCredential {
  idToken: string;
  /** The value whose SHA-256 digest is the nonce claim of idToken. */
  rawNonce?: string;
}

export interface PlatformButtonProps {
  onPress: () => void;
}

export interface PlatformSignIn {
  /** Apple requires its own button. Null on a system without Sign in with Apple. */
  AppleButton: ComponentType<PlatformButtonProps> | null;
  /** Shows the provider's dialog. Resolves to null when the user cancels. */
  requestCredential(providerId: PlatformProviderId): Promise<PlatformCredential | null>;
}
