import { seedAccount, type AccountOptions } from '../../dev/emulators/seedAccount';
import { adminAuth } from './emulators';

export interface TestAccount {
  userId: string;
  email: string;
  /** For the client SDK's signInWithCustomToken. */
  customToken: string;
}

export async function createTestAccount(options: AccountOptions = {}): Promise<TestAccount> {
  const account = await seedAccount(options);
  return { ...account, customToken: await adminAuth.createCustomToken(account.userId) };
}
