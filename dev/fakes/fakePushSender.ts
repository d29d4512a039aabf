import type { PushSender } from '@prizetally/functions/src/alerts/pushSender';
import { getFirestore } from 'firebase-admin/firestore';
import { FAKE_PUSH_COLLECTION, type FakePushRecord } from './fakePushRecord';

/** Records each call in the emulator's Firestore under a new id, so that a duplicate is visible. */
export const fakePushSender: PushSender = {
  async sendPush(message) {
    const firestore = getFirestore();
    const record: FakePushRecord = { ...message, sentAt: Date.now() };
    await firestore.runTransaction(async (transaction) => {
      const user = await transaction.get(firestore.doc(`users/${message.userId}`));
      if (user.exists) transaction.create(user.ref.collection(FAKE_PUSH_COLLECTION).doc(), record);
    });
  },
};
