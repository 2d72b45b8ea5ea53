import { AbortError, throwIfAborted } from './abort';
import { loadAudioSource, STATUS_INTERVAL_MS, type AudioSource } from './audioSource';
import { shiftClockAnchor } from './drift';
import { areRequestsEqual, createProgram, getEntryTick, type ProgramRequest } from './program';
import { commitSegment, type SessionState } from './sessionState';
import { findContinuationTick } from './songPosition';
import type { Segment } from './transportTimeline';
import type { Arrangement } from '../../types/arrangement';

const SEEK_MARGIN_MS = 100;
/** Longer than the status interval, so that the poller also wakes within it in the background. */
const COMMIT_WINDOW_MS = STATUS_INTERVAL_MS + 50;
/** Waits end on a frame, so aiming half a frame early centres their error. */
const HALF_FRAME_MS = 8;
const MAX_START_DELAY_MS = 50;
/** Android reports positions in 10 ms steps. */
const ANCHOR_TOLERANCE_MS = 10;

/** The time before a bar line after which the player or MIDI can no longer switch on it. */
function getCommitLeadMs({ startLatencyMs, midiScheduler }: SessionState): number {
  return Math.max(startLatencyMs, midiScheduler.getLeadMs());
}

/** The next reachable bar line, and the position in `edited` that follows it. */
function findHandoverPoint(
  state: SessionState,
  edited: Arrangement,
): { tick: number; songTick: number } {
  const { audio, timeline } = state;
  const tick = timeline.findBarTickFrom(
    audio.clock.getTimeMs() + getCommitLeadMs(state) + SEEK_MARGIN_MS,
  );
  // Playback ends before the edit could be heard.
  if (tick === null) throw new AbortError();
  const { arrangement } = timeline.getSegment(tick - 1).program;
  return {
    tick,
    songTick: findContinuationTick(arrangement, edited, timeline.getSongTick(tick - 1)),
  };
}

/** Seeks to a bar line and waits until shortly before it. After a miss, tries the next one. */
async function seekToHandoverPoint(
  state: SessionState,
  source: AudioSource,
  editSignal: AbortSignal,
): Promise<Segment> {
  const { audio, poller, timeline } = state;
  const { program } = source;
  for (;;) {
    const { tick, songTick } = findHandoverPoint(state, program.arrangement);
    const startSongTick = getEntryTick(program, songTick);
    const getRemainingMs = (): number =>
      timeline.getTimeMs(tick) - getCommitLeadMs(state) - audio.clock.getTimeMs();

    await source.seekToTick(startSongTick);
    await poller.waitUntil(() => getRemainingMs() <= COMMIT_WINDOW_MS, editSignal);
    if (getRemainingMs() >= 0) {
      return { program, startTick: tick, startSongTick, startTimeMs: timeline.getTimeMs(tick) };
    }
  }
}

/** Waits until `play` is due, and returns the time at which the seek position should sound. */
async function waitForPlayTime(
  state: SessionState,
  source: AudioSource,
  barTimeMs: number,
): Promise<number> {
  const { audio, poller, timeline, startLatencyMs } = state;
  await poller.waitUntilTime(barTimeMs - startLatencyMs - HALF_FRAME_MS);
  const earliestTimeMs = audio.clock.getTimeMs() + startLatencyMs;
  if (earliestTimeMs - barTimeMs <= MAX_START_DELAY_MS) return barTimeMs;

  // MIDI switched on the bar line while JavaScript was stalled, so the audio skips ahead to it.
  const songTick = timeline.getSongTick(timeline.getTick(earliestTimeMs));
  await source.seekToTick(getEntryTick(source.program, songTick));
  return earliestTimeMs;
}

async function switchSource(
  state: SessionState,
  source: AudioSource,
  barTimeMs: number,
): Promise<void> {
  const expectedStartTimeMs = await waitForPlayTime(state, source, barTimeMs);
  const playTimeMs = state.audio.clock.getTimeMs();
  source.play();
  await state.poller.waitUntilTime(expectedStartTimeMs - HALF_FRAME_MS);
  state.source.release();
  state.source = source;
  if (!source.program.isAudible) return;

  const startTimeMs = await source.measureStartTimeMs();
  state.startLatencyMs = Math.max(startTimeMs - playTimeMs, 0);
  const driftMs = startTimeMs - expectedStartTimeMs;
  if (Math.abs(driftMs) > ANCHOR_TOLERANCE_MS) shiftClockAnchor(state, driftMs);
}

/**
 * Replaces the playing program on a bar line. `editSignal` aborts the handover until it commits,
 * shortly before that bar line, so that a newer edit can still use the same one.
 */
export async function handOverProgram(
  state: SessionState,
  request: ProgramRequest,
  editSignal: AbortSignal,
): Promise<void> {
  if (areRequestsEqual(state.source.program, request)) return;
  const program = createProgram(request, findHandoverPoint(state, request.arrangement).songTick);
  const source = await loadAudioSource(state, program, { signal: editSignal });
  try {
    const segment = await seekToHandoverPoint(state, source, editSignal);
    throwIfAborted(state.signal);
    state.isSwitchingSource = true;
    commitSegment(state, segment);
    await switchSource(state, source, segment.startTimeMs);
  } catch (error) {
    source.release();
    throw error;
  } finally {
    state.isSwitchingSource = false;
  }
}
