import { getUserStorageKey, removeStoredValues } from './storage';

/** Owns the values that are stored before a sign-in, so that the sign-in removes them. */
export const SIGNED_OUT_USER_ID = 'signedOut';

const USER_KEY_PATTERN = /^users\//;
const QUEUE_KEY_PATTERN = /^users\/[^/]+\/queue\//;

/** Keeps each user's unsynced changes for that user's next sign-in. */
export function clearOtherUsersStorage(currentUserId: string): Promise<void> {
  const currentPrefix = getUserStorageKey(currentUserId, '');
  return removeStoredValues(
    (key) =>
      USER_KEY_PATTERN.test(key) && !QUEUE_KEY_PATTERN.test(key) && !key.startsWith(currentPrefix),
  );
}
