import { pressButton } from '../support/app';
import {
  listActiveKeyNames,
  launchFactoryVoicingEditor,
  readCustomVoicings,
} from '../support/voicingEditor';

describe('a free user with the voicing C-E-G', () => {
  it('gets E-G-C from Invert up', async () => {
    await launchFactoryVoicingEditor();

    await pressButton('Invert up');

    expect(listActiveKeyNames()).toEqual(['E4', 'G4', 'C5']);
  });

  it('stores 64, 67, 72 as a new voicing with Save as Custom', async () => {
    const services = await launchFactoryVoicingEditor();
    await pressButton('Invert up');

    await pressButton('Save as Custom');

    expect(await readCustomVoicings(services)).toMatchObject([
      { name: 'C/E', notes: [64, 67, 72], isFactory: false, freeTier: true },
    ]);
  });
});
