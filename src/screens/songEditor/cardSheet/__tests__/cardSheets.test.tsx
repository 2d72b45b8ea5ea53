import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  enterText,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../../../test/support/app';
import { buildSongWithChords } from '../../../../../test/support/chordSymbols';
import { buyPlan, queryPaywall } from '../../../../../test/support/paywall';
import { buildSongWithCards } from '../../../../../test/support/songBuilders';
import { launchEditor, launchSectionEditor } from '../../../../../test/support/songEditor';
import type { ChordCard } from '../../../../types/song';
import { CardGrid } from '../../cards/CardGrid';

/** Opens the sheet of the first card. */
async function openCardSheet(cards: Partial<ChordCard>[] = [{}], options = {}) {
  const editor = await launchSectionEditor(buildSongWithCards(cards), options);
  const [firstCard] = screen.getAllByRole('button', { name: /, \d+ beats?/ });
  await runAndSettle(() => fireEvent.press(firstCard));
  return editor;
}

function sendSliderEvent(eventName: string, value: number) {
  return runAndSettle(() => fireEvent(screen.getByLabelText('Velocity'), eventName, value));
}

async function dragVelocity(values: number[]) {
  await sendSliderEvent('slidingStart', values[0]);
  for (const value of values) await sendSliderEvent('valueChange', value);
  await sendSliderEvent('slidingComplete', values.at(-1));
}

