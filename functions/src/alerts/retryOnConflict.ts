import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

/** The codes with which Firestore rejects a write whose precondition no longer holds. */
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];
/** Each conflict means that another writer succeeded, so this outlasts a whole quota of new rules. */
const MAX_RETRY_COUNT = 30;
const RETRY_DELAY_MILLISECONDS = 25;

/**
 * Optimistic concurrency: `operation` reads without locks and commits one batch with preconditions.
 * It runs again when another writer commits first.
 */
export function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  return pRetry(operation, {
    retries: MAX_RETRY_COUNT,
    minTimeout: RETRY_DELAY_MILLISECONDS,
    factor: 1,
    randomize: true,
    shouldRetry: ({ error }) => 'code' in error && CONFLICT_CODES.includes(error.code),
  });
}
