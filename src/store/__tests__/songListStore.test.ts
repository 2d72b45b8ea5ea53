import {
  buildCustomVoicing,
  openDataStores,
  readStoredSong,
  waitForWrites,
  type TestDataStores,
} from '../../../test/support/dataStores';
import { buildCard, buildSection, buildSong } from '../../../test/support/songBuilders';
import { addSection } from '../../music/song/sectionEdits';
import { setSongTempo } from '../../music/song/songEdits';

const SONG = buildSong({ name: 'Harbor' });

let stores: TestDataStores;
const getState = () => stores.songListStore.getState();
const getEditor = () => stores.songEditorStore.getState();
const listNames = () => getState().summaries.map((summary) => summary.name);

beforeEach(async () => {
  stores = await openDataStores();
  await getState().addSong(SONG);
});

describe('summaries', () => {
  it('lists the most recently updated song first', async () => {
    await getState().createSong('Lantern');
    await getState().renameSong(SONG.id, 'Dock');
    expect(listNames()).toEqual(['Dock', 'Lantern']);
  });

  it('is the same after a restart', async () => {
    await getState().createSong('Lantern');
    const { songListStore } = await openDataStores(stores.sqlite);
    expect(songListStore.getState().summaries).toEqual(getState().summaries);
  });

  it('keeps its order when a song is only opened', async () => {
    await getState().createSong('Lantern');
    await getEditor().openSong(SONG.id);
    expect(listNames()).toEqual(['Lantern', 'Harbor']);
  });

  it('follows an edit in the editor', async () => {
    await getEditor().openSong(SONG.id);
    getEditor().applyEdit((song) => addSection(song, 'Chorus'));
    expect(getState().summaries[0].sectionCount).toBe(2);
  });
});

describe('addSong', () => {
  const VOICING = buildCustomVoicing();
  const IMPORTED_SONG = buildSong({
    sections: [buildSection({ cards: [buildCard({ voicingId: VOICING.id })] })],
  });

  it('adds the voicings that the song introduces', async () => {
    await getState().addSong(IMPORTED_SONG, [VOICING]);
    expect(stores.voicingStore.getState().customVoicings).toEqual([VOICING]);
  });

  it('rejects a card with an unknown voicing', async () => {
    await expect(getState().addSong(IMPORTED_SONG)).rejects.toThrow('Unknown voicingId');
  });
});

describe('editSong', () => {
  it('rejects a card whose ID belongs to another song', async () => {
    const { id } = await getState().createSong('Lantern');
    const { cards } = SONG.sections[0];
    await expect(getState().editSong(id, (song) => addSection(song, 'B', cards))).rejects.toThrow(
      'UNIQUE',
    );
  });
});

describe('deleteSong', () => {
  it('deletes the sections and cards too', async () => {
    await getState().deleteSong(SONG.id);
    expect(stores.sqlite.dumpTables()).toMatchObject({ songs: [], sections: [], chordCards: [] });
  });
});

describe('user text', () => {
  it.each([
    ['quotes and SQL', `Rob'); DROP TABLE songs;-- "x" \\`],
    ['JSON', '["a",{"b":null}]'],
    ['a number', '007'],
    ['60 emoji', '🎸'.repeat(60)],
    ['other scripts', '歌 أغنية песня'],
  ])('stores %s unchanged', async (_, name) => {
    await getState().renameSong(SONG.id, name);
    expect((await readStoredSong(stores.sqlite, SONG.id)).name).toBe(name);
  });

  it.each([
    ['NUL', '\0a'],
    ['a lone high surrogate', '\ud83ca'],
    ['a lone low surrogate', '\udfb8a'],
  ])('stores %s as U+FFFD', async (_, name) => {
    await getState().renameSong(SONG.id, name);
    expect((await readStoredSong(stores.sqlite, SONG.id)).name).toBe('\ufffda');
  });
});

describe('with the song open and an unsaved edit', () => {
  beforeEach(async () => {
    await getEditor().openSong(SONG.id);
    stores.sqlite.failStatement();
    getEditor().applyEdit((song) => setSongTempo(song, 90));
    await waitForWrites();
  });

  it('stores both that edit and a rename', async () => {
    await getState().renameSong(SONG.id, 'Dock');
    expect(await readStoredSong(stores.sqlite, SONG.id)).toMatchObject({ name: 'Dock', tempo: 90 });
  });

  it('makes a rename one undo step', async () => {
    await getState().renameSong(SONG.id, 'Dock');
    getEditor().undoEdit();
    expect(getEditor().song).toMatchObject({ name: 'Harbor', tempo: 90 });
  });

  it('keeps an edit that the editor makes during a rename', async () => {
    const runStatement = stores.sqlite.runAsync.bind(stores.sqlite);
    jest.spyOn(stores.sqlite, 'runAsync').mockImplementationOnce((sql, parameters) => {
      getEditor().applyEdit((song) => setSongTempo(song, 70));
      return runStatement(sql, parameters);
    });
    await getState().renameSong(SONG.id, 'Dock');
    await waitForWrites();
    expect(await readStoredSong(stores.sqlite, SONG.id)).toMatchObject({ name: 'Dock', tempo: 70 });
  });

  it('includes the edit in a duplicate', async () => {
    const { id } = await getState().duplicateSong(SONG.id);
    expect(await readStoredSong(stores.sqlite, id)).toMatchObject({
      name: 'Harbor copy',
      tempo: 90,
    });
  });

  it('closes the editor and clears saveError on delete', async () => {
    await getState().deleteSong(SONG.id);
    expect(getEditor()).toMatchObject({ song: null, saveError: null });
  });
});
