import type { Tier } from '@prizetally/domain/access';

export interface TestLogin {
  label: string;
  userId: string;
  tier: Tier;
  isExpired?: boolean;
}

export const TEST_ACCOUNTS = [
  { label: 'No plan', userId: 'no-plan', tier: 'none' },
  { label: 'Silver', userId: 'silver', tier: 'silver' },
  { label: 'Gold', userId: 'gold', tier: 'gold' },
  { label: 'Platinum', userId: 'platinum', tier: 'platinum' },
  { label: 'Expired', userId: 'expired', tier: 'gold', isExpired: true },
] as const satisfies readonly TestLogin[];
