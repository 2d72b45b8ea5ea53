export type CancelTimer = () => void;

/** Android runs neither timeouts nor frames while the app is in the background. */
export interface Clock {
  /** Monotonic, on the same clock as MIDI timestamps. */
  getTimeMs(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
  requestFrame(callback: () => void): CancelTimer;
  /** Resolves after pending touches and renders have been handled. */
  yieldToUi(): Promise<void>;
}
