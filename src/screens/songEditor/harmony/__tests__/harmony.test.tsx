import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../../test/support/app';
import { buildSongWithChords } from '../../../../../test/support/chordSymbols';
import { openDataStores } from '../../../../../test/support/dataStores';
import { buyPlan, queryPaywall } from '../../../../../test/support/paywall';
import {
  buildCard,
  buildSection,
  buildSong,
  buildSongWithCards,
} from '../../../../../test/support/songBuilders';
import { launchSectionEditor } from '../../../../../test/support/songEditor';
import { MAX_CARD_COUNT } from '../../../../types/limits';

async function openSongMenu(chordNames: string, options = {}) {
  const editor = await launchSectionEditor(buildSongWithChords(chordNames), options);
  await pressButton('Test song, song options');
  return editor;
}

describe('chord suggestions', () => {
  it('offers five chords', async () => {
    await launchSectionEditor(buildSongWithChords('C G Am'));
    expect(screen.getAllByRole('button', { name: /^Try / })).toHaveLength(5);
  });

  it('appends a suggestion', async () => {
    const { readSection } = await launchSectionEditor(buildSongWithChords('C G Am'));
    await pressButton('Try F');
    await pressButton('Add F');
    expect((await readSection()).chordNames).toBe('C G Am F');
  });

  it('offers a free user only triads after locked sevenths', async () => {
    await launchSectionEditor(buildSongWithChords('Cmaj7 Am7 Dm7'));
    expect(screen.getAllByRole('button', { name: /^Try [A-G][♯♭]?m?$/ })).toHaveLength(5);
  });
});

describe('progression templates', () => {
  async function openTemplateSheet(song = buildSongWithCards([])) {
    const editor = await launchSectionEditor(song);
    await pressButton('Starters');
    return editor;
  }

  it('are not offered in a section with cards', async () => {
    await launchSectionEditor(buildSongWithChords('C'));
    expect(screen.queryByRole('button', { name: 'Starters' })).toBeNull();
  });

  it('fill an empty section', async () => {
    const { readSection } = await openTemplateSheet();
    await pressButton('Add Pop anthem');
    expect((await readSection()).chordNames).toBe('C G Am F');
  });

  it('are one undo step', async () => {
    const { readSection } = await openTemplateSheet();
    await pressButton('Add Pop anthem');
    await pressButton('Undo');
    expect((await readSection()).cards).toEqual([]);
  });

  it('have a preview', async () => {
    const { audio } = await openTemplateSheet();
    await pressButton('Play Pop anthem');
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  it('name the card limit when the song would exceed it', async () => {
    const cards = Array.from({ length: MAX_CARD_COUNT - 1 }, () => buildCard());
    const sections = [buildSection({ cards: [] }), buildSection({ kind: 'Chorus', cards })];
    await openTemplateSheet(buildSong({ sections }));
    await pressButton('Add Pop anthem');
    expect(screen.getByText('A song can have up to 2,000 chords.')).toBeOnTheScreen();
  });

  it('use the key of the other sections', async () => {
    const [{ cards }] = buildSongWithChords('G C D G').sections;
    const sections = [buildSection({ cards: [] }), buildSection({ kind: 'Chorus', cards })];
    const { readSection } = await openTemplateSheet(buildSong({ sections }));
    await pressButton('Add Pop anthem');
    expect((await readSection()).chordNames).toBe('G D Em C');
  });
});

describe('transposition', () => {
  async function selectTwoSemitonesUp(chordNames: string) {
    const editor = await openSongMenu(chordNames);
    await pressButton('Higher / Lower');
    await pressButton('Higher');
    await pressButton('Higher');
    return editor;
  }

  it("transposes a free user's triads", async () => {
    const { readSection } = await selectTwoSemitonesUp('C G Am F');
    await pressButton('Apply');
    expect((await readSection()).chordNames).toBe('D A Bm G');
  });

  it('previews each step', async () => {
    const { audio } = await selectTwoSemitonesUp('C G');
    expect(audio.getStartedPlayers()).toHaveLength(2);
  });

  it('has no preview when every card is muted', async () => {
    await selectTwoSemitonesUp('Cmaj7');
    expect(screen.getByRole('button', { name: 'Listen' })).toBeDisabled();
  });

  it('stores no custom voicing without a confirmation', async () => {
    const { sqlite } = await selectTwoSemitonesUp('C G Am F');
    await pressButton('Close');
    const { voicingStore } = await openDataStores(sqlite);
    expect(voicingStore.getState().customVoicings).toEqual([]);
  });

  it('is one undo step', async () => {
    const { readSection } = await selectTwoSemitonesUp('C G Am F');
    await pressButton('Apply');
    await pressButton('Undo');
    expect((await readSection()).chordNames).toBe('C G Am F');
  });

  it('transposes a locked chord after a purchase', async () => {
    const { readSection } = await selectTwoSemitonesUp('Cmaj7 G');
    await pressButton('Apply, locked');
    await buyPlan();
    expect((await readSection()).chordNames).toBe('Dmaj7 A');
  });
});

describe('voice leading', () => {
  it('opens the Paywall for a free user', async () => {
    await openSongMenu('C G');
    await pressButton('Smooth changes, locked');
    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('reports how many chords changed', async () => {
    await openSongMenu('C G C', { isPro: true });
    await pressButton('Smooth changes');
    expect(screen.getByText('Smoothed 1 chord')).toBeOnTheScreen();
  });

  it('saves the nearer voicings', async () => {
    const { readSection } = await openSongMenu('C G C', { isPro: true });
    await pressButton('Smooth changes');
    expect((await readSection()).chordNames).toBe('C G/B C');
  });

  it("is undone by the toast's action", async () => {
    const { readSection } = await openSongMenu('C G Am F', { isPro: true });
    await pressButton('Smooth changes');
    await pressButton('Change back');
    expect((await readSection()).chordNames).toBe('C G Am F');
  });

  it("is undone alone by the toast's action after a later edit", async () => {
    const { readSection } = await openSongMenu('C G Am F', { isPro: true });
    await pressButton('Smooth changes');
    await pressButton('Add Pop drums');
    await pressButton('Change back');
    expect(await readSection()).toMatchObject({ chordNames: 'C G Am F', drumPresetId: 'pop' });
  });

  it('reports a song that is already optimal', async () => {
    await openSongMenu('C C', { isPro: true });
    await pressButton('Smooth changes');
    expect(screen.getByText('This song is already smooth')).toBeOnTheScreen();
  });
});
