import {
  findTicketByBarcode,
  parseBarcode,
  type BarcodeRead,
  type TicketCode,
} from '@prizetally/domain/barcode';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useGameData } from '../../hooks/useGameData';
import { usePlayerData } from '../../hooks/usePlayerData';
import { useStackNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { applyRead, INITIAL_SCAN_STATE, startScan, type ScanState } from './scanState';

interface Scanner extends Pick<ScanState, 'scan' | 'rejection'> {
  handleRead: (read: BarcodeRead) => void;
  handleTypedCode: (code: TicketCode) => void;
}

export function useScanner(): Scanner {
  const navigation = useStackNavigation();
  const { gamesById } = useGameData();
  const { tickets } = usePlayerData();
  // Reads arrive faster than renders, and most of them change nothing on screen.
  const stateRef = useRef(INITIAL_SCAN_STATE);
  const [scan, setScan] = useState(INITIAL_SCAN_STATE.scan);
  const [rejection, setRejection] = useState(INITIAL_SCAN_STATE.rejection);

  function announceScan({ gameId }: TicketCode): void {
    const game = gamesById.get(gameId);
    void notificationAsync(
      game ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
    );
    AccessibilityInfo.announceForAccessibility(game?.name ?? translate('game.notFound'));
  }

  function openIfLogged({ barcode }: TicketCode): void {
    const ticket = findTicketByBarcode(tickets, barcode);
    if (ticket) navigation.navigate('TicketForm', { ticketId: ticket.id });
  }

  function commitState(state: ScanState): void {
    // A read can arrive between a navigation and the render that stops the camera.
    if (!navigation.isFocused()) return;
    const previousState = stateRef.current;
    stateRef.current = state;
    setScan(state.scan);
    setRejection(state.rejection);
    if (!state.scan || state.scan === previousState.scan) return;
    if (state.scanCount > previousState.scanCount) announceScan(state.scan);
    openIfLogged(state.scan);
  }

  return {
    scan,
    rejection,
    handleRead: (read) => commitState(applyRead(stateRef.current, parseBarcode(read), Date.now())),
    handleTypedCode: (code) => commitState(startScan(stateRef.current, code, Date.now())),
  };
}
