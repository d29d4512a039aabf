import type { PushSender } from '@prizetally/functions/src/alerts/pushSender';
import { getFirestore } from 'firebase-admin/firestore';

/** Records each push in the emulator's Firestore. */
export const fakePushSender: PushSender = {
  async sendPush(message) {
    await getFirestore().collection('fakePushes').add(message);
  },
};
