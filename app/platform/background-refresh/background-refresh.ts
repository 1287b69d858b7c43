/** Work that the system runs from time to time while the app is not in use. */
export interface BackgroundRefresh {
  /** Replaces the task. Returns the function that restores the previous one. */
  setTask(task: () => Promise<void>): () => void;
}
