import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../../test/support/app';
import { readStoredSong } from '../../../../test/support/dataStores';
import { runAccessibilityAction } from '../../../../test/support/interactions';
import { buildSection, buildSong, buildSongWithCards } from '../../../../test/support/songBuilders';
import {
  launchEditor,
  listCardNames,
  listSectionLabels,
  playSong,
} from '../../../../test/support/songEditor';
import { SongEditorScreen } from '../../SongEditorScreen';

const C_F_G = [
  { voicingId: 'c-major-close' },
  { voicingId: 'f-major-close' },
  { voicingId: 'g-major-close' },
];

function buildTwoSectionSong() {
  return buildSong({ sections: [buildSection(), buildSection({ kind: 'Chorus' })] });
}

function changeSongIdParam(songId: string) {
  const { navigation } = screen.UNSAFE_getByType(SongEditorScreen).props;
  return runAndSettle(() => navigation.setParams({ songId }));
}

describe('opening a song', () => {
  it('shows the detected key and the duration', async () => {
    await launchEditor(buildSongWithCards([...C_F_G, { voicingId: 'c-major-close' }]));
    expect(screen.getByText('C major · 0:08')).toBeOnTheScreen();
  });

  it('shows a rest as a card', async () => {
    await launchEditor(buildSongWithCards([{ voicingId: 'c-major-close' }, { voicingId: null }]));
    expect(listCardNames()).toEqual(['C', 'Rest']);
  });

  it('offers a retry after a failed read', async () => {
    const { sqlite } = await launchApp({ songs: [buildSong()] });
    await openTab('Song');
    sqlite.failStatement();
    await pressButton('Test song');
    expect(screen.getByText("Couldn't open the song")).toBeOnTheScreen();

    await pressButton('Try again');
    expect(listCardNames()).toEqual(['C']);
  });

  it('reports that a song was deleted when songId is unknown', async () => {
    await launchEditor(buildSong());
    await changeSongIdParam('deleted-song-id');
    expect(screen.getByText('This song was deleted')).toBeOnTheScreen();
  });

  it('stops the first song and shows the second when songId changes', async () => {
    const songs = [buildSong(), buildSongWithCards(C_F_G, { name: 'Second song' })];
    const { audio } = await launchEditor(songs[0], { songs });
    await playSong();
    await changeSongIdParam(songs[1].id);
    expect(listCardNames()).toEqual(['C', 'F', 'G']);
    expect(audio.getPlayingPlayers()).toEqual([]);
  });
});

