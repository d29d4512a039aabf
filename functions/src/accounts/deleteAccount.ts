import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp, type CollectionReference } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { ignoreMissingUser } from './authUsers';
import { getRateLimitReference } from './codeRateLimits';
import { queryEntitlements } from './entitlements';
import { getCodeReference } from './signInCodes';
import { getUserReference } from './userDocuments';

/** Holds a document, named by user id, for each deletion that has started and not finished. */
function getPendingDeletions(): CollectionReference {
  return getFirestore().collection('pendingDeletions');
}

async function deleteUserData(userId: string): Promise<void> {
  await getFirestore().recursiveDelete(getUserReference(userId));
  const entitlements = await queryEntitlements(userId).get();
  await Promise.all(entitlements.docs.map((snapshot) => snapshot.ref.delete()));
}

async function deleteAuthUser(userId: string): Promise<void> {
  const email = (await ignoreMissingUser(getAuth().getUser(userId)))?.email;
  if (email) {
    await Promise.all([getCodeReference(email).delete(), getRateLimitReference(email).delete()]);
  }
  await ignoreMissingUser(getAuth().deleteUser(userId));
}

/** The Auth user is deleted after the data, so that the caller can retry until no data is left. */
async function finishDeletion(userId: string): Promise<void> {
  await deleteUserData(userId);
  await deleteAuthUser(userId);
  await getPendingDeletions().doc(userId).delete();
}

/** Idempotent. users/{userId} is deleted first, which stops every write to its subcollections. */
export async function deleteAccount(userId: string): Promise<void> {
  await getFirestore()
    .batch()
    .delete(getUserReference(userId))
    .set(getPendingDeletions().doc(userId), { startedAt: Timestamp.now() })
    .commit();
  await finishDeletion(userId);
}

/** Finishes the deletions that failed halfway and that no app has retried. */
export async function finishPendingDeletions(): Promise<void> {
  for (const { id: userId } of await getPendingDeletions().listDocuments()) {
    await finishDeletion(userId).catch((error: unknown) =>
      logger.error('Finishing an account deletion failed', { userId, cause: String(error) }),
    );
  }
}

/** Lets a user whose deletion failed halfway start a new, empty account under the same id. */
export async function discardDeletedAccount(userId: string): Promise<void> {
  const pendingDeletion = await getPendingDeletions().doc(userId).get();
  if (!pendingDeletion.exists) return;
  await deleteUserData(userId);
  await pendingDeletion.ref.delete();
}
