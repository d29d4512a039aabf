import type { Access } from '@prizetally/domain/access';
import type { User } from '@prizetally/domain/user';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Account {
  userId: string;
  user: User;
  /** The tier in effect now: none after the expiry, whatever user.tier says. */
  access: Access;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountProvider');
}
