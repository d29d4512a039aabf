export interface PushMessage {
  userId: string;
  /** The push tokens of all of the user's devices. */
  tokens: string[];
  /** The id of the stored notification. */
  notificationId: string;
  title: string;
  body: string;
  /** The game that a tap opens; null when the message covers several games. */
  gameId: string | null;
}

/** Delivers a push through the push vendor. The evaluator passes each message at most once. */
export interface PushSender {
  sendPush(message: PushMessage): Promise<void>;
}
