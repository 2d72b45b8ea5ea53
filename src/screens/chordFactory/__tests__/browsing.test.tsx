import { screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import {
  enterText,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  runAndSettle,
  TABLET_WINDOW,
} from '../../../../test/support/app';
import {
  listVoicingNames,
  launchChordFactory,
  spyOnAuditions,
} from '../../../../test/support/chordFactory';
import { buildCustomVoicing } from '../../../../test/support/dataStores';
import { buyPlan } from '../../../../test/support/paywall';
import { listActiveKeyNames } from '../../../../test/support/voicingEditor';
import { listIndexes } from '../../../utils/numbers';

async function selectOption(filterName: string, optionName: string) {
  await pressButton(filterName);
  await pressControl('radio', optionName);
}

describe('filters', () => {
  it('lists the best match of a search first', async () => {
    await launchChordFactory();
    await enterText('Search chords', 'b flat minor');

    expect(listVoicingNames()[0]).toBe('B♭m');
  });

  it('lists the two free triads of a root', async () => {
    await launchChordFactory();
    await pressControl('switch', 'Root E♭');
    await pressControl('switch', 'Free');

    expect(listVoicingNames()).toEqual(['E♭', 'E♭m']);
  });

  it('clears the root when its chip is pressed again', async () => {
    await launchChordFactory();
    await pressControl('switch', 'Root G');
    await pressControl('switch', 'Root G');

    expect(listVoicingNames()[0]).toBe('C');
  });

  it('filters by quality', async () => {
    await launchChordFactory();
    await selectOption('Type', 'Sus');

    expect(listVoicingNames()[0]).toBe('Csus4');
  });

  it('filters by complexity', async () => {
    await launchChordFactory();
    await selectOption('Complexity', 'Complex');

    expect(listVoicingNames()[0]).toBe('Cm9');
  });

  it('clears the query and the chips from the empty result', async () => {
    await launchChordFactory();
    await pressControl('switch', 'Root G');
    await enterText('Search chords', 'zzz');
    await pressButton('Clear filters');

    expect(listVoicingNames().slice(0, 3)).toEqual(['C', 'Cm', 'Cmaj7']);
  });

  it('scrolls to the top when the filter changes', async () => {
    await launchChordFactory();
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await pressControl('switch', 'Root G');

    expect(scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
  });

  it('mounts only the visible rows of 2,000 custom voicings', async () => {
    const customVoicings = listIndexes(2000).map((index) =>
      buildCustomVoicing({ name: `Idea ${index}`, createdAt: new Date(index).toISOString() }),
    );
    await launchChordFactory({ customVoicings });
    await pressControl('switch', 'My Chords');

    const names = listVoicingNames();
    expect(names[0]).toBe('Idea 1999');
    expect(names.length).toBeLessThan(25);
  });
});

describe('rows', () => {
  it('plays a locked voicing', async () => {
    const { audio } = await launchChordFactory();
    const listAuditionedChords = spyOnAuditions(audio);
    await pressButton('Play Cmaj7, open');

    expect(listAuditionedChords()).toEqual([[48, 55, 64, 71]]);
  });

  it('opens an unlocked voicing in the editor', async () => {
    await launchChordFactory();
    await pressButton('Cm, Sad · close');

    expect(listActiveKeyNames()).toEqual(['C4', 'E♭4', 'G4']);
  });

  it('plays the voicing that it opens', async () => {
    const { audio } = await launchChordFactory();
    const listAuditionedChords = spyOnAuditions(audio);
    await pressButton('Cm, Sad · close');

    expect(listAuditionedChords()).toEqual([[60, 63, 67]]);
  });

  it('continues to add a locked voicing after a purchase', async () => {
    await launchChordFactory();
    await pressButton('Add Cmaj7, open, locked');
    await buyPlan();

    expect(screen.getByRole('button', { name: 'Add to Jam' })).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  beforeEach(() => launchChordFactory({ window: TABLET_WINDOW }));

  it('shows the selected voicing beside the list', async () => {
    await pressButton('Cm, Sad · close');

    expect(screen.getByRole('button', { name: 'Cm, Sad · close' })).toBeSelected();
    expect(listActiveKeyNames()).toEqual(['C4', 'E♭4', 'G4']);
  });

  it('keeps an unsaved draft when the user declines to discard it', async () => {
    await pressButton('Invert up');
    await pressButton('Cm, Sad · close');
    await pressButton('Keep editing');

    expect(listActiveKeyNames()).toEqual(['E4', 'G4', 'C5']);
  });

  it('keeps an unsaved draft while split view narrows the window', async () => {
    await pressButton('Invert up');
    await runAndSettle(() => Dimensions.set({ window: PHONE_WINDOW }));
    await runAndSettle(() => Dimensions.set({ window: TABLET_WINDOW }));

    expect(listActiveKeyNames()).toEqual(['E4', 'G4', 'C5']);
  });

  it('opens the requested voicing when the user discards the draft', async () => {
    await pressButton('Invert up');
    await pressButton('Cm, Sad · close');
    await pressButton('Discard');

    expect(listActiveKeyNames()).toEqual(['C4', 'E♭4', 'G4']);
  });

  it('returns to C major when the open voicing is deleted', async () => {
    await pressButton('Invert up');
    await pressButton('Save as Custom');
    await pressControl('switch', 'My Chords');
    await pressButton('Delete unused');
    await pressButton('Delete');

    expect(listActiveKeyNames()).toEqual(['C4', 'E4', 'G4']);
  });
});
