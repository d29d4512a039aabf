export interface Network {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  watchConnection(onChange: (isConnected: boolean) => void): () => void;
}
