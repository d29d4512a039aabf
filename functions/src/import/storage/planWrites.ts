import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { DaySummary } from '../../scores/summarizeDay';
import type { GameEvent, ImportEvents } from '../importEvents';
import {
  buildCatalogDocument,
  buildClaimPageDocuments,
  buildDayDocuments,
  buildStateDocuments,
  type DocumentWrite,
} from './buildDocuments';
import type { ImportState, PublishedState } from './importState';

export const WRITES_PER_BATCH = 500;
/** The collections whose new documents can exceed the size limit of one request. */
export const STAGED_COLLECTIONS = ['stores', 'claims', 'gameDailies'];

export interface Publication {
  importId: string;
  /** Null for the first import. */
  previous: PublishedState | null;
  next: ImportState;
  /** The days before next.asOfDate that a backfill adds. */
  earlierDays: DaySummary[];
  events: GameEvent[];
}

interface WritePlan {
  /** Written first. No document of the previous import is among them. */
  stagedWrites: DocumentWrite[];
  /** Written in one transaction. */
  finalWrites: DocumentWrite[];
}

function buildEventDocuments({ importId, next, events }: Publication): DocumentWrite[] {
  const data: ImportEvents = { importId, asOfDate: next.asOfDate, events };
  return events.length === 0 ? [] : [{ path: `importEvents/${importId}`, data }];
}

/** Returns the writes that turn `previous` into `next`, or null when the two are equal. */
export function planWrites(publication: Publication): WritePlan | null {
  const { importId, previous, next, earlierDays } = publication;
  const storedDocuments = previous ? buildStateDocuments(previous) : [];
  const storedDataByPath = new Map(storedDocuments.map((write) => [write.path, write.data]));
  const changes = buildStateDocuments(next).filter(
    (write) => !isDeepStrictEqual(write.data, storedDataByPath.get(write.path)),
  );
  if (changes.length === 0 && previous?.sourceName === next.sourceName) return null;

  const additions = changes.filter(
    (write) =>
      !storedDataByPath.has(write.path) &&
      STAGED_COLLECTIONS.includes(path.posix.dirname(write.path)),
  );
  // An ordinary day adds little, so all of it is committed atomically.
  const stagedChanges = new Set(additions.length > WRITES_PER_BATCH ? additions : []);
  return {
    stagedWrites: [...stagedChanges, ...earlierDays.flatMap(buildDayDocuments)],
    finalWrites: [
      ...changes.filter((write) => !stagedChanges.has(write)),
      ...buildClaimPageDocuments(next, importId, previous?.claimPageCount ?? 0),
      ...buildEventDocuments(publication),
      buildCatalogDocument(next, importId),
    ],
  };
}
