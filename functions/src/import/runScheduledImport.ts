import { addDays } from '@prizetally/domain/dates';
import * as logger from 'firebase-functions/logger';
import { getTexasDate } from '../texasTime';
import { getErrorMessage } from './importErrors';
import { runImport, type ImportOptions } from './runImport';
import { CATALOG_PATH } from './storage/importState';

/** Runs and logs an import, unless yesterday's report, the newest there can be, is published. */
export async function runScheduledImport(options: ImportOptions): Promise<void> {
  const catalog = await options.firestore.doc(CATALOG_PATH).get();
  const yesterday = addDays(getTexasDate(options.now), -1);
  if (catalog.exists && catalog.get('asOfDate') >= yesterday) return;

  try {
    const result = await runImport(options);
    const severity = result.warningCount > 0 ? 'WARNING' : 'INFO';
    logger.write({ severity, message: 'Import finished', ...result });
  } catch (error) {
    const fields = { outcome: 'failed', error: getErrorMessage(error) };
    logger.write({ severity: 'ERROR', message: 'Import failed', ...fields });
    throw error;
  }
}
