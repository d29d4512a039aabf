import { hasFeature } from '@prizetally/domain/access';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { syncPushToken } from '../data/pushTokens';
import { useAccount } from './useAccount';
import { useFavorites } from './useFavorites';
import { usePushPermission } from './usePushPermission';
import { useServices } from './useServices';

/** Keeps the server's copy of the token current, and asks for the permission at the first favorite. */
export function usePushRegistration(): void {
  const services = useServices();
  const { userId, user, access } = useAccount();
  const { favoriteGameIds } = useFavorites();
  const { permission, requestPermission } = usePushPermission();
  const expectsFavoritePushes =
    hasFeature(access, 'notifications') &&
    user.pushEnabled &&
    user.favoriteNotificationsEnabled &&
    favoriteGameIds.size > 0;

  useEffect(() => {
    if (expectsFavoritePushes && permission === 'undetermined') requestPermission();
  }, [expectsFavoritePushes, permission, requestPermission]);

  // A stale query runs again on each foreground and reconnection, which picks up a rotated token.
  useQuery({
    queryKey: ['pushToken', permission],
    queryFn: () => syncPushToken(services, userId),
    enabled: permission !== undefined,
    staleTime: 0,
  });
}
