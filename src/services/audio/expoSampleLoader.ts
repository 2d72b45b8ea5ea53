import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { SAMPLE_ASSETS } from './sampleAssets';
import type { SampleLoader } from '../../audio/sampleBank';

export const expoSampleLoader: SampleLoader = {
  async loadSampleBytes(sampleName) {
    const [{ localUri }] = await Asset.loadAsync(SAMPLE_ASSETS[sampleName]);
    if (localUri === null) throw new Error(`Sample asset "${sampleName}" has no localUri`);
    return new File(localUri).bytes();
  },
};
