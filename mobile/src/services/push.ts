/** "unavailable" means that the app has no push vendor. */
export type PushPermission = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface PushPayload {
  /** The game that a tap opens; null when the push covers several games. */
  gameId: string | null;
}

type Unsubscribe = () => void;

export interface Push {
  /** Never prompts. */
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt when the permission is undetermined. */
  requestPermission(): Promise<PushPermission>;
  /** Returns this device's token. Requires the permission. */
  getToken(): Promise<string>;
  /** Stops delivery to the current token. The next getToken returns a new one. */
  deleteToken(): Promise<void>;
  /** Reports each push that arrives while the app is running. */
  onReceive(listener: (payload: PushPayload) => void): Unsubscribe;
  /** Reports each push that the user taps once, including the one that launched the app. */
  onOpen(listener: (payload: PushPayload) => void): Unsubscribe;
}
