import { MS_PER_SECOND, SECONDS_PER_MINUTE } from './time';

/** Minutes and whole seconds, rounded down: "1:20". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(Math.round(durationMs) / MS_PER_SECOND);
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${seconds}`;
}
