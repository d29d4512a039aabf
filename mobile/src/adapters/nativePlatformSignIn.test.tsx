import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { nativePlatformSignIn } from './nativePlatformSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) => crypto.hash(algorithm, text),
  };
});

const { requestCredential, AppleButton } = nativePlatformSignIn;

beforeEach(() => jest.clearAllMocks());

test('offers Apple on iOS alone', () => {
  expect(AppleButton !== null).toBe(Platform.OS === 'ios');
});

test('sends Apple the digest of a new nonce, and returns the raw nonce', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token' });

  const previous = await requestCredential('apple.com');
  const { idToken, rawNonce } = await requestCredential('apple.com');

  const nonce = createHash('sha256').update(rawNonce).digest('hex');
  expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce }));
  expect(idToken).toBe('token');
  expect(rawNonce).not.toBe(previous.rawNonce);
});

test("returns null when Apple's dialog is canceled", async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await requestCredential('apple.com')).toBeNull();
});

test("rejects when Apple's dialog fails", async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error('failed'), { code: 'ERR_REQUEST_FAILED' }));

  await expect(requestCredential('apple.com')).rejects.toThrow('failed');
});

test("returns Google's ID token, and ends Google's own session", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

  expect(await requestCredential('google.com')).toEqual({ idToken: 'token' });
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test("returns null when Google's dialog is canceled", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await requestCredential('google.com')).toBeNull();
});
