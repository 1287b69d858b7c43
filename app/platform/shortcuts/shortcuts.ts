/** Handlers by `KeyboardEvent.key`. */
export type ShortcutHandlers = Record<string, (() => void) | undefined>;

/** Keys pressed on a hardware keyboard, outside text fields and dialogs. */
export interface Shortcuts {
  /** Returns the unsubscriber. */
  subscribe(handlers: ShortcutHandlers): () => void;
}
