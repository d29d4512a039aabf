import { getUnexpiredAccess, NO_ACCESS } from '@prizetally/domain/access';
import type { User } from '@prizetally/domain/user';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { AccountContext } from '../hooks/useAccount';
import { useHasPassed } from '../hooks/useHasPassed';

export function AccountProvider({
  user,
  children,
}: PropsWithChildren<{ user: User }>): ReactElement {
  const { tier, pricePoint, entitlementExpiresAt } = user;
  const isExpired = useHasPassed(entitlementExpiresAt) || entitlementExpiresAt === null;
  const access = useMemo(
    () => (isExpired ? NO_ACCESS : getUnexpiredAccess({ tier, pricePoint })),
    [isExpired, tier, pricePoint],
  );
  const account = useMemo(() => ({ userId: user.authId, user, access }), [user, access]);

  return <AccountContext value={account}>{children}</AccountContext>;
}
