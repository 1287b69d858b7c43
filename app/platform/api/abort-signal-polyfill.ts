// React Native's AbortSignal lacks this method, and ky calls it before a retry.
AbortSignal.prototype.throwIfAborted ??= function throwIfAborted(
  this: AbortSignal,
): void {
  if (this.aborted) throw this.reason ?? new Error('The operation was aborted');
};
