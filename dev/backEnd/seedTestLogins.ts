import { seedAccount } from '../emulators/seedAccount';
import { TEST_ACCOUNTS, type TestLogin } from '../testAccounts';

export async function seedTestLogins(): Promise<void> {
  await Promise.all(
    TEST_ACCOUNTS.map(({ userId, tier, isExpired }: TestLogin) =>
      seedAccount({ userId, tier, isExpired }),
    ),
  );
}
