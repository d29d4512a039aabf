import { findFreePort } from '../ports';

/** The Firebase CLI's own defaults. */
export const DEFAULT_EMULATOR_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};
export type EmulatorPorts = typeof DEFAULT_EMULATOR_PORTS;

export async function findFreeEmulatorPorts(): Promise<EmulatorPorts> {
  return {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    firestoreWebsocket: await findFreePort(),
    functions: await findFreePort(),
    hub: await findFreePort(),
    logging: await findFreePort(),
    eventarc: await findFreePort(),
    tasks: await findFreePort(),
  };
}
