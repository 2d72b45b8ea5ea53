import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../../../test/support/app';
import { listVoicingNames, launchChordFactory } from '../../../../test/support/chordFactory';
import { buildCustomVoicing } from '../../../../test/support/dataStores';
import { queryPaywall } from '../../../../test/support/paywall';
import { buildSongWithCards } from '../../../../test/support/songBuilders';
import { listActiveKeyNames } from '../../../../test/support/voicingEditor';

const VOICING = buildCustomVoicing({ name: 'Shimmer', notes: [60, 64, 67, 71] });
const SONG = buildSongWithCards([{ voicingId: VOICING.id }], { name: 'Night Drive' });

async function launchCustomVoicingList(launchOptions = {}) {
  const services = await launchChordFactory({
    isPro: true,
    customVoicings: [VOICING],
    ...launchOptions,
  });
  await pressControl('switch', 'My Chords');
  return services;
}

async function selectMenuAction(actionName: string) {
  await pressButton('Options for Shimmer');
  await pressButton(actionName);
}

describe('My Chords', () => {
  it('offers the builder while it is empty', async () => {
    await launchCustomVoicingList({ customVoicings: [] });
    await pressButton('Build a chord');

    expect(screen.getByRole('heading', { name: 'Build a chord' })).toBeOnTheScreen();
  });

  it('renames a voicing', async () => {
    await launchCustomVoicingList();
    await selectMenuAction('Rename');
    await enterText('Name', 'Glow');
    await pressButton('Save');

    expect(listVoicingNames()).toEqual(['Glow']);
  });

  it('opens a voicing in the editor', async () => {
    await launchCustomVoicingList();
    await selectMenuAction('Edit notes');

    expect(listActiveKeyNames()).toEqual(['C4', 'E4', 'G4', 'B4']);
  });

  it('lists a duplicate first', async () => {
    await launchCustomVoicingList();
    await selectMenuAction('Duplicate');

    expect(listVoicingNames()).toEqual(['Shimmer copy', 'Shimmer']);
  });

  it.each(['Add to Jam', 'Add to Song', 'Edit notes', 'Duplicate'])(
    'opens the Paywall for "%s" on a locked voicing',
    async (actionName) => {
      await launchCustomVoicingList({ isPro: false });
      await selectMenuAction(`${actionName}, locked`);

      expect(queryPaywall()).toBeOnTheScreen();
    },
  );
});

describe('Delete', () => {
  it('deletes an unused voicing after confirmation, without Pro', async () => {
    await launchCustomVoicingList({ isPro: false });
    await selectMenuAction('Delete');
    await pressButton('Delete');

    expect(screen.getByText('No chords of your own yet')).toBeOnTheScreen();
  });

  it('keeps the voicing when the user cancels', async () => {
    await launchCustomVoicingList();
    await selectMenuAction('Delete');
    await pressButton('Cancel');

    expect(listVoicingNames()).toEqual(['Shimmer']);
  });

  it('reports a failed write', async () => {
    const { sqlite } = await launchCustomVoicingList();
    await selectMenuAction('Delete');
    sqlite.isDiskFull = true;
    await pressButton('Delete');

    expect(screen.getByText("Couldn't delete the chord")).toBeOnTheScreen();
  });

  it('is blocked while a song uses the voicing', async () => {
    await launchCustomVoicingList({ songs: [SONG] });
    await selectMenuAction('Delete');

    expect(screen.getByText('This chord is in use')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('opens a song that blocks the deletion', async () => {
    await launchCustomVoicingList({ songs: [SONG] });
    await selectMenuAction('Delete');
    await pressButton('Night Drive');

    expect(screen.getByRole('button', { name: 'Shimmer, 4 beats, Strum' })).toBeOnTheScreen();
  });

  it('opens Jam when a pad blocks the deletion', async () => {
    await launchCustomVoicingList({ padVoicingIds: [VOICING.id] });
    await selectMenuAction('Delete');
    await pressButton('Jam');

    expect(screen.getByRole('button', { name: 'Shimmer pad' })).toBeOnTheScreen();
  });
});

describe('Delete unused', () => {
  const customVoicings = [
    VOICING,
    buildCustomVoicing({ name: 'Spare', createdAt: '2030-01-01T00:00:00.000Z' }),
  ];

  it('deletes only the unused voicings after confirmation', async () => {
    await launchCustomVoicingList({ customVoicings, songs: [SONG] });
    await pressButton('Delete unused');
    await pressButton('Delete');

    expect(listVoicingNames()).toEqual(['Shimmer']);
  });

  it('deletes nothing when the user cancels', async () => {
    await launchCustomVoicingList({ customVoicings });
    await pressButton('Delete unused');
    await pressButton('Cancel');

    expect(listVoicingNames()).toEqual(['Spare', 'Shimmer']);
  });

  it('reports that every voicing is in use', async () => {
    await launchCustomVoicingList({ songs: [SONG] });
    await pressButton('Delete unused');

    expect(screen.getByText('All your chords are in use')).toBeOnTheScreen();
  });
});
