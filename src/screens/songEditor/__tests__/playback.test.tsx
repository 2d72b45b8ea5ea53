import { fireEvent, screen } from '@testing-library/react-native';

import { USB_PORT } from '../../../../test/midi.fake';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../../test/support/app';
import { getPeak, slicePcm } from '../../../../test/support/audio';
import { readStoredSong } from '../../../../test/support/dataStores';
import { runAccessibilityAction } from '../../../../test/support/interactions';
import { listNoteOnMessages } from '../../../../test/support/pads';
import { buyPlan } from '../../../../test/support/paywall';
import {
  buildCard,
  buildSection,
  buildSong,
  buildSongWithCards,
} from '../../../../test/support/songBuilders';
import { launchEditor, playSong } from '../../../../test/support/songEditor';

const C_MAJOR = [60, 64, 67];
const D_MINOR = [62, 65, 69];
const E_MINOR = [64, 67, 71];
const BAR_DURATION_MS = 2000;

/** A: C, Dm. Chorus: Em. */
const SONG = buildSong({
  sections: [
    buildSection({ cards: [buildCard(), buildCard({ voicingId: 'd-minor-close' })] }),
    buildSection({ kind: 'Chorus', cards: [buildCard({ voicingId: 'e-minor-close' })] }),
  ],
});

async function launchWithMidiOutput(song, options = {}) {
  const services = await launchEditor(song, options);
  await runAndSettle(() => services.midiOut.connectOutput(USB_PORT));
  return services;
}

function listSentNotes(midiOut) {
  return listNoteOnMessages(midiOut).map(({ note }) => note);
}

describe('transport', () => {
  it('plays from the start of the selected section', async () => {
    const { midiOut } = await launchWithMidiOutput(SONG);
    await pressControl('radio', 'Section Chorus');
    await playSong();
    expect(listSentNotes(midiOut)).toEqual(E_MINOR);
  });

  it('plays from the card that was opened last', async () => {
    const { midiOut } = await launchWithMidiOutput(SONG);
    await pressButton('Dm, 4 beats, Strum');
    await pressButton('Close');
    expect(screen.getByLabelText('Dm, 4 beats, Strum')).toBeSelected();

    await playSong();
    expect(listSentNotes(midiOut)).toEqual(D_MINOR);
  });

  it('plays from the start when no card follows the cursor', async () => {
    const { midiOut } = await launchWithMidiOutput(SONG);
    await pressButton('Add section');
    await pressButton('Add Bridge');
    await playSong();
    expect(listSentNotes(midiOut)).toEqual(C_MAJOR);
  });

  it('restarts a playing song on Return to start', async () => {
    const { midiOut } = await launchWithMidiOutput(SONG);
    await pressControl('radio', 'Section Chorus');
    await playSong();
    await pressButton('Return to start');
    await advanceTime(500);
    expect(listSentNotes(midiOut)).toEqual([...E_MINOR, ...C_MAJOR]);
  });

  it('repeats the looped section', async () => {
    const { midiOut } = await launchWithMidiOutput(SONG);
    await pressControl('switch', 'Loop section');
    await playSong();
    await advanceTime(2 * BAR_DURATION_MS);
    expect(listSentNotes(midiOut)).toEqual([...C_MAJOR, ...D_MINOR, ...C_MAJOR]);
  });

  it('loops the section that is selected after the loop was turned on', async () => {
    const { midiOut } = await launchWithMidiOutput(SONG);
    await pressControl('switch', 'Loop section');
    await pressControl('radio', 'Section Chorus');
    await playSong();
    await advanceTime(BAR_DURATION_MS);
    expect(listSentNotes(midiOut)).toEqual([...E_MINOR, ...E_MINOR]);
  });

  it('plays the whole song in one tap from a later, looped section', async () => {
    const { midiOut } = await launchWithMidiOutput(SONG);
    await pressControl('radio', 'Section Chorus');
    await pressControl('switch', 'Loop section');
    await pressButton('Play all sections');
    await advanceTime(3 * BAR_DURATION_MS);
    expect(listSentNotes(midiOut)).toEqual([...C_MAJOR, ...D_MINOR, ...E_MINOR]);
  });

  it('plays an edit made during playback', async () => {
    const cards = ['c-major-close', 'd-minor-close', 'e-minor-close'].map((voicingId) => ({
      voicingId,
    }));
    const { midiOut } = await launchWithMidiOutput(buildSongWithCards(cards));
    await playSong();
    await runAccessibilityAction('Em, 4 beats, Strum', 'moveEarlier');
    await advanceTime(BAR_DURATION_MS);
    expect(listSentNotes(midiOut)).toEqual([...C_MAJOR, ...E_MINOR]);
  });

  it('asks for a chord when the song has no cards', async () => {
    await launchEditor(buildSongWithCards([]));
    await playSong();
    expect(screen.getByText('Add a chord to hear your song')).toBeOnTheScreen();
  });

  it('stops on leaving the editor', async () => {
    const { audio } = await launchEditor(SONG);
    await playSong();
    await pressButton('Back');
    expect(audio.getPlayingPlayers()).toHaveLength(0);
  });

  it('keeps playing on another tab', async () => {
    const { audio } = await launchEditor(SONG);
    await playSong();
    await openTab('Settings');
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });
});

