import { calculateTicketTotals, filterTicketsByPeriod } from '@prizetally/domain/ticketTotals';
import { useAccount } from './useAccount';
import { usePlayerData } from './usePlayerData';
import { useToday } from './useToday';

/** Amounts are in dollars, for the device's current Monday-to-Sunday week. */
interface WeeklySpending {
  spent: number;
  weeklyLimit: number | null;
  isLimitReached: boolean;
}

export function useWeeklySpending(): WeeklySpending {
  const { weeklyLimit } = useAccount().user;
  const { tickets } = usePlayerData();
  const { spent } = calculateTicketTotals(filterTicketsByPeriod(tickets, 'week', useToday()));
  return { spent, weeklyLimit, isLimitReached: weeklyLimit !== null && spent >= weeklyLimit };
}
