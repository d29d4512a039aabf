import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';

/** Resolves to null when `request` fails because its Auth user does not exist. */
export async function ignoreMissingUser<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}

/** Whoever registered `email` without proving it must lose access once its owner signs in. */
async function revokeUnverifiedAccess({ uid, email, providerData }: UserRecord): Promise<void> {
  const auth = getAuth();
  await auth.updateUser(uid, { providersToUnlink: providerData.map((link) => link.providerId) });
  await auth.revokeRefreshTokens(uid);
  await auth.updateUser(uid, { email, emailVerified: true });
}

/** Returns the uid for an address that the caller has proved to own. */
export async function findOrCreateAuthUser(email: string): Promise<string> {
  const auth = getAuth();
  const authUser =
    (await ignoreMissingUser(auth.getUserByEmail(email))) ??
    (await auth.createUser({ email, emailVerified: true }));
  if (!authUser.emailVerified) await revokeUnverifiedAccess(authUser);
  return authUser.uid;
}
