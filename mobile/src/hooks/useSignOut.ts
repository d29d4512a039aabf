import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signOutUser } from '../data/signOut';
import { useServices } from './useServices';
import { useUnregisterPush } from './useUnregisterPush';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { firebase } = useServices();
  const unregisterPush = useUnregisterPush();
  return useMutation({ mutationFn: () => unregisterPush().then(() => signOutUser(firebase)) });
}
