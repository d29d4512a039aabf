import { STATE_SOURCE_NAME } from '@prizetally/domain/catalog';
import { getFirestore } from 'firebase-admin/firestore';
import { defineString } from 'firebase-functions/params';
import {
  onSchedule,
  type ScheduleFunction,
  type ScheduleOptions,
} from 'firebase-functions/scheduler';
import { TEXAS_TIME_ZONE } from '../texasTime';
import { runScheduledImport } from './runScheduledImport';
import { STATE_BASE_URL } from './sourceFiles';

const sourceBaseUrl = defineString('SOURCE_BASE_URL', {
  default: STATE_BASE_URL,
  description: 'The URL of the directory that holds scratchoff.csv.',
});
const sourceName = defineString('SOURCE_NAME', {
  default: STATE_SOURCE_NAME,
  description: 'The name of the data source. The app shows any name but the default as a label.',
});

const SCHEDULE_OPTIONS: ScheduleOptions = {
  // Hourly from 06:00, because the report is sometimes late. The next hour is also the retry.
  schedule: '0 6-23 * * *',
  timeZone: TEXAS_TIME_ZONE,
  retryCount: 0,
  // Covers the downloader's totalTimeout and the writes of a first import.
  timeoutSeconds: 540,
  memory: '1GiB',
  maxInstances: 1,
};

export function createImportFunctions(): { importDaily: ScheduleFunction } {
  return {
    importDaily: onSchedule(SCHEDULE_OPTIONS, () =>
      runScheduledImport({
        firestore: getFirestore(),
        baseUrl: sourceBaseUrl.value(),
        sourceName: sourceName.value(),
        now: Date.now(),
      }),
    ),
  };
}
