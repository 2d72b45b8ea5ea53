import type { AudioFileStore } from './audioFileStore';
import type { AudioOutput } from './audioOutput';
import { createAuditionPlayer, type AuditionPlayer } from './auditionPlayer';
import type { Clock } from './clock';
import { createPlayerPool, type PlayerPool } from './playerPool';
import { createSynth, type Synth } from './synth';
import { createMixer, type Mixer } from '../../audio/mixer';
import type { SampleLoader } from '../../audio/sampleBank';

// Android starts to refuse players at about 15, so these two counts total 14.
export const PAD_PLAYER_COUNT = 12;
const AUDITION_PLAYER_COUNT = 2;

/** The parts that touch the device. */
interface AudioAdapters {
  output: AudioOutput;
  fileStore: AudioFileStore;
  sampleLoader: SampleLoader;
  clock: Clock;
}

export interface AudioServices extends AudioAdapters {
  mixer: Mixer;
  padPlayers: PlayerPool;
  auditionPlayer: AuditionPlayer;
  synth: Synth;
}

export function createAudioServices(adapters: AudioAdapters): AudioServices {
  const { output, fileStore, sampleLoader, clock } = adapters;
  const mixer = createMixer({
    sampleLoader,
    yieldToUi: clock.yieldToUi,
    getTimeMs: clock.getTimeMs,
  });
  const padPlayers = createPlayerPool(output, clock, PAD_PLAYER_COUNT);
  const auditionPlayers = createPlayerPool(output, clock, AUDITION_PLAYER_COUNT);
  const auditionPlayer = createAuditionPlayer(auditionPlayers, fileStore);
  const synth = createSynth({ mixer, fileStore, padPlayers, auditionPlayer });
  return { ...adapters, mixer, padPlayers, auditionPlayer, synth };
}
