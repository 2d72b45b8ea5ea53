import { FACTORY_VOICINGS } from '../../../seed/factoryVoicings';
import { prepareSearchEntries } from '../searchIndex';

function buildUnindexedVoicings(voicingCount: number) {
  return FACTORY_VOICINGS.slice(0, voicingCount).map((voicing) => ({ ...voicing }));
}

describe('prepareSearchEntries', () => {
  it('yields before each batch of 16 voicings', async () => {
    const yieldToUi = jest.fn();
    await prepareSearchEntries(buildUnindexedVoicings(40), yieldToUi);
    expect(yieldToUi).toHaveBeenCalledTimes(3);
  });

  it('skips the voicings of an earlier call', async () => {
    const voicings = buildUnindexedVoicings(40);
    await prepareSearchEntries(voicings, jest.fn());
    const yieldToUi = jest.fn();
    await prepareSearchEntries(voicings, yieldToUi);
    expect(yieldToUi).not.toHaveBeenCalled();
  });
});
