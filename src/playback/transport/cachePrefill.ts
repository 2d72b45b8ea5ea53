import type { CancelTimer } from '../../services/audio/clock';
import type { Arrangement } from '../../types/arrangement';
import type { PlaybackContext } from '../playbackContext';

const IDLE_DELAY_MS = 600;

/** Mixes the song's bars into the cache after an idle delay. The result also cancels the mixing. */
export function scheduleCachePrefill(
  { audio, reportError }: PlaybackContext,
  arrangement: Arrangement,
): CancelTimer {
  const controller = new AbortController();
  const range = { startTick: 0, durationTicks: arrangement.durationTicks };
  const cancelTimeout = audio.clock.setTimeout(() => {
    audio.mixer.prefillCache(arrangement, range, controller.signal).catch(reportError);
  }, IDLE_DELAY_MS);

  return () => {
    cancelTimeout();
    controller.abort();
  };
}
