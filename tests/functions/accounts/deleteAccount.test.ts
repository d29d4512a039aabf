import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import {
  deleteAccount,
  finishPendingDeletions,
} from '../../../functions/src/accounts/deleteAccount';
import { grantTier } from '../../../functions/src/accounts/grantTier';
import { ADULT_BIRTH_DATE, buildReceipt, listAuthUsers } from '../../support/accountData';
import { callFunction, createCaller } from '../../support/callFunction';
import { adminAuth, adminFirestore, resetEmulators } from '../../support/emulators';
import { registerTestInbox } from '../../support/testInbox';

const SUBCOLLECTIONS = [
  'tickets',
  'favorites',
  'pushTokens',
  'alertRules',
  'askMessages',
  'askCounters',
  'notifications',
];

// For the handlers that run in this process, where a test can make one of their steps fail.
process.env.SIGN_IN_CODE_KEY = 'key';

const inbox = registerTestInbox();
beforeEach(resetEmulators);
afterEach(() => jest.restoreAllMocks());

/** Includes the path of a missing document that still has a subcollection. */
async function listDocumentPaths(parent: Firestore | DocumentReference = adminFirestore) {
  const paths: string[] = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      paths.push(reference.path, ...(await listDocumentPaths(reference)));
    }
  }
  return paths;
}

async function createCallerWithData() {
  const caller = await createCaller();
  const { userId, email } = caller;
  await callFunction(
    'redeemReceipt',
    { receipt: buildReceipt({ subscriptionId: userId }) },
    caller,
  );
  await grantTier({ email, tier: 'platinum', dayCount: 1 });
  for (const collectionId of SUBCOLLECTIONS) {
    await adminFirestore.collection(`users/${userId}/${collectionId}`).add({ userId });
  }
  return caller;
}

function requestCode(email: string) {
  return callFunction('requestSignInCode', { email, birthDate: ADULT_BIRTH_DATE });
}

async function interruptDeletion(userId: string, failingStep = 'recursiveDelete') {
  const service = failingStep === 'deleteUser' ? adminAuth : adminFirestore;
  jest.spyOn(service, failingStep).mockRejectedValueOnce(new Error('unavailable'));
  await expect(deleteAccount(userId)).rejects.toThrow('unavailable');
}

test("leaves nothing of the user in any collection, and all of another user's data", async () => {
  const otherCaller = await createCallerWithData();
  await requestCode(otherCaller.email);
  const expectedPaths = await listDocumentPaths();
  const caller = await createCallerWithData();
  await requestCode(caller.email);

  await callFunction('deleteAccount', {}, caller);

  expect(await listDocumentPaths()).toEqual(expectedPaths);
  const documents = await adminFirestore.getAll(
    ...expectedPaths.map((path) => adminFirestore.doc(path)),
  );
  // The address of a test account contains its userId.
  expect(JSON.stringify(documents.map((document) => document.data()))).not.toContain(caller.userId);
  expect(await listAuthUsers()).toMatchObject([{ uid: otherCaller.userId }]);
});

test('succeeds again when the first response was lost', async () => {
  const caller = await createCaller();
  await callFunction('deleteAccount', {}, caller);

  await callFunction('deleteAccount', {}, caller);

  expect(await listDocumentPaths()).toEqual([]);
});

test.each(['recursiveDelete', 'deleteUser'])(
  'finishes on a retry after %s failed',
  async (step) => {
    const caller = await createCallerWithData();
    await interruptDeletion(caller.userId, step);

    await callFunction('deleteAccount', {}, caller);

    expect(await listDocumentPaths()).toEqual([]);
    expect(await listAuthUsers()).toEqual([]);
  },
);

test('finishes on the schedule when the app does not retry', async () => {
  await interruptDeletion((await createCallerWithData()).userId);

  await finishPendingDeletions();

  expect(await listDocumentPaths()).toEqual([]);
  expect(await listAuthUsers()).toEqual([]);
});

test('gives a sign-in after an interrupted deletion an empty account that stays', async () => {
  const { userId, email } = await createCallerWithData();
  await interruptDeletion(userId);
  await requestCode(email);

  const code = inbox.getLastCode();
  await callFunction('verifySignInCode', { email, birthDate: ADULT_BIRTH_DATE, code });
  await finishPendingDeletions();

  const paths = await listDocumentPaths();
  expect(paths.filter((path) => !path.startsWith('rateLimits/'))).toEqual([`users/${userId}`]);
});
