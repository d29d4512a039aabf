import type { UserSettings } from '@prizetally/domain/user';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updateUserSettings } from '../data/userSettings';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** The mutation fails when offline. After a success, useAccount reports the new values. */
export function useUpdateSettings(): UseMutationResult<void, Error, Partial<UserSettings>> {
  const { firebase } = useServices();
  const { userId } = useAccount();
  return useMutation({ mutationFn: (changes) => updateUserSettings(firebase, userId, changes) });
}
