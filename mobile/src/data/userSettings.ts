import type { UserSettings } from '@prizetally/domain/user';
import { doc, runTransaction } from 'firebase/firestore';
import pTimeout from 'p-timeout';
import type { FirebaseClient } from '../../firebase';

const WRITE_TIMEOUT_MILLISECONDS = 20_000;

/** A transaction rejects when offline, where updateDoc would stay pending and be lost on restart. */
export function updateUserSettings(
  { firestore }: FirebaseClient,
  userId: string,
  changes: Partial<UserSettings>,
): Promise<void> {
  const commit = runTransaction(
    firestore,
    async (transaction) => {
      transaction.update(doc(firestore, 'users', userId), changes);
    },
    { maxAttempts: 1 },
  );
  return pTimeout(commit, { milliseconds: WRITE_TIMEOUT_MILLISECONDS });
}
