import { deleteDoc, doc, setDoc, type DocumentReference } from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import type { FirebaseClient } from '../../firebase';
import type { Services } from '../services/services';
import { readStoredValue, removeStoredValues, writeStoredValue } from './storage';

const REGISTRATION_KEY = 'device/pushRegistration';
const UNREGISTER_TIMEOUT_MILLISECONDS = 3000;

const registrationSchema = z.object({
  /** The user to whom the device's token belongs. */
  userId: z.string(),
  /** The token that the server has confirmed; null when it holds none for this device. */
  token: z.string().nullable(),
});

type PushServices = Pick<Services, 'firebase' | 'push'>;

function getTokenReference(
  { firestore }: FirebaseClient,
  userId: string,
  token: string,
): DocumentReference {
  return doc(firestore, 'users', userId, 'pushTokens', encodeURIComponent(token));
}

/** Stores the device's token on the server while the permission is granted, and removes it otherwise. */
export async function syncPushToken(
  { firebase, push }: PushServices,
  userId: string,
): Promise<string | null> {
  let registration = await readStoredValue(REGISTRATION_KEY, registrationSchema);
  if (registration?.userId !== userId) {
    // The server can still hold this token for a user who signed out offline or whose session ended.
    // An unreadable registration is null, so null does not prove that the token is unused.
    await push.deleteToken();
    registration = { userId, token: null };
    await writeStoredValue(REGISTRATION_KEY, registration);
  }

  const token = (await push.getPermission()) === 'granted' ? await push.getToken() : null;
  if (token === registration.token) return token;
  if (token !== null) await setDoc(getTokenReference(firebase, userId, token), { token });
  if (registration.token !== null) {
    await deleteDoc(getTokenReference(firebase, userId, registration.token));
  }
  await writeStoredValue(REGISTRATION_KEY, { userId, token });
  return token;
}

async function deleteRegistration({ firebase, push }: PushServices): Promise<void> {
  const registration = await readStoredValue(REGISTRATION_KEY, registrationSchema);
  if (!registration) return;
  const { userId, token } = registration;
  // If a deletion below fails, the same user's next sign-in must store the token again.
  await writeStoredValue(REGISTRATION_KEY, { userId, token: null });
  await Promise.all([
    push.deleteToken().then(() => removeStoredValues((key) => key === REGISTRATION_KEY)),
    token !== null && deleteDoc(getTokenReference(firebase, userId, token)),
  ]);
}

/** Never rejects. The timeout applies offline, where a Firestore write does not settle. */
export async function unregisterPushToken(services: PushServices): Promise<void> {
  try {
    await pTimeout(deleteRegistration(services), {
      milliseconds: UNREGISTER_TIMEOUT_MILLISECONDS,
      message: false,
    });
  } catch (error) {
    console.warn('Unregistering the push token failed', error);
  }
}
