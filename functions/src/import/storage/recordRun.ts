import { randomUUID } from 'node:crypto';
import type { IsoDate } from '@prizetally/domain/dates';
import type { Firestore } from 'firebase-admin/firestore';
import { getErrorMessage, ImportConflictError } from '../importErrors';

/** Keeps the record far below Firestore's document size limit. */
const MAX_RECORDED_WARNINGS = 200;

/** What a run has done so far. The run updates it, so that the record of a failure has it too. */
export interface RunProgress {
  readonly importId: string;
  asOfDate: IsoDate | null;
  requestCount: number;
  writeCount: number;
  warnings: string[];
}

export interface RunResult extends RunProgress {
  /** `superseded` means that a concurrent run published instead. */
  outcome: 'published' | 'unchanged' | 'superseded' | 'failed';
  /** Can exceed the length of `warnings`, which is capped. */
  warningCount: number;
}

interface RunOptions {
  firestore: Firestore;
  /** The base URL or the directory. */
  source: string;
  /** Epoch milliseconds. */
  now: number;
}

/** Executes a run and records it in importRuns/{importId}. Rethrows the error of a failed run. */
export async function recordRun(
  { firestore, source, now }: RunOptions,
  executeRun: (progress: RunProgress) => Promise<void>,
): Promise<RunResult> {
  const importId = randomUUID();
  const progress: RunProgress = {
    importId,
    asOfDate: null,
    requestCount: 0,
    writeCount: 0,
    warnings: [],
  };
  const reference = firestore.collection('importRuns').doc(importId);
  const startTime = performance.now();

  async function finishRun(outcome: RunResult['outcome'], error?: unknown): Promise<RunResult> {
    const warnings = progress.warnings.slice(0, MAX_RECORDED_WARNINGS);
    const result = { ...progress, outcome, warnings, warningCount: progress.warnings.length };
    await reference.update({
      ...result,
      durationMilliseconds: Math.round(performance.now() - startTime),
      error: error === undefined ? null : getErrorMessage(error),
    });
    return result;
  }

  await reference.set({ importId, source, startedAt: new Date(now), outcome: 'running' });
  try {
    await executeRun(progress);
  } catch (error) {
    if (error instanceof ImportConflictError) return finishRun('superseded', error);
    // If the record cannot be written either, the run's own error is the one to report.
    await Promise.allSettled([finishRun('failed', error)]);
    throw error;
  }
  return finishRun(progress.writeCount > 0 ? 'published' : 'unchanged');
}
