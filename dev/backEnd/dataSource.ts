import { STATE_SOURCE_NAME } from '@prizetally/domain/catalog';
import { addDays } from '@prizetally/domain/dates';
import { runBackfill } from '@prizetally/functions/src/import/runBackfill';
import { runImport } from '@prizetally/functions/src/import/runImport';
import { STATE_BASE_URL } from '@prizetally/functions/src/import/sourceFiles';
import type { RunResult } from '@prizetally/functions/src/import/storage/recordRun';
import { getTexasDate } from '@prizetally/functions/src/texasTime';
import { getFirestore } from 'firebase-admin/firestore';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { getEmulatorAdminApp } from '../emulators/adminApp';
import { CommandError } from '../runCommand';
import { generateSampleSite } from '../sample-site/generateSampleSite';
import { startSiteServer } from '../sample-site/siteServer';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { SAMPLE_SOURCE_NAME } from './sampleSourceName';

export interface DataSource {
  name: string;
  baseUrl: string;
  /** Null for the state's site, which publishes no history. */
  directory: string | null;
  close(): Promise<void>;
}

const LIVE_SOURCE: DataSource = {
  name: STATE_SOURCE_NAME,
  baseUrl: STATE_BASE_URL,
  directory: null,
  close: () => Promise.resolve(),
};

async function serveDirectory(directory: string, name: string): Promise<DataSource> {
  if (!existsSync(path.join(directory, 'scratchoff.csv'))) {
    throw new CommandError(`--source: ${directory} is not a directory that holds scratchoff.csv.`);
  }
  const { baseUrl, close } = await startSiteServer({ directory });
  return { name, baseUrl, directory, close };
}

async function serveSampleSite(): Promise<DataSource> {
  const outputDirectory = createTemporaryDirectory();
  await generateSampleSite({ outputDirectory, asOfDate: addDays(getTexasDate(Date.now()), -1) });
  const source = await serveDirectory(outputDirectory, SAMPLE_SOURCE_NAME);
  return {
    ...source,
    async close() {
      await source.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

/** `sourceOption` is a directory of the state's files, "live", or undefined for the sample site. */
export async function openDataSource(sourceOption?: string): Promise<DataSource> {
  if (sourceOption === undefined) return serveSampleSite();
  if (sourceOption === 'live') return LIVE_SOURCE;
  return serveDirectory(path.resolve(sourceOption), STATE_SOURCE_NAME);
}

/** Backfills the history into the emulator, then imports the newest day over HTTP. */
export async function importDataSource({
  name,
  baseUrl,
  directory,
}: DataSource): Promise<RunResult> {
  const options = { firestore: getFirestore(getEmulatorAdminApp()), sourceName: name };
  if (directory !== null) {
    await runBackfill({ ...options, directory, isHistoryOnly: true, now: Date.now() });
  }
  return runImport({ ...options, baseUrl, now: Date.now() });
}
