import { screen } from '@testing-library/react-native';

import { enterText, pressButton, restartApp } from '../../../../test/support/app';
import { doubleTapButton } from '../../../../test/support/interactions';
import { buildCard, buildSection, buildSong } from '../../../../test/support/songBuilders';
import { chooseSongAction, launchSongList, listSongNames } from '../../../../test/support/songList';
import { listIndexes } from '../../../utils/numbers';

const NIGHT_DRIVE = buildSong({
  name: 'Night Drive',
  updatedAt: '2026-03-15T12:00:00.000Z',
  sections: [buildSection(), buildSection({ kind: 'Chorus' })],
});
const SONGS = [buildSong({ name: 'Café Waltz' }), NIGHT_DRIVE];

describe('song list', () => {
  it('lists the most recently updated song first', async () => {
    await launchSongList({ songs: SONGS });
    expect(listSongNames()).toEqual(['Night Drive', 'Café Waltz']);
  });

  it('shows the section count and date', async () => {
    await launchSongList({ songs: SONGS });
    expect(screen.getByText(/^2 sections · .*2026/)).toBeOnTheScreen();
  });

  it('filters by name', async () => {
    await launchSongList({ songs: SONGS });
    await enterText('Search songs', 'cafe');
    expect(listSongNames()).toEqual(['Café Waltz']);
  });

  it('offers to show all songs when none matches', async () => {
    await launchSongList({ songs: SONGS });
    await enterText('Search songs', 'tango');
    await pressButton('Show all songs');
    expect(listSongNames()).toHaveLength(2);
  });

  it('mounts only the visible rows of 1,000 songs', async () => {
    await launchSongList({ songs: listIndexes(1000).map(() => buildSong()) });
    expect(screen.getByText('1,000 songs')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Test song' }).length).toBeLessThan(30);
  });

  it("shows each of a song's opening chords once", async () => {
    const cards = [buildCard({ voicingId: null }), buildCard(), buildCard()];
    await launchSongList({ songs: [buildSong({ sections: [buildSection({ cards })] })] });
    expect(screen.getAllByText('C', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('reads no cards at launch', async () => {
    const services = await launchSongList({ songs: SONGS });
    services.sqlite.clearStatements();
    await restartApp(services);
    expect(services.sqlite.statements.filter(({ sql }) => sql.includes('chordCards'))).toEqual([]);
  });
});

describe('song actions', () => {
  it('opens a new song in the editor', async () => {
    await launchSongList();
    await pressButton('New song');
    expect(screen.getByRole('button', { name: 'New song, song options' })).toBeOnTheScreen();
  });

  it('creates one song on a double tap', async () => {
    const { sqlite } = await launchSongList();

    await doubleTapButton('New song');
    expect(sqlite.dumpTables().songs).toHaveLength(1);
  });

  it('renames a song', async () => {
    await launchSongList({ songs: [NIGHT_DRIVE] });
    await chooseSongAction('Night Drive', 'Rename');
    await enterText('Name', 'Daybreak');
    await pressButton('Save');
    expect(listSongNames()).toEqual(['Daybreak']);
  });

  it('duplicates a song', async () => {
    await launchSongList({ songs: [NIGHT_DRIVE] });
    await chooseSongAction('Night Drive', 'Duplicate');
    expect(listSongNames().sort()).toEqual(['Night Drive', 'Night Drive copy']);
  });

  it('deletes a song after confirmation', async () => {
    await launchSongList({ songs: SONGS });
    await chooseSongAction('Night Drive', 'Delete');
    await pressButton('Delete');
    expect(listSongNames()).toEqual(['Café Waltz']);
  });

  it('keeps the song when deletion is cancelled', async () => {
    await launchSongList({ songs: [NIGHT_DRIVE] });
    await chooseSongAction('Night Drive', 'Delete');
    await pressButton('Cancel');
    expect(listSongNames()).toEqual(['Night Drive']);
  });

  it.each([
    ["Couldn't create the song", ['New song']],
    ["Couldn't rename", ['Options for Night Drive', 'Rename', 'Save']],
    ["Couldn't duplicate the song", ['Options for Night Drive', 'Duplicate']],
    ["Couldn't open the song", ['Options for Night Drive', 'Export']],
    ["Couldn't delete the song", ['Options for Night Drive', 'Delete', 'Delete']],
  ])('shows "%s" and changes nothing when a statement fails', async (message, buttonNames) => {
    const { sqlite } = await launchSongList({ songs: SONGS });
    const expectedTables = sqlite.dumpTables();
    sqlite.failStatement();
    for (const buttonName of buttonNames) await pressButton(buttonName);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(sqlite.dumpTables()).toEqual(expectedTables);
  });
});
