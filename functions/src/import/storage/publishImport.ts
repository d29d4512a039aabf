import type { Firestore } from 'firebase-admin/firestore';
import { ImportConflictError } from '../importErrors';
import type { DocumentWrite } from './buildDocuments';
import { CATALOG_PATH } from './importState';
import { planWrites, STAGED_COLLECTIONS, WRITES_PER_BATCH, type Publication } from './planWrites';
import { splitIntoChunks } from './splitIntoChunks';

/** Names the one run that may write. A later run takes it over, so a crash blocks nothing. */
const LOCK_PATH = 'importState/lock';
const DAY_COLLECTIONS = ['scores', 'snapshots', 'snapshotDetails'];

/** Requires the catalog to be the one that the run loaded. Reports whether the lock was held. */
function acquireLock(
  firestore: Firestore,
  { importId, previous }: Publication,
): Promise<{ wasHeld: boolean }> {
  return firestore.runTransaction(async (transaction) => {
    const lock = await transaction.get(firestore.doc(LOCK_PATH));
    const catalog = await transaction.get(firestore.doc(CATALOG_PATH));
    if (catalog.get('importId') !== previous?.importId) {
      throw new ImportConflictError(`Import ${catalog.get('importId')} was published first`);
    }
    transaction.set(lock.ref, { importId });
    return { wasHeld: lock.exists };
  });
}

function commitUnderLock(
  firestore: Firestore,
  importId: string,
  writes: DocumentWrite[],
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const lock = await transaction.get(firestore.doc(LOCK_PATH));
    if (lock.get('importId') !== importId) {
      throw new ImportConflictError(`Import ${importId} lost ${LOCK_PATH} to a later run`);
    }
    for (const { path, data } of writes) {
      if (data) transaction.set(firestore.doc(path), data);
      else transaction.delete(firestore.doc(path));
    }
  });
}

/** Returns deletions for what an unfinished first import staged and `writes` do not replace. */
async function findOrphanDeletions(
  firestore: Firestore,
  writes: DocumentWrite[],
): Promise<DocumentWrite[]> {
  const writtenPaths = new Set(writes.map((write) => write.path));
  const results = await Promise.all(
    [...STAGED_COLLECTIONS, ...DAY_COLLECTIONS].map((name) =>
      firestore.collection(name).select().get(),
    ),
  );
  return results
    .flatMap(({ docs }) => docs.map(({ ref }) => ({ path: ref.path, data: null })))
    .filter(({ path }) => !writtenPaths.has(path));
}

/**
 * Returns the count of written documents, which is 0 when nothing changed.
 * Throws ImportConflictError when another run publishes in the meantime.
 */
export async function publishImport(
  firestore: Firestore,
  publication: Publication,
): Promise<number> {
  const plan = planWrites(publication);
  if (!plan) return 0;
  const { importId, previous } = publication;
  const allWrites = [...plan.stagedWrites, ...plan.finalWrites];

  const { wasHeld } = await acquireLock(firestore, publication);
  const deletions = wasHeld && !previous ? await findOrphanDeletions(firestore, allWrites) : [];
  for (const batch of splitIntoChunks([...deletions, ...plan.stagedWrites], WRITES_PER_BATCH)) {
    await commitUnderLock(firestore, importId, batch);
  }
  const lockDeletion = { path: LOCK_PATH, data: null };
  await commitUnderLock(firestore, importId, [...plan.finalWrites, lockDeletion]);
  return allWrites.length;
}
