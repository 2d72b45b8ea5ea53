import {
  buildCustomVoicing,
  openDataStores,
  openSongEditor,
  waitForWrites,
} from '../../../test/support/dataStores';
import { buildCard, buildSection, buildSong } from '../../../test/support/songBuilders';
import { writeBackup } from '../../formats/backup/writeBackup';
import { duplicateCard, moveCard, removeCard, updateCard } from '../../music/song/cardEdits';
import { editSection, moveSection, renameSection } from '../../music/song/sectionEdits';
import { setSongTempo } from '../../music/song/songEdits';
import type { SongEdit } from '../songEditorStore';

const CARDS = Array.from({ length: 1999 }, () => buildCard());
const SECTION = buildSection({ cards: CARDS });
const SONG = buildSong({ sections: [SECTION, buildSection({ cards: [] })] });

describe('editing a song of 1,999 cards', () => {
  async function countRowsChangedBy(edit: SongEdit): Promise<number> {
    const { songEditorStore, sqlite } = await openSongEditor(SONG);
    songEditorStore.getState().applyEdit(edit);
    await waitForWrites();
    return sqlite.countChangedRows();
  }

  it('writes only the song row for a tempo change', async () => {
    expect(await countRowsChangedBy((song) => setSongTempo(song, 90))).toBe(1);
  });

  it.each<[string, SongEdit]>([
    ['change a card', (song) => updateCard(song, CARDS[0].id, { beats: 2 })],
    [
      'insert a first card',
      (song) => editSection(song, SECTION.id, () => ({ cards: [buildCard(), ...CARDS] })),
    ],
    ['duplicate the first card', (song) => duplicateCard(song, CARDS[0].id)],
    ['remove the first card', (song) => removeCard(song, CARDS[0].id)],
    ['move the first card to the end', (song) => moveCard(song, CARDS[0].id, 1998)],
    ['move the last card to the start', (song) => moveCard(song, CARDS[1998].id, 0)],
    ['rename the section', (song) => renameSection(song, SECTION.id, 'Intro')],
    ['move the section', (song) => moveSection(song, SECTION.id, 1)],
  ])('writes the song row and one other row to %s', async (_, edit) => {
    expect(await countRowsChangedBy(edit)).toBe(2);
  });
});

describe('with 1,000 songs and 2,000 custom voicings', () => {
  const BACKUP = writeBackup({
    voicings: Array.from({ length: 2000 }, () => buildCustomVoicing()),
    pads: [],
    songs: [SONG, ...Array.from({ length: 999 }, () => buildSong())],
  });

  it('restores with one INSERT per table', async () => {
    const { backupActions, sqlite } = await openDataStores();
    sqlite.clearStatements();
    await backupActions.restoreBackup(BACKUP);
    expect(sqlite.statements.filter(({ sql }) => sql.startsWith('INSERT'))).toHaveLength(5);
  });

  it('launches without reading any card', async () => {
    const { backupActions, sqlite } = await openDataStores();
    await backupActions.restoreBackup(BACKUP);
    sqlite.clearStatements();
    const { songListStore } = await openDataStores(sqlite);
    expect(songListStore.getState().summaries).toHaveLength(1000);
    expect(sqlite.statements.filter(({ sql }) => sql.includes('chordCards'))).toEqual([]);
  });
});
