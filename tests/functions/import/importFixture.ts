import { readdirSync, readFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import path from 'node:path';
import { writeSiteFiles } from '../../../dev/sample-site/writeSiteFiles';
import { adminFirestore } from '../../support/emulators';
import { startHttpServer } from '../../support/startHttpServer';
import { withTemporaryDirectory } from '../../support/withTemporaryDirectory';

export const COMMON_OPTIONS = {
  firestore: adminFirestore,
  sourceName: 'Test source',
  now: Date.parse('2026-06-30T12:00:00Z'),
};

const IMPORT_COLLECTIONS = [
  'catalog',
  'games',
  'gameDailies',
  'claims',
  'stores',
  'claimPages',
  'snapshots',
  'snapshotDetails',
  'scores',
  'importState',
  'importClaimIds',
];

function renderSiteFiles(site): Promise<Map<string, Buffer>> {
  return withTemporaryDirectory(async (directory) => {
    await writeSiteFiles({ outputDirectory: directory, ...site });
    const fileNames = readdirSync(directory);
    return new Map(fileNames.map((name) => [name, readFileSync(path.join(directory, name))]));
  });
}

/** Serves one day of the site. A listener in listenersByFileName answers in place of that file. */
export async function serveSite(site, listenersByFileName: Record<string, RequestListener> = {}) {
  const filesByName = await renderSiteFiles(site);
  const requestedFileNames: string[] = [];
  const baseUrl = await startHttpServer((request, response) => {
    const fileName = path.basename(request.url);
    requestedFileNames.push(fileName);
    if (fileName in listenersByFileName) listenersByFileName[fileName](request, response);
    else response.writeHead(filesByName.has(fileName) ? 200 : 404).end(filesByName.get(fileName));
  });
  const options = { ...COMMON_OPTIONS, baseUrl, downloadTimings: { retryDelay: 1 } };
  return { options, requestedFileNames };
}

export async function readDocument(documentPath: string) {
  return (await adminFirestore.doc(documentPath).get()).data();
}

export async function readCollection(name: string) {
  return (await adminFirestore.collection(name).get()).docs.map((document) => document.data());
}

/** Returns the import's documents by path, without run records and events. */
export async function readImportDocuments() {
  const results = await Promise.all(
    IMPORT_COLLECTIONS.map((name) => adminFirestore.collection(name).get()),
  );
  const documents = results.flatMap(({ docs }) => docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

/** Replaces the catalog's importId everywhere, so that the results of two runs can be compared. */
export async function readComparableDocuments() {
  const documents = await readImportDocuments();
  return JSON.parse(
    JSON.stringify(documents).replaceAll(documents['catalog/current'].importId, 'current'),
  );
}

/** Awaits `interrupt` before the transaction with that index, counted from this call. */
export function interruptTransaction(transactionIndex: number, interrupt: () => Promise<unknown>) {
  const runTransaction = adminFirestore.runTransaction.bind(adminFirestore);
  const spy = jest.spyOn(adminFirestore, 'runTransaction').mockImplementation(async (...args) => {
    if (spy.mock.calls.length > transactionIndex) {
      spy.mockRestore();
      await interrupt();
    }
    return runTransaction(...args);
  });
}
