/** Both methods return the function that unsubscribes. */
export interface AppLifecycle {
  /** Reports when the app leaves or regains the foreground. */
  subscribe(listener: (isActive: boolean) => void): () => void;
  /** Takes over Android's Back button. Only the listener that was added last is called. */
  subscribeToBackButton(listener: () => void): () => void;
}
