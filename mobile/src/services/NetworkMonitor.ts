export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Returns the device's IPv4 address on the local network, or null if it has none. */
  getLocalAddress(): Promise<string | null>;
}