describe('following the playhead', () => {
  async function playIntoChorusAfterTouch() {
    await launchEditor(SONG);
    await playSong();
    await runAndSettle(() =>
      fireEvent(screen.getByLabelText('Section A'), 'startShouldSetResponderCapture'),
    );
    await advanceTime(2 * BAR_DURATION_MS);
  }

  it('shows the section that the playhead enters', async () => {
    await launchEditor(SONG);
    await playSong();
    await advanceTime(2 * BAR_DURATION_MS);
    expect(screen.getByLabelText('Section Chorus')).toBeChecked();
  });

  it('stays on the section that the user touched', async () => {
    await playIntoChorusAfterTouch();
    expect(screen.getByLabelText('Section A')).toBeChecked();
  });

  it('does not start while a screen reader is enabled', async () => {
    const { device } = await launchEditor(SONG);
    device.isScreenReaderEnabled.mockResolvedValue(true);
    await playSong();
    await advanceTime(2 * BAR_DURATION_MS);
    expect(screen.getByLabelText('Section A')).toBeChecked();
  });

  it('resumes on Follow', async () => {
    await playIntoChorusAfterTouch();
    await pressButton('Follow the music');
    expect(screen.getByLabelText('Section Chorus')).toBeChecked();
  });
});

describe('after Pro lapses', () => {
  /** Three locked cards, then a free Dm, over locked bass and drums. */
  const proSong = buildSongWithCards(
    [
      { voicingId: 'c-major7-open' },
      { feelMode: 'Arp' },
      { strumFeelId: 'harp' },
      { voicingId: 'd-minor-close' },
    ],
    {},
    { bassEnabled: true, drumPresetId: 'ballad' },
  );

  function endPro({ billing }) {
    return runAndSettle(() => billing.setPurchase('none'));
  }

  async function launchAndEndPro() {
    const services = await launchWithMidiOutput(proSong, { isPro: true });
    await endPro(services);
    return services;
  }

  it('reports why each card is muted', async () => {
    await launchAndEndPro();
    expect(screen.getByText('Chord needs Pro')).toBeOnTheScreen();
    expect(screen.getByText('Arp needs Pro')).toBeOnTheScreen();
    expect(screen.getByText('Harp needs Pro')).toBeOnTheScreen();
  });

  it('renders silence for the length of the locked cards', async () => {
    const { audio } = await launchAndEndPro();
    await playSong();
    const pcm = audio.getPlayingPlayers()[0].getPcm();
    expect(getPeak(slicePcm(pcm, 0, 3 * BAR_DURATION_MS))).toBe(0);
    expect(getPeak(slicePcm(pcm, 3 * BAR_DURATION_MS, 4 * BAR_DURATION_MS))).toBeGreaterThan(0);
  });

  it('sends only the free card to the MIDI output', async () => {
    const { midiOut } = await launchAndEndPro();
    await playSong();
    await advanceTime(4 * BAR_DURATION_MS);
    expect(listSentNotes(midiOut)).toEqual(D_MINOR);
  });

  it('mutes a playing song from the next bar', async () => {
    const song = buildSongWithCards([{ feelMode: 'Strum' }, { feelMode: 'Arp' }]);
    const services = await launchWithMidiOutput(song, { isPro: true });
    await playSong();
    await endPro(services);
    await advanceTime(2 * BAR_DURATION_MS);
    expect(listSentNotes(services.midiOut)).toEqual(C_MAJOR);
  });

  it('keeps every locked item through an edit and a new purchase', async () => {
    const services = await launchAndEndPro();
    await runAccessibilityAction('Dm, 4 beats, Strum', 'moveEarlier');
    await pressButton('Unlock muted chords');
    await buyPlan('Monthly');

    const [section] = proSong.sections;
    const [voicingCard, arpCard, harpCard, freeCard] = section.cards;
    expect((await readStoredSong(services.sqlite, proSong.id)).sections).toEqual([
      { ...section, cards: [voicingCard, arpCard, freeCard, harpCard] },
    ]);
    expect(screen.queryByText(/needs Pro/)).toBeNull();
  });
});
