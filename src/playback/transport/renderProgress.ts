import type { PlaybackContext } from '../playbackContext';

const PROGRESS_DELAY_MS = 200;
const PROGRESS_INTERVAL_MS = 100;

interface ProgressReporter {
  setFraction(fraction: number): void;
  stop(): void;
}

/** Publishes `renderProgress` at a fixed rate, and not at all for a short wait. */
export function startProgressReporter({ audio, updateState }: PlaybackContext): ProgressReporter {
  let renderProgress = 0;
  let cancelTimeout = audio.clock.setTimeout(publishProgress, PROGRESS_DELAY_MS);

  function publishProgress(): void {
    cancelTimeout = audio.clock.setTimeout(publishProgress, PROGRESS_INTERVAL_MS);
    updateState({ renderProgress });
  }

  return {
    setFraction(fraction) {
      renderProgress = fraction;
    },
    stop: () => cancelTimeout(),
  };
}
