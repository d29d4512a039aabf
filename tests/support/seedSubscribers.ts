import { splitIntoChunks } from '../../functions/src/import/storage/splitIntoChunks';
import { buildAlertRule } from './alertData';
import { createTestAccount } from './createTestAccount';
import { adminFirestore } from './emulators';

const SUBSCRIBERS_PER_BATCH = 150;

/** Creates Platinum users, each with a token and a lastTopPrize rule. Returns their ids in order. */
export async function seedSubscribers(subscriberCount: number): Promise<string[]> {
  const { userId: templateId } = await createTestAccount({ tier: 'platinum' });
  const template = await adminFirestore.doc(`users/${templateId}`).get();
  await template.ref.delete();
  const rule = buildAlertRule({ type: 'lastTopPrize' });
  const userIds = Array.from(
    { length: subscriberCount },
    (_, index) => `user-${String(index).padStart(6, '0')}`,
  );

  for (const batchUserIds of splitIntoChunks(userIds, SUBSCRIBERS_PER_BATCH)) {
    const batch = adminFirestore.batch();
    for (const userId of batchUserIds) {
      const user = adminFirestore.doc(`users/${userId}`);
      batch.set(user, { ...template.data(), authId: userId });
      batch.set(user.collection('alertRules').doc(rule.id), rule);
      batch.set(user.collection('pushTokens').doc(), { token: `token-${userId}` });
    }
    await batch.commit();
  }
  return userIds;
}
