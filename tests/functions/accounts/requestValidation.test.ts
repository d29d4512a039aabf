import { ADULT_BIRTH_DATE, buildReceipt } from '../../support/accountData';
import { callAuthEmulator, callFunction, createCaller } from '../../support/callFunction';
import { resetEmulators } from '../../support/emulators';

const CODE_REQUEST = { email: 'maria@example.com', birthDate: ADULT_BIRTH_DATE };
const VALID_REQUESTS = {
  requestSignInCode: CODE_REQUEST,
  verifySignInCode: { ...CODE_REQUEST, code: '123456' },
  createPlatformAccount: { birthDate: ADULT_BIRTH_DATE },
  redeemReceipt: { receipt: buildReceipt() },
  changePricePoint: { pricePoint: 10 },
  deleteAccount: {},
};

beforeEach(resetEmulators);

test.each([
  ['requestSignInCode', { email: 'maria@example.com\r\nBcc: other@example.com' }],
  ['requestSignInCode', { birthDate: '1990-02-30' }],
  ['verifySignInCode', { code: '12345' }],
  ['verifySignInCode', { code: 123456 }],
  ['createPlatformAccount', { birthDate: null }],
  ['redeemReceipt', { receipt: '' }],
  ['redeemReceipt', { pricePoint: 7 }],
  ['changePricePoint', { pricePoint: 1 }],
  ['changePricePoint', { pricePoint: '10' }],
  ['deleteAccount', { userId: 'other' }],
])('%s refuses %j', async (name, fields) => {
  const caller = await createCaller({ tier: 'silver' });
  const call = callFunction(name, { ...VALID_REQUESTS[name], ...fields }, caller);

  await expect(call).rejects.toMatchObject({ status: 'INVALID_ARGUMENT' });
});

test.each(['createPlatformAccount', 'redeemReceipt', 'changePricePoint', 'deleteAccount'])(
  '%s refuses a signed-out caller',
  async (name) => {
    const call = callFunction(name, VALID_REQUESTS[name]);

    await expect(call).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
  },
);

test.each(['redeemReceipt', 'changePricePoint'])(
  '%s refuses a caller without an account',
  async (name) => {
    const call = callFunction(name, VALID_REQUESTS[name], await callAuthEmulator('signUp', {}));

    await expect(call).rejects.toMatchObject({ status: 'FAILED_PRECONDITION' });
  },
);
