import { resolveAccess, type Access } from '@prizetally/domain/access';
import type { User } from '@prizetally/domain/user';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { getUserReference, parseUserSnapshot } from './accounts/userDocuments';

export interface Caller {
  userId: string;
  user: User;
  access: Access;
}

/** Throws invalid-argument when request.data does not match `schema`. */
export function parseRequestData<Data>(request: CallableRequest, schema: z.ZodType<Data>): Data {
  const result = schema.safeParse(request.data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

/** Throws unauthenticated when the caller is not signed in. */
export function requireUserId(request: CallableRequest): string {
  if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
  return request.auth.uid;
}

/** Throws failed-precondition when the signed-in caller has no account. */
export async function loadCaller(request: CallableRequest): Promise<Caller> {
  const userId = requireUserId(request);
  const user = parseUserSnapshot(await getUserReference(userId).get());
  return { userId, user, access: resolveAccess(user, Date.now()) };
}
