import { birthDateSchema } from '@prizetally/domain/age';
import type { IsoDate } from '@prizetally/domain/dates';
import type { CodeRequest, CodeSubmission, PlatformProviderId } from '@prizetally/domain/signIn';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  isUnlinkedProviderError,
  requestSignInCode,
  signInWithCode,
  signInWithPlatform,
} from '../data/signIn';
import { getUserStorageKey } from '../data/storage';
import { SIGNED_OUT_USER_ID } from '../data/storageCleanup';
import { useDeviceValue, type DeviceValue } from './useDeviceValue';
import { useServices } from './useServices';

/** The birth date that passed the age gate. The device keeps it until a sign-in succeeds. */
export function useAcceptedBirthDate(): DeviceValue<IsoDate> {
  return useDeviceValue(getUserStorageKey(SIGNED_OUT_USER_ID, 'birthDate'), birthDateSchema);
}

export function useCodeRequest(): UseMutationResult<void, Error, CodeRequest> {
  const { firebase } = useServices();
  return useMutation({ mutationFn: (request) => requestSignInCode(firebase, request) });
}

export function useCodeSignIn(): UseMutationResult<void, Error, CodeSubmission> {
  const { firebase } = useServices();
  return useMutation({ mutationFn: (submission) => signInWithCode(firebase, submission) });
}

export function usePlatformSignIn(
  birthDate: IsoDate,
): UseMutationResult<void, Error, PlatformProviderId> & { isProviderUnlinked: boolean } {
  const services = useServices();
  const signIn = useMutation({
    mutationFn: (providerId: PlatformProviderId) =>
      signInWithPlatform(services, providerId, birthDate),
  });
  return { ...signIn, isProviderUnlinked: isUnlinkedProviderError(signIn.error) };
}
