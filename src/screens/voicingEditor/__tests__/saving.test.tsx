import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/support/app';
import { doubleTapButton } from '../../../../test/support/interactions';
import { buyPlan } from '../../../../test/support/paywall';
import {
  listActiveKeyNames,
  launchBuilder,
  launchFactoryVoicingEditor,
  readCustomVoicings,
  pressKeys,
} from '../../../../test/support/voicingEditor';

describe('the name', () => {
  it('follows the notes', async () => {
    await launchBuilder();

    await pressKeys('A3', 'C4', 'E4');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Am');
  });

  it('stops following the notes after typing', async () => {
    await launchFactoryVoicingEditor();
    await enterText('Name', 'Dawn');

    await pressButton('Invert up');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dawn');
  });

  it.each([
    ['Enter a name', '   '],
    ['Use 40 characters or fewer', 'x'.repeat(41)],
  ])('blocks saving with "%s"', async (expectedMessage, name) => {
    const services = await launchFactoryVoicingEditor();
    await enterText('Name', name);

    await pressButton('Save as Custom');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await readCustomVoicings(services)).toEqual([]);
  });

  it('is stored trimmed, with up to 40 code points', async () => {
    const services = await launchFactoryVoicingEditor();
    await enterText('Name', ` ${'🎹'.repeat(40)} `);

    await pressButton('Save as Custom');

    expect(await readCustomVoicings(services)).toMatchObject([{ name: '🎹'.repeat(40) }]);
  });
});

describe('saving a new voicing', () => {
  it('is disabled without notes', async () => {
    await launchBuilder();

    expect(screen.getByRole('button', { name: 'Save as Custom' })).toBeDisabled();
  });

  it('accepts a single note with Pro', async () => {
    const services = await launchBuilder({ isPro: true });
    await pressKeys('G9');

    await pressButton('Save as Custom');

    expect(await readCustomVoicings(services)).toMatchObject([{ notes: [127] }]);
  });

  it('names an existing voicing with the same notes', async () => {
    await launchBuilder();

    await pressKeys('C4', 'E4', 'G4');

    expect(screen.getByText('Same notes as “C” in the library.')).toBeOnTheScreen();
  });

  it('stores one voicing for a double tap', async () => {
    const services = await launchFactoryVoicingEditor();

    await doubleTapButton('Save as Custom');

    expect(await readCustomVoicings(services)).toHaveLength(1);
  });

  it('reports where the voicing is stored', async () => {
    await launchFactoryVoicingEditor();

    await pressButton('Save as Custom');

    expect(screen.getByText('Saved in Chord Factory, under My Chords.')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function saveToFullDisk() {
    const services = await launchFactoryVoicingEditor();
    await pressButton('Invert up');
    await enterText('Name', 'Dawn');
    services.sqlite.isDiskFull = true;
    await pressButton('Save as Custom');
    return services;
  }

  it('shows the reason', async () => {
    await saveToFullDisk();

    expect(screen.getByText(/This device is out of space/)).toBeOnTheScreen();
  });

  it('keeps the draft for a retry', async () => {
    const services = await saveToFullDisk();
    services.sqlite.isDiskFull = false;

    await pressButton('Save as Custom');

    expect(await readCustomVoicings(services)).toMatchObject([
      { name: 'Dawn', notes: [64, 67, 72] },
    ]);
  });
});

describe('saving a non-triad without Pro', () => {
  async function saveLockedDraft() {
    const services = await launchFactoryVoicingEditor();
    await pressButton('Add note');
    await enterText('Name', 'Dawn');
    await pressButton('Save as Custom, locked');
    return services;
  }

  it('stores nothing when the Paywall is closed', async () => {
    const services = await saveLockedDraft();

    await pressButton('Close');

    expect(await readCustomVoicings(services)).toEqual([]);
  });

  it('keeps the draft when the Paywall is closed', async () => {
    await saveLockedDraft();

    await pressButton('Close');

    expect(listActiveKeyNames()).toEqual(['C4', 'E4', 'G4', 'B4']);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dawn');
  });

  it('stores the draft after a purchase', async () => {
    const services = await saveLockedDraft();

    await buyPlan();

    expect(await readCustomVoicings(services)).toMatchObject([
      { name: 'Dawn', notes: [60, 64, 67, 71] },
    ]);
  });
});

describe('Add to Jam or Song', () => {
  async function addToJam() {
    await pressButton('Add to Jam or Song');
    await pressButton('Add to Jam');
  }

  it('adds an unedited factory voicing itself', async () => {
    const { sqlite } = await launchFactoryVoicingEditor();

    await addToJam();

    expect(sqlite.dumpTables().jamPads).toMatchObject([{ voicingId: 'c-major-close' }]);
  });

  it('adds the voicing that was just saved', async () => {
    const services = await launchFactoryVoicingEditor();
    await pressButton('Save as Custom');

    await addToJam();

    const [savedVoicing] = await readCustomVoicings(services);
    expect(services.sqlite.dumpTables().jamPads).toMatchObject([{ voicingId: savedVoicing.id }]);
  });

  it('is absent while the draft is unsaved', async () => {
    await launchFactoryVoicingEditor();

    await pressButton('Invert up');

    expect(screen.queryByRole('button', { name: 'Add to Jam or Song' })).not.toBeOnTheScreen();
  });
});
