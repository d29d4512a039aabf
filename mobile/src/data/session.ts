import { userSchema, type User } from '@prizetally/domain/user';
import { onAuthStateChanged } from 'firebase/auth';
import { doc, onSnapshot, type Firestore, type Unsubscribe } from 'firebase/firestore';
import type { FirebaseClient } from '../../firebase';
import { readStoredValue, writeOptionalValue } from './storage';

const SIGNED_IN_USER_KEY = 'device/signedInUser';

type UserListener = (user: User | null) => void;

/** Returns the account of the previous launch. Firebase Auth waits for the network to report it. */
export function readStoredUser(): Promise<User | null> {
  return readStoredValue(SIGNED_IN_USER_KEY, userSchema.nullable());
}

function watchUserDocument(
  firestore: Firestore,
  userId: string,
  onChange: UserListener,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, 'users', userId),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.exists()) onChange(userSchema.parse(snapshot.data()));
      // While offline, the empty memory cache also reports a missing document.
      else if (!snapshot.metadata.fromCache) onChange(null);
    },
    // The rules refuse this read only when the credential is no longer valid.
    () => onChange(null),
  );
}

/** Reports the signed-in user's account, or null when there is no such user or account. */
export function watchSignedInUser(
  { auth, firestore }: FirebaseClient,
  onChange: UserListener,
): Unsubscribe {
  let unsubscribeDocument: Unsubscribe | undefined;

  function reportUser(user: User | null): void {
    onChange(user);
    void writeOptionalValue(SIGNED_IN_USER_KEY, user);
  }

  const unsubscribeAuth = onAuthStateChanged(auth, (authUser) => {
    unsubscribeDocument?.();
    if (authUser) unsubscribeDocument = watchUserDocument(firestore, authUser.uid, reportUser);
    else reportUser(null);
  });

  return () => {
    unsubscribeAuth();
    unsubscribeDocument?.();
  };
}
