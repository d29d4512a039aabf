import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useGameData } from '../hooks/useGameData';
import { NOTIFICATIONS_QUERY_KEY } from '../hooks/useNotifications';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useServices } from '../hooks/useServices';
import type { PushPayload } from '../services/push';

/** Registers the device, refreshes the data when a push arrives, and opens a tapped push. */
export function PushListener(): null {
  const { push } = useServices();
  const { refreshGames } = useGameData();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  usePushRegistration();

  function refreshData(): void {
    void refreshGames();
    void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
  }

  const onReceive = useEffectEvent(refreshData);
  const onOpen = useEffectEvent(({ gameId }: PushPayload) => {
    refreshData();
    navigation.dispatch(
      gameId === null ? StackActions.push('Alerts') : StackActions.push('GameDetail', { gameId }),
    );
  });

  useEffect(() => push.onReceive(() => onReceive()), [push]);
  useEffect(() => push.onOpen((payload) => onOpen(payload)), [push]);

  return null;
}
