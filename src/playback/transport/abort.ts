/** Unwinds transport work that a stop or a newer edit made obsolete. It is not a failure. */
export class AbortError extends Error {
  constructor() {
    super('The transport operation was aborted by its signal');
    this.name = 'AbortError';
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AbortError();
}