describe('Chord Card sheet', () => {
  it('saves a longer length', async () => {
    const { readSection } = await openCardSheet([{ beats: 4 }]);
    await pressButton('Increase length');
    expect((await readSection()).cards[0].beats).toBe(5);
  });

  it.each([
    { beats: 1, name: 'Decrease length' },
    { beats: 16, name: 'Increase length' },
  ])('disables $name at $beats beats', async ({ beats, name }) => {
    await openCardSheet([{ beats }]);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('saves a strum feel', async () => {
    const { readSection } = await openCardSheet();
    await pressControl('radio', 'Down');
    expect((await readSection()).cards[0].strumFeelId).toBe('down');
  });

  it('disables the strum feels outside Strum mode', async () => {
    await openCardSheet([{ feelMode: 'Arp' }], { isPro: true });
    expect(screen.getByRole('radio', { name: 'Down' })).toBeDisabled();
  });

  it('auditions the card when it opens', async () => {
    const { audio } = await openCardSheet();
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  it('auditions a change', async () => {
    const { audio } = await openCardSheet();
    const startCount = audio.getStartedPlayers().length;
    await pressControl('radio', 'Down');
    expect(audio.getStartedPlayers()).toHaveLength(startCount + 1);
  });

  it('does not audition a change while the song plays', async () => {
    await launchEditor(buildSongWithCards([{ beats: 16 }]));
    await pressButton('Play song');
    await pressButton(/^C, 16 beats/);
    await pressControl('radio', 'Down');
    expect(screen.getByRole('button', { name: 'Play C' })).toBeOnTheScreen();
  });

  it('stops the audition when it closes', async () => {
    const { audio } = await openCardSheet();
    await pressControl('radio', 'Down');
    await pressButton('Close');
    expect(audio.getPlayingPlayers()).toEqual([]);
  });

  it('saves the velocity at which a drag ends', async () => {
    const { readSection } = await openCardSheet();
    await dragVelocity([90, 110, 127]);
    expect((await readSection()).cards[0].velocity).toBe(127);
  });

  it('undoes one velocity drag at a time', async () => {
    const { readSection } = await openCardSheet();
    await dragVelocity([90, 80, 70]);
    await dragVelocity([70, 60, 50]);
    await pressButton('Close');
    await pressButton('Undo');
    expect((await readSection()).cards[0].velocity).toBe(70);
  });

  it('saves a velocity that a screen reader sets without a drag', async () => {
    const { readSection } = await openCardSheet();
    await sendSliderEvent('valueChange', 103);
    expect((await readSection()).cards[0].velocity).toBe(103);
  });

  it('applies the feel to the other cards of the section', async () => {
    const { readSection } = await openCardSheet([{ feelMode: 'Gate' }, {}], { isPro: true });
    await pressButton('Apply feel to section');
    expect((await readSection()).cards[1].feelMode).toBe('Gate');
  });

  it('inserts a duplicate after the card', async () => {
    const { readSection } = await openCardSheet([{}, { voicingId: 'g-major-close' }]);
    await pressButton('Duplicate');
    expect((await readSection()).chordNames).toBe('C C G');
  });

  it('removes the card', async () => {
    const { readSection } = await openCardSheet([{}, { voicingId: 'g-major-close' }]);
    await pressButton('Remove');
    expect((await readSection()).chordNames).toBe('G');
  });

  it('changes the chord to a suggestion', async () => {
    const { readSection } = await openCardSheet();
    await pressButton('Change chord');
    await pressButton('Try F');
    await pressButton('Add F');
    expect((await readSection()).chordNames).toBe('F');
  });

  it('changes the chord to a rest', async () => {
    const { readSection } = await openCardSheet();
    await pressButton('Change chord');
    await pressButton('Rest');
    expect((await readSection()).chordNames).toBe('Rest');
  });

  it('offers no feel for a rest', async () => {
    await openCardSheet([{ voicingId: null }]);
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('Chord Card sheet locks', () => {
  it.each(['Arp, locked', 'Harp, locked'])('opens the Paywall for "%s"', async (name) => {
    await openCardSheet();
    await pressControl('radio', name);
    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('selects the locked feel mode after a purchase', async () => {
    await openCardSheet();
    await pressControl('radio', 'Arp, locked');
    await buyPlan();
    expect(screen.getByRole('radio', { name: 'Arp' })).toBeChecked();
  });

  it.each([
    [{ voicingId: 'c-major7-open' }, 'Muted: this chord needs Pro.'],
    [{ feelMode: 'Arp' as const }, 'Muted: this feel needs Pro.'],
    [{ strumFeelId: 'harp' }, 'Muted: this strum feel needs Pro.'],
  ])('reports why a card with %j is muted', async (card, expectedMessage) => {
    await openCardSheet([card]);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('does not audition a muted card', async () => {
    const { audio } = await openCardSheet([{ feelMode: 'Arp' }]);
    await pressButton('Increase length');
    expect(audio.getStartedPlayers()).toEqual([]);
  });

  it('keeps the locked feel when the length of a muted card changes', async () => {
    const { readSection } = await openCardSheet([{ feelMode: 'Arp' }]);
    await pressButton('Increase length');
    expect((await readSection()).cards[0]).toMatchObject({ beats: 5, feelMode: 'Arp' });
  });

  it('opens the Paywall instead of applying a locked feel to the section', async () => {
    await openCardSheet([{ feelMode: 'Arp' }, {}]);
    await pressButton('Apply feel to section, locked');
    expect(queryPaywall()).toBeOnTheScreen();
  });
});

describe('Add chords sheet', () => {
  async function openAddCardSheet(song = buildSongWithChords('G')) {
    const editor = await launchSectionEditor(song);
    await pressButton('Add chord to A');
    return editor;
  }

  it('adds one card per tap', async () => {
    const { readSection } = await openAddCardSheet();
    await pressButton('Add C, close');
    await pressButton('Rest');
    await pressButton('Add C, close');
    expect((await readSection()).chordNames).toBe('G C Rest C');
  });

  it('scrolls to the row of the added card when it closes', async () => {
    await openAddCardSheet(buildSongWithChords('C G Am F'));
    await pressButton('Add C, close');
    const layout = { x: 0, y: 20, width: 300, height: 300 };
    await runAndSettle(() =>
      fireEvent(screen.UNSAFE_getByType(CardGrid), 'layout', { nativeEvent: { layout } }),
    );
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressButton('Close');

    expect(scrollTo).toHaveBeenCalledWith({ y: 220, animated: true });
  });

  it('undoes the last added card', async () => {
    const { readSection } = await openAddCardSheet();
    await pressButton('Add C, close');
    await pressButton('Rest');
    await pressButton('Undo last chord');
    expect((await readSection()).chordNames).toBe('G C');
  });

  it('adds a locked chord after a purchase', async () => {
    const { readSection } = await openAddCardSheet();
    await enterText('Search chords', 'Cmaj7');
    await pressButton('Add Cmaj7, close, locked');
    await buyPlan();
    expect((await readSection()).chordNames).toBe('G Cmaj7');
  });

  it('inherits only the unlocked settings of the previous card', async () => {
    const song = buildSongWithCards([{ feelMode: 'Arp', strumFeelId: 'down', velocity: 55 }]);
    const { readSection } = await openAddCardSheet(song);
    await pressButton('Add C, close');
    expect((await readSection()).cards[1]).toMatchObject({
      feelMode: 'Strum',
      strumFeelId: 'down',
      velocity: 55,
    });
  });
});
