import { createFirebaseClient, type FirebaseClient } from '@prizetally/mobile/firebase';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { EMULATOR_PROJECT_ID } from '../emulators/projectId';

export const CLIENT_PORTS = {
  auth: Number(process.env.EXPO_PUBLIC_AUTH_PORT),
  firestore: Number(process.env.EXPO_PUBLIC_FIRESTORE_PORT),
  functions: Number(process.env.EXPO_PUBLIC_FUNCTIONS_PORT),
};

interface EmulatorClientOptions {
  host: string;
  ports?: typeof CLIENT_PORTS;
  persistence?: Persistence;
}

export function createEmulatorClient({
  host,
  ports = CLIENT_PORTS,
  persistence,
}: EmulatorClientOptions): FirebaseClient {
  const client = createFirebaseClient(
    { apiKey: 'emulator', projectId: EMULATOR_PROJECT_ID },
    persistence,
  );
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
