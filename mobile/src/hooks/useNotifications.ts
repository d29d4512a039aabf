import type { Notification } from '@prizetally/domain/notification';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { fetchNotificationPage, NOTIFICATION_PAGE_SIZE } from '../data/notifications';
import { mergePages, type FetchedList } from '../data/offlineFallback';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotifications(): UseInfiniteQueryResult<FetchedList<Notification>> {
  const { firebase } = useServices();
  const { userId } = useAccount();
  return useInfiniteQuery({
    queryKey: NOTIFICATIONS_QUERY_KEY,
    queryFn: ({ pageParam }: { pageParam: Notification | null }) =>
      fetchNotificationPage(firebase, userId, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ items }) =>
      items.length === NOTIFICATION_PAGE_SIZE ? items.at(-1) : null,
    select: mergePages,
    staleTime: 0,
  });
}
