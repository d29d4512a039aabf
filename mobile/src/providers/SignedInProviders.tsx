import type { User } from '@prizetally/domain/user';
import type { PropsWithChildren, ReactElement } from 'react';
import { AccountProvider } from './AccountProvider';
import { GameDataProvider } from './GameDataProvider';
import { PlayerDataProvider } from './PlayerDataProvider';
import { QueryProvider } from './QueryProvider';

/** The state of one account, which is discarded when that account signs out. */
export function SignedInProviders({
  user,
  children,
}: PropsWithChildren<{ user: User }>): ReactElement {
  return (
    <QueryProvider>
      <AccountProvider user={user}>
        <GameDataProvider>
          <PlayerDataProvider>{children}</PlayerDataProvider>
        </GameDataProvider>
      </AccountProvider>
    </QueryProvider>
  );
}
