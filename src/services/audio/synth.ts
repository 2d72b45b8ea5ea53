import type { AudioFileStore } from './audioFileStore';
import type { AuditionPlayer } from './auditionPlayer';
import type { PlayerPool } from './playerPool';
import type { ChordClipRequest } from '../../audio/clips';
import type { Mixer } from '../../audio/mixer';
import { getVelocityGain } from '../../audio/velocity';
import type { Instrument } from '../../types/song';

const NOTE_DURATION_MS = 1200;

/** A chord mixed into a file, strum included. */
export interface PreparedChord {
  uri: string;
}

/** A method that starts a sound resolves when the sound ends, and rejects when it cannot play. */
export interface Synth {
  /** Replaces the current audition with one note, which decays by itself. */
  noteOn(note: number, velocity: number, instrument?: Instrument): Promise<void>;
  noteOff(note: number): void;
  auditionChord(chord: ChordClipRequest, velocity: number): Promise<void>;

  /** The caller owns the result until it calls `discardChord`. */
  prepareChord(chord: ChordClipRequest): Promise<PreparedChord>;
  /** Calls the player synchronously when the chord is idle. Prepared chords can overlap. */
  startChord(chord: PreparedChord, velocity: number): Promise<void>;
  stopChord(chord: PreparedChord): void;
  discardChord(chord: PreparedChord): void;
}

interface SynthDependencies {
  mixer: Mixer;
  fileStore: AudioFileStore;
  padPlayers: PlayerPool;
  auditionPlayer: AuditionPlayer;
}

export function createSynth({
  mixer,
  fileStore,
  padPlayers,
  auditionPlayer,
}: SynthDependencies): Synth {
  let soundingNote: { note: number } | null = null;

  function auditionChord(chord: ChordClipRequest, velocity: number): Promise<void> {
    return auditionPlayer.play({
      cacheKey: JSON.stringify(chord),
      volume: getVelocityGain(velocity),
      renderClip: () => mixer.renderChordClip(chord),
    });
  }

  return {
    async noteOn(note, velocity, instrument = 'piano') {
      const strumNote = { note, offsetMs: 0 };
      soundingNote = strumNote;
      await auditionChord(
        { notes: [strumNote], instrument, durationMs: NOTE_DURATION_MS },
        velocity,
      );
      if (soundingNote === strumNote) soundingNote = null;
    },
    noteOff(note) {
      if (soundingNote?.note === note) auditionPlayer.stop();
    },
    auditionChord(chord, velocity) {
      soundingNote = null;
      return auditionChord(chord, velocity);
    },

    async prepareChord(chord) {
      const clip = await mixer.renderChordClip(chord);
      return { uri: fileStore.writeFile(clip.chunks) };
    },
    startChord: ({ uri }, velocity) => padPlayers.startClip(uri, getVelocityGain(velocity)),
    stopChord: ({ uri }) => padPlayers.stopClip(uri),
    discardChord({ uri }) {
      padPlayers.unloadClip(uri);
      fileStore.deleteFile(uri);
    },
  };
}
