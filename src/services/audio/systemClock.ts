import type { CancelTimer, Clock } from './clock';

/**
 * React Native runs timeouts on frames, so one this short ends on the next frame. Its
 * `requestAnimationFrame` is a zero timeout, which is a busy loop in the background on iOS.
 */
const NEXT_FRAME_DELAY_MS = 8;

function startTimer(callback: () => void, delayMs: number): CancelTimer {
  const timeoutId = setTimeout(callback, delayMs);
  return () => clearTimeout(timeoutId);
}

export const systemClock: Clock = {
  getTimeMs: () => performance.now(),
  setTimeout: startTimer,
  requestFrame: (callback) => startTimer(callback, NEXT_FRAME_DELAY_MS),
  yieldToUi: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
};
