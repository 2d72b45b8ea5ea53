import type { SessionState } from './sessionState';
import { getPlayhead } from './songPosition';
import type { Playhead } from '../playbackState';

/** Keeps the MIDI queue filled and reports each new beat. Resolves at the end of the program. */
export function followPlayhead(
  state: SessionState,
  onBeat: (playhead: Playhead) => void,
): Promise<void> {
  const { audio, poller, timeline, midiScheduler } = state;
  let lastPlayhead: Playhead | null = null;

  function reportBeat(tick: number): void {
    const playhead = getPlayhead(
      timeline.getSegment(tick).program.arrangement,
      timeline.getSongTick(tick),
    );
    if (!playhead) return;
    if (playhead.cardId === lastPlayhead?.cardId && playhead.beatIndex === lastPlayhead.beatIndex)
      return;
    lastPlayhead = playhead;
    onBeat(playhead);
  }

  return poller.waitUntil(() => {
    midiScheduler.fillQueue();
    const tick = Math.floor(timeline.getTick(audio.clock.getTimeMs()));
    if (tick < timeline.getEndTick()) {
      reportBeat(tick);
      return false;
    }
    // An audible file continues past the last tick with its release tails.
    return !state.source.program.isAudible || state.source.isFinished();
  });
}
