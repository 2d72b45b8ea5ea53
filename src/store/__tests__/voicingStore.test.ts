import {
  buildCustomVoicing,
  openDataStores,
  openSongEditor,
  readStoredSong,
  waitForWrites,
  type TestDataStores,
} from '../../../test/support/dataStores';
import { buildSong } from '../../../test/support/songBuilders';
import { updateCard } from '../../music/song/cardEdits';

const VOICING = buildCustomVoicing({ name: 'Shimmer' });
const SONG = buildSong({ name: 'Harbor' });

let stores: TestDataStores;
const getState = () => stores.voicingStore.getState();

function assignVoicingToCard() {
  const cardId = SONG.sections[0].cards[0].id;
  stores.songEditorStore
    .getState()
    .applyEdit((song) => updateCard(song, cardId, { voicingId: VOICING.id }));
}

beforeEach(async () => {
  stores = await openSongEditor(SONG, [VOICING]);
});

describe('voicing lists', () => {
  it('lists custom voicings after the 538 factory voicings', () => {
    expect(getState().voicings.slice(538)).toEqual([VOICING]);
  });

  it('has the same custom voicings after a restart', async () => {
    const voicing = await getState().createVoicing({
      name: 'First inversion',
      notes: [64, 67, 72],
    });
    const { voicingStore } = await openDataStores(stores.sqlite);
    expect(voicingStore.getState().customVoicings).toEqual([VOICING, voicing]);
  });
});

describe('createVoicing', () => {
  it.each([
    ['a blank name', { name: '  ', notes: [60] }],
    ['a name of 41 code points', { name: 'x'.repeat(41), notes: [60] }],
    ['no notes', { name: 'Empty', notes: [] }],
    ['note 128', { name: 'High', notes: [128] }],
  ])('rejects %s', async (_, fields) => {
    await expect(getState().createVoicing(fields)).rejects.toThrow(RangeError);
  });
});

describe('editing', () => {
  it('keeps the ID and analyzes the new notes on update', async () => {
    await getState().updateVoicing(VOICING.id, { name: 'Plain', notes: [57, 60, 64] });
    expect(getState().voicingsById.get(VOICING.id)).toMatchObject({
      name: 'Plain',
      root: 9,
      quality: 'minor',
      freeTier: true,
    });
  });

  it('changes only the name on rename', async () => {
    await getState().renameVoicing(VOICING.id, ' Glow ');
    expect(getState().customVoicings).toEqual([{ ...VOICING, name: 'Glow' }]);
  });

  it('rejects an edit of a factory voicing', async () => {
    await expect(getState().renameVoicing('c-major-close', 'Mine')).rejects.toThrow(
      'not a custom voicing',
    );
  });

  it('names a duplicate "<name> copy"', async () => {
    await getState().duplicateVoicing(VOICING.id);
    expect(getState().customVoicings[1]).toMatchObject({
      name: 'Shimmer copy',
      notes: VOICING.notes,
    });
  });
});

describe('deleteVoicing', () => {
  const SONG_USAGE = { usage: { songs: [{ id: SONG.id, name: 'Harbor' }], pads: [] } };

  it('removes an unused voicing', async () => {
    await getState().deleteVoicing(VOICING.id);
    expect(getState().voicingsById.has(VOICING.id)).toBe(false);
  });

  it('is blocked by a stored song', async () => {
    assignVoicingToCard();
    await expect(getState().deleteVoicing(VOICING.id)).rejects.toMatchObject(SONG_USAGE);
  });

  it('is blocked by an unsaved edit', async () => {
    stores.sqlite.failStatement();
    assignVoicingToCard();
    await expect(getState().deleteVoicing(VOICING.id)).rejects.toMatchObject(SONG_USAGE);
  });

  it('is blocked by a pad', async () => {
    await stores.padStore.getState().addPad({ voicingId: VOICING.id, color: '#112233' }, 5);
    await expect(getState().deleteVoicing(VOICING.id)).rejects.toMatchObject({
      usage: { songs: [], pads: [{ slot: 5 }] },
    });
  });

  it('saves an edit that starts to use the voicing during the deletion', async () => {
    const runStatement = stores.sqlite.runAsync.bind(stores.sqlite);
    jest.spyOn(stores.sqlite, 'runAsync').mockImplementationOnce((sql, parameters) => {
      assignVoicingToCard();
      return runStatement(sql, parameters);
    });
    await getState().deleteVoicing(VOICING.id);
    await waitForWrites();
    const storedSong = await readStoredSong(stores.sqlite, SONG.id);
    expect(storedSong.sections[0].cards[0].voicingId).toBe(VOICING.id);
  });
});

describe('unused voicings', () => {
  const PAD_VOICING = buildCustomVoicing();

  beforeEach(async () => {
    await getState().addVoicings([PAD_VOICING, buildCustomVoicing(), buildCustomVoicing()]);
    await stores.padStore.getState().addPad({ voicingId: PAD_VOICING.id, color: '#112233' });
  });

  it('counts those that no song or pad uses', async () => {
    assignVoicingToCard();
    expect(await getState().countUnusedVoicings()).toBe(2);
  });

  it('deletes none that a pad or an unsaved edit uses', async () => {
    stores.sqlite.failStatement();
    assignVoicingToCard();
    await getState().deleteUnusedVoicings();
    expect(getState().customVoicings).toEqual([VOICING, PAD_VOICING]);
  });
});
