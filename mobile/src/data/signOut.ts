import { signOut } from 'firebase/auth';
import type { FirebaseClient } from '../../firebase';

export function signOutUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}
