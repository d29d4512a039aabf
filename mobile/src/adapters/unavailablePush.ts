import type { Push } from '../services/push';

/** No push vendor is configured, so users read their notifications in the app. */
export const unavailablePush: Push = {
  getPermission: () => Promise.resolve('unavailable'),
  requestPermission: () => Promise.resolve('unavailable'),
  getToken: () => Promise.reject(new Error('No push vendor is configured')),
  deleteToken: () => Promise.resolve(),
  onReceive: () => () => undefined,
  onOpen: () => () => undefined,
};
