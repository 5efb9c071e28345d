export type PushMessage = {
  title: string;
  body: string;
  /** The code of the round that the message opens, if any. */
  roundCode?: string;
};

/** Optional: a build without a push provider leaves this service out. */
export type PushService = {
  /** Asks for permission, and starts delivery if it is granted. */
  register(): Promise<void>;
  /** Calls `listener` for messages that arrive in the foreground. Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
};
