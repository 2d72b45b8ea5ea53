import type { PadClip } from './padClip';
import { createPadClipSet } from './padClipSet';
import { getRingDurationMs, type PadConfiguration } from './padConfiguration';
import { createPadMidi } from './padMidi';
import type { CancelTimer } from '../../services/audio/clock';
import { hasLocalSound } from '../midi/midiRouting';
import type { PlaybackContext } from '../playbackContext';

export interface PadControls {
  /** Call on every change. Only the pads whose sound changed are mixed again. */
  configure(configuration: PadConfiguration): void;
  /** Presses are ignored until Jam has focus. Losing it ends every chord and frees the players. */
  setFocused(isFocused: boolean): void;
  /** Touch-down. A pad that is not in the configuration is ignored. */
  press(padId: string, velocity: number): void;
  /** A press that has no touch-up, as from a screen reader: rings for one bar in both modes. */
  trigger(padId: string, velocity: number): void;
  /** Touch-up: ends the chord only when sustain is enabled. */
  release(padId: string): void;
  /** A cancelled touch: ends the chord in both modes. */
  cancel(padId: string): void;
}

interface PadPlayer extends PadControls {
  setForeground(isForeground: boolean): void;
  applyRouting(): void;
  stopAllPads(): void;
}

export function createPadPlayer(context: PlaybackContext): PadPlayer {
  const { audio, midiOut, getRouting, reportError } = context;
  const clipSet = createPadClipSet(context);
  const midi = createPadMidi(midiOut, audio.clock);
  const soundingClipsByPadId = new Map<string, PadClip>();
  const visibility = { isFocused: false, isForeground: true };
  let isSustainEnabled = false;
  let ringDurationMs = 0;
  let pressCount = 0;
  /** The latest pad, unless it is sustained. The ring timeout or the next press ends it. */
  let ringingPadId: string | null = null;
  let cancelRingTimeout: CancelTimer | null = null;

  function isActive(): boolean {
    return visibility.isFocused && visibility.isForeground;
  }

  /** Ends the pads' MIDI notes and returns their clips, which are still audible. */
  function endMidiNotes(padIds: readonly string[]): PadClip[] {
    const clips = padIds.flatMap((padId) => soundingClipsByPadId.get(padId) ?? []);
    padIds.forEach((padId) => soundingClipsByPadId.delete(padId));
    clips.forEach((clip) => midi.endNotes(clip.notes));
    return clips;
  }

  function stopPads(padIds: readonly string[]): void {
    endMidiNotes(padIds).forEach((clip) => clip.stop());
  }

  function listSoundingPadIds(): string[] {
    return [...soundingClipsByPadId.keys()];
  }

  function stopAllPads(): void {
    cancelRingTimeout?.();
    stopPads(listSoundingPadIds());
  }

  function updatePlayers(): void {
    if (!isActive()) stopAllPads();
    clipSet.setPlayersLoaded(isActive() && hasLocalSound(getRouting()));
  }

  function startPad(padId: string, velocity: number, isSustained: boolean): void {
    const clip = clipSet.getClip(padId, pressCount);
    if (!clip || !isActive()) return;
    pressCount += 1;

    // Player calls can block, so every MIDI message goes out before the first of them.
    const replacedClips = endMidiNotes(
      listSoundingPadIds().filter((id) => id === padId || id === ringingPadId),
    );
    midi.startNotes(clip.notes, velocity);
    soundingClipsByPadId.set(padId, clip);

    replacedClips.forEach((replacedClip) => replacedClip.stop());
    if (hasLocalSound(getRouting())) clip.start(velocity).catch(reportError);

    // The note-offs are not queued ahead, because they would end the same pitches of the next pad.
    cancelRingTimeout?.();
    ringingPadId = isSustained ? null : padId;
    if (isSustained) return;
    cancelRingTimeout = audio.clock.setTimeout(() => stopPads([padId]), ringDurationMs);
  }

  return {
    configure(configuration) {
      if (configuration.isSustainEnabled !== isSustainEnabled) stopAllPads();
      const padIds = configuration.pads.map((pad) => pad.id);
      stopPads(listSoundingPadIds().filter((padId) => !padIds.includes(padId)));
      isSustainEnabled = configuration.isSustainEnabled;
      ringDurationMs = getRingDurationMs(configuration);
      clipSet.configure(configuration);
    },
    setFocused(isFocused) {
      visibility.isFocused = isFocused;
      updatePlayers();
    },
    setForeground(isForeground) {
      visibility.isForeground = isForeground;
      updatePlayers();
    },
    applyRouting() {
      midi.setOutputs(getRouting().outputs);
      updatePlayers();
    },
    press: (padId, velocity) => startPad(padId, velocity, isSustainEnabled),
    trigger: (padId, velocity) => startPad(padId, velocity, false),
    release(padId) {
      if (isSustainEnabled) stopPads([padId]);
    },
    cancel: (padId) => stopPads([padId]),
    stopAllPads,
  };
}
