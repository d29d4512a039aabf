import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createContext, useEffect } from 'react';
import { z } from 'zod';
import { deleteAccount, DELETING_USER_ID_KEY, type DeletionOutcome } from '../data/accountDeletion';
import { useDeviceValue, type DeviceValue } from './useDeviceValue';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';
import { useUnregisterPush } from './useUnregisterPush';

type StartDeletion = (userId: string) => void;

export const StartDeletionContext = createContext<StartDeletion | null>(null);

/** The returned function replaces the signed-in screens, which cannot outlive their account. */
export function useStartDeletion(): StartDeletion {
  return useRequiredContext(StartDeletionContext, 'RootNavigator');
}

/** The user whose deletion is unfinished on this device. */
export function useDeletingUserId(): DeviceValue<string> {
  return useDeviceValue(DELETING_USER_ID_KEY, z.string());
}

/** Deletes the account on mount. `mutate` retries. */
export function useAccountDeletion(
  userId: string,
): UseMutationResult<DeletionOutcome, Error, void> {
  const { firebase } = useServices();
  const unregisterPush = useUnregisterPush();
  const deletion = useMutation({
    mutationFn: () => unregisterPush().then(() => deleteAccount(firebase, userId)),
  });
  const { mutate } = deletion;
  useEffect(() => mutate(), [mutate]);
  return deletion;
}
