import { commitSegment, type SessionState } from './sessionState';
import { getMsPerTick } from '../../music/timing';

const MAX_DRIFT_MS = 30;
const MAX_DRIFT_READING_COUNT = 3;

/** Moves the playhead and MIDI later by `driftMs`, from the next bar line. */
export function shiftClockAnchor(state: SessionState, driftMs: number): void {
  const { audio, timeline, midiScheduler } = state;
  const barTick = timeline.findBarTickFrom(audio.clock.getTimeMs() + midiScheduler.getLeadMs());
  if (barTick === null) return;
  commitSegment(state, {
    program: timeline.getSegment(barTick).program,
    startTick: barTick,
    startSongTick: timeline.getSongTick(barTick),
    startTimeMs: timeline.getTimeMs(barTick) + driftMs,
  });
}

/** Positive when the audio is behind the clock. Null when the two cannot be compared. */
function measureDriftMs({
  audio,
  timeline,
  source,
  isSwitchingSource,
}: SessionState): number | null {
  const { program, startTimeMs } = timeline.getLastSegment();
  if (isSwitchingSource || !program.isAudible || audio.clock.getTimeMs() < startTimeMs) return null;

  const audioSongTick = source.readSongTick();
  const driftTicks =
    timeline.getSongTick(timeline.getTick(audio.clock.getTimeMs())) - audioSongTick;
  const passTicks = program.range.durationTicks;
  const wholePassTicks = program.isLooping ? Math.round(driftTicks / passTicks) * passTicks : 0;
  return (driftTicks - wholePassTicks) * getMsPerTick(program.arrangement);
}

/** Each call of the result takes one reading. Three in a row over MAX_DRIFT_MS move the anchor. */
export function createDriftCheck(state: SessionState): () => void {
  let driftReadingCount = 0;
  return () => {
    const driftMs = measureDriftMs(state) ?? 0;
    driftReadingCount = Math.abs(driftMs) > MAX_DRIFT_MS ? driftReadingCount + 1 : 0;
    if (driftReadingCount < MAX_DRIFT_READING_COUNT) return;
    driftReadingCount = 0;
    shiftClockAnchor(state, driftMs);
  };
}
