export interface PushMessage {
  userId: string;
  /** The push tokens of all of the user's devices. */
  tokens: string[];
  /** The id of the stored notification. A retry of one message carries the same id. */
  notificationId: string;
  title: string;
  body: string;
  /** The game that a tap opens; null when the message covers several games. */
  gameId: string | null;
}

/** Delivers a push through the push vendor. */
export interface PushSender {
  sendPush(message: PushMessage): Promise<void>;
}
