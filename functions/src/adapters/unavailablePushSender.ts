import { logger } from 'firebase-functions';
import type { PushSender } from '../alerts/pushSender';

/** No push vendor is configured, so users read their notifications in the app. */
export const unavailablePushSender: PushSender = {
  async sendPush({ notificationId }) {
    logger.info('Push skipped: no push vendor is configured', { notificationId });
  },
};
