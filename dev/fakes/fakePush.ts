import type { FirebaseClient } from '@prizetally/mobile/firebase';
import { readStoredValue, writeStoredValue } from '@prizetally/mobile/src/data/storage';
import type { Push, PushPayload } from '@prizetally/mobile/src/services/push';
import { Alert } from 'react-native';
import { z } from 'zod';
import type { FakePushRecord } from './fakePushRecord';
import { watchFakePushes } from './watchFakePushes';

// The permission and the token survive a restart, as the system's do.
const PERMISSION_KEY = 'fakePush/permission';
const TOKEN_KEY = 'fakePush/token';

const decisionSchema = z.enum(['granted', 'denied']);
type Decision = z.infer<typeof decisionSchema>;

export interface FakePush extends Push {
  /** The pushes for this device's token since the launch. */
  receivedPushes: FakePushRecord[];
  /** Simulates a change in the system settings. Without one, the permission prompt grants. */
  setPermission(permission: Decision): Promise<void>;
  /** Simulates a tap on a push. */
  openPush(payload: PushPayload): void;
}

const readDecision = (): Promise<Decision | null> =>
  readStoredValue(PERMISSION_KEY, decisionSchema);
const readToken = (): Promise<string | null> => readStoredValue(TOKEN_KEY, z.string().nullable());

async function requestPermission(): Promise<Decision> {
  const decision = (await readDecision()) ?? 'granted';
  await writeStoredValue(PERMISSION_KEY, decision);
  return decision;
}

async function getToken(): Promise<string> {
  const token = (await readToken()) ?? `fake-token-${Math.random().toString(36).slice(2)}`;
  await writeStoredValue(TOKEN_KEY, token);
  return token;
}

/** Receives what fakePushSender sends to this device's token, and shows it as a system dialog. */
export function createFakePush(firebase: FirebaseClient): FakePush {
  const receivedPushes: FakePushRecord[] = [];
  const openListeners = new Set<(payload: PushPayload) => void>();

  function openPush(payload: PushPayload): void {
    openListeners.forEach((listener) => listener(payload));
  }

  return {
    receivedPushes,
    openPush,
    setPermission: (permission) => writeStoredValue(PERMISSION_KEY, permission),
    getPermission: async () => (await readDecision()) ?? 'undetermined',
    requestPermission,
    getToken,
    deleteToken: () => writeStoredValue(TOKEN_KEY, null),
    onReceive: (listener) =>
      watchFakePushes(firebase, async (record) => {
        const token = await readToken();
        if (token === null || !record.tokens.includes(token)) return;
        receivedPushes.push(record);
        listener(record);
        Alert.alert(record.title, record.body, [
          { text: 'Dismiss', style: 'cancel' },
          { text: 'Open', onPress: () => openPush(record) },
        ]);
      }),
    onOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
  };
}
