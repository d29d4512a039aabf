import type { User } from '@prizetally/domain/user';
import { useEffect, useState } from 'react';
import { readStoredUser, watchSignedInUser } from '../data/session';
import { useServices } from './useServices';

/** Returns undefined while loading, and null when nobody with an account is signed in. */
export function useSignedInUser(): User | null | undefined {
  const { firebase } = useServices();
  const [storedUser, setStoredUser] = useState<User | null>();
  const [serverUser, setServerUser] = useState<User | null>();

  useEffect(() => {
    void readStoredUser().then(setStoredUser);
    return watchSignedInUser(firebase, setServerUser);
  }, [firebase]);

  return serverUser === undefined ? storedUser : serverUser;
}
