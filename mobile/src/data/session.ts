import { userSchema, type User } from '@prizetally/domain/user';
import { onAuthStateChanged } from 'firebase/auth';
import {
  doc,
  onSnapshot,
  type DocumentSnapshot,
  type Firestore,
  type Unsubscribe,
} from 'firebase/firestore';
import type { FirebaseClient } from '../../firebase';
import { readStoredValue, writeOptionalValue } from './storage';

const SIGNED_IN_USER_KEY = 'device/signedInUser';
const RESUBSCRIBE_DELAY_MILLISECONDS = 5000;

type UserListener = (user: User | null) => void;

/** Returns the last reported account. At launch, Firebase Auth waits for the network to report it. */
export function readStoredUser(): Promise<User | null> {
  return readStoredValue(SIGNED_IN_USER_KEY, userSchema.nullable());
}

function watchUserDocument(
  firestore: Firestore,
  userId: string,
  onChange: UserListener,
): Unsubscribe {
  let unsubscribe: Unsubscribe;

  function reportSnapshot(snapshot: DocumentSnapshot): void {
    if (snapshot.exists()) onChange(userSchema.parse(snapshot.data()));
    // While offline, the empty memory cache also reports a missing document.
    else if (!snapshot.metadata.fromCache) onChange(null);
  }

  // An error ends the listener but not the session: Auth reports an invalid credential itself.
  function scheduleSubscription(): void {
    const timeout = setTimeout(subscribe, RESUBSCRIBE_DELAY_MILLISECONDS);
    unsubscribe = () => clearTimeout(timeout);
  }

  function subscribe(): void {
    unsubscribe = onSnapshot(
      doc(firestore, 'users', userId),
      { includeMetadataChanges: true },
      reportSnapshot,
      scheduleSubscription,
    );
  }

  subscribe();
  return () => unsubscribe();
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
