import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { nodeSampleLoader, SAMPLE_DIRECTORY } from '../../../test/support/audio';
import { createSampleBank } from '../sampleBank';

describe('createSampleBank', () => {
  it('reads only the requested set, once for concurrent calls', async () => {
    const loadSampleBytes = jest.fn(nodeSampleLoader.loadSampleBytes);
    const sampleBank = createSampleBank({ loadSampleBytes });

    await Promise.all([sampleBank.loadSampleSet('drums'), sampleBank.loadSampleSet('drums')]);

    expect(loadSampleBytes.mock.calls.flat()).toEqual(['drums_036', 'drums_038', 'drums_042']);
  });

  it('retries after a failed read', async () => {
    const loadSampleBytes = jest
      .fn(nodeSampleLoader.loadSampleBytes)
      .mockRejectedValueOnce(new Error('ENOSPC'));
    const sampleBank = createSampleBank({ loadSampleBytes });

    await expect(sampleBank.loadSampleSet('drums')).rejects.toThrow('ENOSPC');
    await expect(sampleBank.loadSampleSet('drums')).resolves.toHaveLength(3);
  });
});

describe('bundled samples', () => {
  it('total less than 15 MB', () => {
    const byteCount = readdirSync(SAMPLE_DIRECTORY).reduce(
      (sum, fileName) => sum + statSync(join(SAMPLE_DIRECTORY, fileName)).size,
      0,
    );

    expect(byteCount).toBeLessThan(15_000_000);
  });
});
