import { throwIfAborted } from './abort';
import type { Clock } from '../../services/audio/clock';

/**
 * The transport's only way to wait. It wakes on every frame and on every player status event, so
 * waits also end in Android's background, where frames and timeouts do not run.
 */
export interface Poller {
  notifyWaiters(): void;
  /** Rejects with `AbortError` when the poller's signal or the optional `signal` aborts. */
  waitUntil(isDone: () => boolean, signal?: AbortSignal): Promise<void>;
  waitUntilTime(timeMs: number, signal?: AbortSignal): Promise<void>;
}

export function createPoller(clock: Clock, pollerSignal: AbortSignal): Poller {
  const waiters: (() => void)[] = [];
  let cancelFrame = clock.requestFrame(handleFrame);

  function notifyWaiters(): void {
    waiters.splice(0).forEach((callback) => callback());
  }

  function handleFrame(): void {
    cancelFrame = clock.requestFrame(handleFrame);
    notifyWaiters();
  }

  async function waitUntil(isDone: () => boolean, signal = pollerSignal): Promise<void> {
    for (;;) {
      throwIfAborted(pollerSignal);
      throwIfAborted(signal);
      if (isDone()) return;
      await new Promise<void>((resolve) => waiters.push(resolve));
    }
  }

  pollerSignal.addEventListener('abort', () => {
    cancelFrame();
    notifyWaiters();
  });

  return {
    notifyWaiters,
    waitUntil,
    waitUntilTime: (timeMs, signal) => waitUntil(() => clock.getTimeMs() >= timeMs, signal),
  };
}
