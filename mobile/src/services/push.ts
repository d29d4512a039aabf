export interface Push {
  /** Resolves to true when the user allows notifications. */
  requestPermission(): Promise<boolean>;
}
