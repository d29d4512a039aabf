import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated, type DocumentOptions } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import type { ImportEvents } from '../import/importEvents';
import { createAlertRule, deleteAlertRule, setAlertRuleActive } from './alertRuleHandlers';
import { evaluateAlerts } from './evaluateAlerts';
import type { PushSender } from './pushSender';

const EVALUATOR_OPTIONS: DocumentOptions = {
  document: 'importEvents/{importId}',
  // After a crash or a timeout, the redelivered event resumes at the stored cursor.
  retry: true,
  timeoutSeconds: 540,
};

export function createAlertFunctions(pushSender: PushSender): Record<string, unknown> {
  return {
    createAlertRule: onCall(createAlertRule),
    setAlertRuleActive: onCall(setAlertRuleActive),
    deleteAlertRule: onCall(deleteAlertRule),
    evaluateAlerts: onDocumentCreated(EVALUATOR_OPTIONS, (event) =>
      evaluateAlerts({
        firestore: getFirestore(),
        pushSender,
        importEvents: event.data?.data() as ImportEvents,
        now: Date.now(),
      }),
    ),
  };
}
