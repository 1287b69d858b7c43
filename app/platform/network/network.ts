export interface Network {
  /** Reports the current state, then every change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
