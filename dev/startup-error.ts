/** A problem that the developer can fix. The message is one line that says how. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}
