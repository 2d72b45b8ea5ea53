import {
  buildCustomVoicing,
  openSongEditor,
  readStoredSong,
  waitForWrites,
  type TestDataStores,
} from '../../../test/support/dataStores';
import { buildCard, buildSection, buildSong } from '../../../test/support/songBuilders';
import { removeCard, updateCard } from '../../music/song/cardEdits';
import { addSection, removeSection } from '../../music/song/sectionEdits';
import { setSongTempo } from '../../music/song/songEdits';
import type { Song } from '../../types/song';
import type { EditOptions } from '../songEditorStore';

const VOICING = buildCustomVoicing();
const CUSTOM_CARD = buildCard({ voicingId: VOICING.id });
const FACTORY_CARD = buildCard();
const SECTION = buildSection({ cards: [CUSTOM_CARD, FACTORY_CARD] });
const SONG = buildSong({ sections: [SECTION] });

let stores: TestDataStores;
const getState = () => stores.songEditorStore.getState();

function setTempo(tempo: number, options?: EditOptions) {
  getState().applyEdit((song) => setSongTempo(song, tempo), options);
}

async function readSavedSong() {
  await waitForWrites();
  return readStoredSong(stores.sqlite, SONG.id);
}

beforeEach(async () => {
  stores = await openSongEditor(SONG, [VOICING]);
});

describe('openSong and closeSong', () => {
  it('loads the whole song', () => {
    expect(getState().song).toEqual(SONG);
  });

  it('rejects an unknown songId', async () => {
    await expect(getState().openSong('missing')).rejects.toThrow('Unknown songId');
  });

  it('ignores closeSong for a song that is not open', () => {
    getState().closeSong('other');
    expect(getState().song).toEqual(SONG);
  });

  it('stays closed when closeSong precedes the end of loading', async () => {
    const openPromise = getState().openSong(SONG.id);
    getState().closeSong(SONG.id);
    await openPromise;
    expect(getState().song).toBeNull();
  });
});

describe('applyEdit', () => {
  it('shows the edit synchronously', () => {
    setTempo(90);
    expect(getState().song?.tempo).toBe(90);
  });

  it('saves an edit that is followed at once by closeSong', async () => {
    setTempo(90);
    getState().closeSong(SONG.id);
    expect((await readSavedSong()).tempo).toBe(90);
  });

  it('sets updatedAt', () => {
    setTempo(90);
    expect(getState().song?.updatedAt).toBe('2026-06-01T00:00:01.000Z');
  });

  it('ignores an edit that returns the same song', () => {
    getState().applyEdit((song) => song);
    expect(getState().canUndo).toBe(false);
  });

  it.each([
    ['tempo 300', (song: Song) => ({ ...song, tempo: 300 })],
    ['a blank name', (song: Song) => ({ ...song, name: ' ' })],
    ['an unknown voicing', (song: Song) => addSection(song, 'B', [buildCard({ voicingId: 'x' })])],
    ['a repeated card ID', (song: Song) => addSection(song, 'B', [FACTORY_CARD])],
    ['fractional beats', (song: Song) => addSection(song, 'B', [buildCard({ beats: 1.5 })])],
  ])('throws and keeps the song for %s', (_, edit) => {
    expect(() => getState().applyEdit(edit)).toThrow(RangeError);
    expect(getState().song).toEqual(SONG);
  });
});

describe('undo and redo', () => {
  it('saves the result of an undo', async () => {
    setTempo(90);
    setTempo(100);
    await waitForWrites();
    getState().undoEdit();
    expect((await readSavedSong()).tempo).toBe(90);
  });

  it('redoes an undone edit', () => {
    setTempo(90);
    getState().undoEdit();
    getState().redoEdit();
    expect(getState()).toMatchObject({ song: { tempo: 90 }, canUndo: true, canRedo: false });
  });

  it('merges consecutive edits with one undoGroupId', () => {
    setTempo(121, { undoGroupId: 'tempo' });
    setTempo(122, { undoGroupId: 'tempo' });
    getState().undoEdit();
    expect(getState().song?.tempo).toBe(120);
  });

  it('keeps the last 100 steps', () => {
    for (let tempo = 41; tempo <= 150; tempo++) {
      setTempo(tempo);
    }
    while (getState().canUndo) {
      getState().undoEdit();
    }
    expect(getState().song?.tempo).toBe(50);
  });

  it('does not restore a card whose voicing was deleted', async () => {
    getState().applyEdit((song) => removeSection(song, SECTION.id));
    await stores.voicingStore.getState().deleteVoicing(VOICING.id);
    getState().undoEdit();
    expect((await readSavedSong()).sections[0].cards).toEqual([FACTORY_CARD]);
  });
});

