import type { Push } from '../services/push';

export const unavailablePush: Push = { requestPermission: () => Promise.resolve(false) };
