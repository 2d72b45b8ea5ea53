import { createAudioServices, type AudioServices } from './audioServices';
import { createExpoAudioFileStore } from './expoAudioFileStore';
import { expoAudioOutput } from './expoAudioOutput';
import { expoSampleLoader } from './expoSampleLoader';
import { systemClock } from './systemClock';

export function createExpoAudioServices(): AudioServices {
  return createAudioServices({
    output: expoAudioOutput,
    fileStore: createExpoAudioFileStore(),
    sampleLoader: expoSampleLoader,
    clock: systemClock,
  });
}
