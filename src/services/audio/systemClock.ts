import type { Clock } from './clock';

/** Bounds the wait for idle time while animations keep the JavaScript thread busy. */
const IDLE_TIMEOUT_MS = 16;

export const systemClock: Clock = {
  getTimeMs: () => performance.now(),

  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },

  requestFrame(callback) {
    const frameId = requestAnimationFrame(callback);
    return () => cancelAnimationFrame(frameId);
  },

  yieldToUi: () =>
    new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS })),
};
