import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { CONTROL_HEIGHT, lightTheme } from '../../theme';
import type {
  PlatformButtonProps,
  PlatformCredential,
  PlatformSignIn,
} from '../services/platformSignIn';

function AppleButton({ onPress }: PlatformButtonProps): ReactElement {
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.WHITE_OUTLINE}
      cornerRadius={lightTheme.borderRadii.m}
      style={{ height: CONTROL_HEIGHT }}
      onPress={onPress}
    />
  );
}

async function requestAppleCredential(): Promise<PlatformCredential | null> {
  const rawNonce = randomUUID();
  try {
    const { identityToken } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (identityToken === null) throw new Error('The Apple credential has no identityToken');
    return { idToken: identityToken, rawNonce };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED')
      return null;
    throw error;
  }
}

/** GoogleSignin.signIn takes no nonce. */
async function requestGoogleCredential(): Promise<PlatformCredential | null> {
  GoogleSignin.configure({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Firebase keeps the session. Google's own would select this account for the phone's next user.
  await GoogleSignin.signOut();
  if (response.data.idToken === null) throw new Error('The Google credential has no idToken');
  return { idToken: response.data.idToken };
}

export const nativePlatformSignIn: PlatformSignIn = {
  AppleButton: Platform.OS === 'ios' ? AppleButton : null,
  requestCredential: (providerId) =>
    providerId === 'apple.com' ? requestAppleCredential() : requestGoogleCredential(),
};