describe('sections', () => {
  it('numbers a repeated kind and selects it', async () => {
    await launchEditor(buildTwoSectionSong());
    await pressButton('Add section');
    await pressButton('Add Chorus');
    expect(listSectionLabels()).toEqual(['A', 'Chorus', 'Chorus 2']);
    expect(screen.getByLabelText('Section Chorus 2')).toBeChecked();
  });

  it('appends a copy of a repeated section', async () => {
    await launchEditor(buildTwoSectionSong());
    await pressButton('Add section');
    await pressButton('Repeat A');
    expect(listSectionLabels()).toEqual(['A', 'Chorus', 'A 2']);
  });

  it('renames a section', async () => {
    await launchEditor(buildSong());
    await pressButton('A, section options');
    await pressButton('Rename');
    await enterText('Name', 'Intro');
    await pressButton('Save');
    expect(listSectionLabels()).toEqual(['Intro']);
  });

  it('inserts a duplicate after the original', async () => {
    await launchEditor(buildTwoSectionSong());
    await pressButton('A, section options');
    await pressButton('Duplicate');
    expect(listSectionLabels()).toEqual(['A', 'A 2', 'Chorus']);
  });

  it('restores the only section with Undo after deleting it', async () => {
    await launchEditor(buildSongWithCards(C_F_G));
    await pressButton('A, section options');
    await pressButton('Delete');
    expect(screen.getByText('No sections yet')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(listCardNames()).toEqual(['C', 'F', 'G']);
  });

  it('restores a deleted section from its toast and keeps later edits', async () => {
    await launchEditor(buildTwoSectionSong());
    await pressButton('A, section options');
    await pressButton('Delete');
    await pressButton('Add section');
    await pressButton('Add Bridge');
    await pressButton('Put back');
    expect(listSectionLabels()).toEqual(['A', 'Chorus', 'Bridge']);
  });

  it('moves a section with an accessibility action', async () => {
    await launchEditor(buildTwoSectionSong());
    await runAccessibilityAction('Section A', 'moveLater');
    expect(listSectionLabels()).toEqual(['Chorus', 'A']);
  });

  it('highlights the chip of the section that a swipe ends on', async () => {
    await launchEditor(buildTwoSectionSong());
    const nativeEvent = {
      contentOffset: { x: 346, y: 0 },
      contentSize: { width: 736, height: 500 },
      layoutMeasurement: { width: 390, height: 500 },
    };
    await runAndSettle(() =>
      fireEvent.scroll(screen.getByTestId('section-pager'), { nativeEvent }),
    );
    await advanceTime(200);
    expect(screen.getByLabelText('Section Chorus')).toBeChecked();
  });
});

describe('cards', () => {
  it('moves a card with an accessibility action', async () => {
    await launchEditor(buildSongWithCards(C_F_G));
    await runAccessibilityAction('G, 4 beats, Strum', 'moveEarlier');
    expect(listCardNames()).toEqual(['C', 'G', 'F']);
  });

  it('repeats an undone move with Redo', async () => {
    await launchEditor(buildSongWithCards(C_F_G));
    await runAccessibilityAction('C, 4 beats, Strum', 'moveLater');
    await pressButton('Undo');
    expect(listCardNames()).toEqual(['C', 'F', 'G']);

    await pressButton('Redo');
    expect(listCardNames()).toEqual(['F', 'C', 'G']);
  });

  it('fills the missing beats of the last bar', async () => {
    await launchEditor(buildSongWithCards([{ beats: 5 }]));
    expect(screen.getByText('The last bar is 3 beats short.')).toBeOnTheScreen();

    await pressButton('Fill the last bar');
    expect(screen.getByLabelText('C, 8 beats, Strum')).toBeOnTheScreen();
  });
});

describe('song settings', () => {
  it('stores a new name', async () => {
    const song = buildSong();
    const services = await launchEditor(song);
    await pressButton('Test song, song options');
    await pressButton('Rename');
    await enterText('Name', 'Night Drive');
    await pressButton('Save');
    expect(await readStoredSong(services.sqlite, song.id)).toMatchObject({ name: 'Night Drive' });
  });

  it('stores a new instrument', async () => {
    const song = buildSong();
    const services = await launchEditor(song);
    await pressButton('Test song, song options');
    await pressButton('Instrument');
    await pressControl('radio', 'Guitar');
    expect(await readStoredSong(services.sqlite, song.id)).toMatchObject({ instrument: 'guitar' });
  });

  it('refits whole-bar cards to a new time signature', async () => {
    await launchEditor(buildSong());
    await pressButton('Time signature');
    await pressControl('radio', '3 beats in a bar');
    await pressButton('Use 3/4');
    expect(screen.getByLabelText('C, 3 beats, Strum')).toBeOnTheScreen();
  });

  it('keeps card lengths when the refit is declined', async () => {
    await launchEditor(buildSong());
    await pressButton('Time signature');
    await pressControl('radio', '3 beats in a bar');
    await pressControl('switch', 'Fit chords to the new bar');
    await pressButton('Use 3/4');
    expect(screen.getByText('1 bar + 1 beat')).toBeOnTheScreen();
  });

  it('reports that the tempo counts eighth notes in 6/8', async () => {
    await launchEditor(buildSong({ timeSigNum: 6, timeSigDen: 8 }));
    await pressButton('Tempo');
    expect(screen.getByText(/In 6\/8 the tempo counts eighth notes/)).toBeOnTheScreen();
  });

  it('undoes the tempo steps of one sheet together', async () => {
    await launchEditor(buildSong());
    await pressButton('Tempo');
    await pressButton('Increase tempo');
    await pressButton('Increase tempo');
    await pressButton('Done');
    expect(screen.getByLabelText('Tempo')).toHaveAccessibilityValue({ text: '122 BPM' });

    await pressButton('Undo');
    expect(screen.getByLabelText('Tempo')).toHaveAccessibilityValue({ text: '120 BPM' });
  });
});

describe('a failed save', () => {
  const song = buildSongWithCards([{ beats: 3 }]);

  async function editWithFullDisk() {
    const services = await launchEditor(song);
    services.sqlite.isDiskFull = true;
    await pressButton('Fill the last bar');
    return services;
  }

  it('keeps the edit on screen and the stored song unchanged', async () => {
    const services = await editWithFullDisk();
    expect(screen.getByText(/aren't saved yet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('C, 4 beats, Strum')).toBeOnTheScreen();
    expect(await readStoredSong(services.sqlite, song.id)).toEqual(song);
  });

  it('stores the edit on Retry', async () => {
    const services = await editWithFullDisk();
    services.sqlite.isDiskFull = false;
    await pressButton('Retry saving');
    expect(screen.queryByText(/aren't saved yet/)).toBeNull();
    expect((await readStoredSong(services.sqlite, song.id)).sections[0].cards[0].beats).toBe(4);
  });
});
