import { AbortError, throwIfAborted } from './abort';
import { loadAudioSource, type SourceContext } from './audioSource';
import { createDriftCheck } from './drift';
import { followPlayhead } from './followPlayhead';
import { handOverProgram } from './handover';
import { createPoller } from './poller';
import { createProgram, getEntryTick, type Program, type ProgramRequest } from './program';
import type { SessionState } from './sessionState';
import { createTransportTimeline } from './transportTimeline';
import type { AudioSessionMode, ClipEvent } from '../../services/audio/audioOutput';
import type { MidiRouting } from '../midi/midiRouting';
import { createMidiScheduler } from '../midi/midiScheduler';
import type { PlaybackContext } from '../playbackContext';
import type { Playhead } from '../playbackState';

const EDIT_DEBOUNCE_MS = 120;
/** Without local sound, playback starts this far ahead so that its first messages are on time. */
const SILENT_START_LATENCY_MS = 30;

interface SessionOptions {
  request: ProgramRequest;
  startSongTick: number;
  lockScreenTitle: string;
  onRenderProgress?(fraction: number): void;
  /** The first call marks the start of the sound. */
  onBeat?(playhead: Playhead): void;
  /** `program` played to its end. Follows `onEnd`. */
  onFinish?(program: Program): void;
  /** Called exactly once, whatever ended the session. */
  onEnd(): void;
}

/** One run of the transport, from Play to its stop, end or failure. */
export interface Session {
  /** Takes effect on a bar line. The latest request wins. */
  updateProgram(request: ProgramRequest): void;
  applyRouting(): void;
  stop(): void;
}

/** An exclusive session would silence the app that listens on the virtual port. */
function getSessionMode({ outputs }: MidiRouting): AudioSessionMode {
  return outputs.some((output) => output.kind === 'virtual') ? 'mixed' : 'exclusive';
}

/** Starts the first player and anchors the clock to it. Sends no MIDI yet. */
async function startFirstSource(
  context: PlaybackContext,
  sourceContext: SourceContext,
  options: SessionOptions,
): Promise<SessionState> {
  const { audio, midiOut, getRouting } = context;
  const { clock } = audio;
  const { signal } = sourceContext;
  const program = createProgram(options.request, options.startSongTick);
  const startSongTick = getEntryTick(program, options.startSongTick);

  await audio.output.setSessionMode(getSessionMode(getRouting()));
  const source = await loadAudioSource(sourceContext, program, {
    signal,
    onProgress: options.onRenderProgress,
  });
  throwIfAborted(signal);
  await source.seekToTick(startSongTick);

  source.play();
  // Read afterwards: on iOS the first `play` also blocks while the audio session activates.
  const playTimeMs = clock.getTimeMs();
  const startTimeMs = program.isAudible
    ? await source.measureStartTimeMs()
    : clock.getTimeMs() + SILENT_START_LATENCY_MS + Math.max(-getRouting().offsetMs, 0);
  const startLatencyMs = program.isAudible
    ? Math.max(startTimeMs - playTimeMs, 0)
    : SILENT_START_LATENCY_MS;

  const timeline = createTransportTimeline({ program, startTick: 0, startSongTick, startTimeMs });
  const midiScheduler = createMidiScheduler({
    midiOut,
    clock,
    timeline,
    initialRouting: getRouting(),
  });
  return {
    ...sourceContext,
    timeline,
    midiScheduler,
    source,
    startLatencyMs,
    isSwitchingSource: false,
  };
}

export function startSession(context: PlaybackContext, options: SessionOptions): Session {
  const { audio, getRouting, reportError } = context;
  const controller = new AbortController();
  const { signal } = controller;
  const poller = createPoller(audio.clock, signal);
  const { lockScreenTitle } = options;
  let state: SessionState | null = null;
  let checkDrift: (() => void) | null = null;
  let editController: AbortController | null = null;

  const startup = startFirstSource(
    context,
    { audio, poller, signal, lockScreenTitle, onPlayerEvent: handlePlayerEvent },
    options,
  );
  startup.then(playToEnd).catch(handleError);
  // Handovers run one at a time, in order.
  let lastHandover = Promise.resolve();

  async function playToEnd(startedState: SessionState): Promise<void> {
    state = startedState;
    checkDrift = createDriftCheck(startedState);
    await followPlayhead(startedState, (playhead) => options.onBeat?.(playhead));
    throwIfAborted(signal);
    // MIDI is not cancelled: with a positive timing offset its last messages are still queued.
    endSession();
    options.onFinish?.(startedState.timeline.getLastSegment().program);
  }

  function handlePlayerEvent(event: ClipEvent): void {
    if (event.type === 'playing') checkDrift?.();
    else if (event.type === 'interrupted') stop();
    else if (event.type === 'failed') handleError(event.error);
    poller.notifyWaiters();
  }

  function handleError(error: unknown): void {
    if (error instanceof AbortError || signal.aborted) return;
    stop();
    reportError(error);
  }

  function endSession(): void {
    editController?.abort();
    controller.abort();
    options.onEnd();
  }

  function stop(): void {
    if (signal.aborted) return;
    state?.midiScheduler.stop();
    endSession();
  }

  return {
    updateProgram(request) {
      editController?.abort();
      editController = new AbortController();
      const editSignal = editController.signal;
      const dueTimeMs = audio.clock.getTimeMs() + EDIT_DEBOUNCE_MS;
      lastHandover = lastHandover
        .then(async () => {
          const startedState = await startup;
          await poller.waitUntilTime(dueTimeMs, editSignal);
          await handOverProgram(startedState, request, editSignal);
        })
        .catch(handleError);
    },
    applyRouting: () => state?.midiScheduler.setRouting(getRouting()),
    stop,
  };
}
