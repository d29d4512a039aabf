import type { User } from '@prizetally/domain/user';
import { useEffect, useState } from 'react';
import { readStoredUser, watchSignedInUser } from '../data/session';
import { useServices } from './useServices';
import { useStorageCleanup } from './useStorageCleanup';

/** Returns undefined while loading, and null when nobody with an account is signed in. */
export function useSignedInUser(): User | null | undefined {
  const { firebase } = useServices();
  const [storedUser, setStoredUser] = useState<User | null>();
  const [serverUser, setServerUser] = useState<User | null>();

  useEffect(() => {
    void readStoredUser().then(setStoredUser);
    return watchSignedInUser(firebase, setServerUser);
  }, [firebase]);

  // Not storedUser: an unreadable stored value must not remove the signed-in user's data.
  useStorageCleanup(serverUser);

  return serverUser === undefined ? storedUser : serverUser;
}
