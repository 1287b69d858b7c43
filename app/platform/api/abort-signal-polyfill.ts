// React Native's AbortSignal lacks this method, and ky calls it before a retry.
if (!AbortSignal.prototype.throwIfAborted) {
  AbortSignal.prototype.throwIfAborted = function (this: AbortSignal): void {
    if (this.aborted)
      throw this.reason ?? new Error('The operation was aborted');
  };
}