describe('after the previous voicing of a card is deleted', () => {
  beforeEach(async () => {
    const { voicingId } = FACTORY_CARD;
    getState().applyEdit((song) => updateCard(song, CUSTOM_CARD.id, { voicingId }));
    await stores.voicingStore.getState().deleteUnusedVoicings();
  });

  it('sets canUndo to false', () => {
    expect(getState().canUndo).toBe(false);
  });

  it('keeps the card on undoEdit', async () => {
    getState().undoEdit();
    expect((await readSavedSong()).sections[0].cards).toHaveLength(2);
  });

  it('undoes a later edit', () => {
    setTempo(77);
    getState().undoEdit();
    expect(getState().song?.tempo).toBe(SONG.tempo);
  });
});

describe('harmony', () => {
  it('keeps its identity through an edit that changes no chord', () => {
    const { harmony } = getState();
    getState().applyEdit((song) => updateCard(song, FACTORY_CARD.id, { beats: 8 }));
    expect(getState().harmony).toBe(harmony);
  });

  it('follows a chord edit', () => {
    getState().applyEdit((song) => removeCard(song, CUSTOM_CARD.id));
    expect(getState().harmony.voicings).toMatchObject([{ name: 'C' }]);
  });

  it('follows an edit of a custom voicing', async () => {
    await stores.voicingStore
      .getState()
      .updateVoicing(VOICING.id, { name: 'Dm', notes: [62, 65, 69] });
    expect(getState().harmony.voicings[0].notes).toEqual([62, 65, 69]);
  });
});

describe('selection', () => {
  it('moves the cursor to the section start when its card is removed', () => {
    getState().setCursor({ sectionId: SECTION.id, cardId: FACTORY_CARD.id });
    getState().applyEdit((song) => removeCard(song, FACTORY_CARD.id));
    expect(getState().cursor).toEqual({ sectionId: SECTION.id, cardId: null });
  });

  it('is cleared when its section is removed', () => {
    getState().setCursor({ sectionId: SECTION.id, cardId: null });
    getState().setLoopedSectionId(SECTION.id);
    getState().applyEdit((song) => removeSection(song, SECTION.id));
    expect(getState()).toMatchObject({ cursor: null, loopedSectionId: null });
  });
});

describe('after a failed save of an edit with a new voicing', () => {
  const NEW_VOICING = buildCustomVoicing();
  const EDITED_SONG = { sections: [{ cards: [CUSTOM_CARD, { voicingId: NEW_VOICING.id }] }] };

  beforeEach(async () => {
    stores.sqlite.isDiskFull = true;
    getState().applyEdit(
      (song) => updateCard(song, FACTORY_CARD.id, { voicingId: NEW_VOICING.id }),
      { newVoicings: [NEW_VOICING] },
    );
    await waitForWrites();
    stores.sqlite.isDiskFull = false;
  });

  it('keeps the edit and exposes the error', () => {
    expect(getState()).toMatchObject({ song: EDITED_SONG, saveError: { code: 'diskFull' } });
  });

  it('clears saveError after a successful retry', async () => {
    await getState().saveEdits();
    expect(getState().saveError).toBeNull();
  });

  it('saves the edit with the next edit', async () => {
    setTempo(90);
    expect(await readSavedSong()).toMatchObject(EDITED_SONG);
  });

  it('shows the edit when the song is closed and opened again', async () => {
    getState().closeSong(SONG.id);
    await getState().openSong(SONG.id);
    expect(getState().song).toMatchObject(EDITED_SONG);
  });

  it('saves the edit on a retry while another song is open', async () => {
    const otherSong = await stores.songListStore.getState().createSong('Other');
    await getState().openSong(otherSong.id);
    await getState().saveEdits();
    expect(await readSavedSong()).toMatchObject(EDITED_SONG);
  });

  it('lets a pad use the unsaved voicing', async () => {
    await stores.padStore.getState().addPad({ voicingId: NEW_VOICING.id, color: '#112233' });
    expect(stores.padStore.getState().pads).toMatchObject([{ voicingId: NEW_VOICING.id }]);
  });
});
