import { setImmediate } from 'node:timers/promises';

import type { Clock } from '../src/services/audio/clock';

export const FRAME_INTERVAL_MS = 16;
/** A device's monotonic clock does not start at 0. */
const INITIAL_TIME_MS = 1_000_000;

interface Task {
  dueTimeMs: number;
  /** Timeouts and frames can be suspended; native events cannot. */
  isTimer: boolean;
  callback(): void;
}

export interface FakeClock extends Clock {
  /** Like `setTimeout`, for an event from native code, which also arrives in the background. */
  scheduleNativeEvent: Clock['setTimeout'];
  /** Runs the due tasks in order, and the promise callbacks after each. */
  advanceTime(durationMs: number): Promise<void>;
  /** Blocks the JavaScript thread: time passes and no task runs. */
  blockThread(durationMs: number): void;
  /** Models Android's background, where timeouts and frames stop. */
  setTimersSuspended(areSuspended: boolean): void;
  countPendingTasks(): number;
}

export function createFakeClock(): FakeClock {
  const tasks = new Set<Task>();
  let timeMs = INITIAL_TIME_MS;
  let areTimersSuspended = false;

  function addTask(callback: () => void, delayMs: number, isTimer: boolean) {
    const task = { dueTimeMs: timeMs + delayMs, isTimer, callback };
    tasks.add(task);
    return () => void tasks.delete(task);
  }

  function findNextTask(endTimeMs: number): Task | undefined {
    return [...tasks]
      .filter((task) => task.dueTimeMs <= endTimeMs && !(task.isTimer && areTimersSuspended))
      .sort((left, right) => left.dueTimeMs - right.dueTimeMs)[0];
  }

  return {
    getTimeMs: () => timeMs,
    setTimeout: (callback, delayMs) => addTask(callback, delayMs, true),
    requestFrame: (callback) => addTask(callback, FRAME_INTERVAL_MS, true),
    yieldToUi: async () => {},
    scheduleNativeEvent: (callback, delayMs) => addTask(callback, delayMs, false),

    async advanceTime(durationMs) {
      const endTimeMs = timeMs + durationMs;
      await setImmediate();
      for (let task = findNextTask(endTimeMs); task; task = findNextTask(endTimeMs)) {
        tasks.delete(task);
        timeMs = Math.max(timeMs, task.dueTimeMs);
        task.callback();
        await setImmediate();
      }
      timeMs = endTimeMs;
    },
    blockThread(durationMs) {
      timeMs += durationMs;
    },
    setTimersSuspended(areSuspended) {
      areTimersSuspended = areSuspended;
    },
    countPendingTasks: () => tasks.size,
  };
}
