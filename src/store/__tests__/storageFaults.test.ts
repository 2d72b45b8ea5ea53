import { USER_DATA_V1 } from '../../../test/fixtures/userDataV1';
import {
  buildCustomVoicing,
  openDataStores,
  openDataStoresWith,
  readUserData,
  waitForWrites,
  type TestDataStores,
} from '../../../test/support/dataStores';
import { buildCard, buildSection, buildSong } from '../../../test/support/songBuilders';
import { StorageError } from '../../database/storageError';
import { writeBackup } from '../../formats/backup/writeBackup';
import { addSection, removeSection } from '../../music/song/sectionEdits';
import { setSongTempo } from '../../music/song/songEdits';

type Action = (stores: TestDataStores) => unknown;

const VOICING = buildCustomVoicing();
const CARD = buildCard({ voicingId: VOICING.id });
const SONG = buildSong({ sections: [buildSection({ cards: [CARD] })] });
const PAD = { id: 'pad-3', slot: 3, voicingId: 'g-major-close', color: '#112233' };
const BACKUP = writeBackup({ voicings: [VOICING], pads: [PAD], songs: [SONG] });

const REJECTING_ACTIONS: Record<string, Action> = {
  createVoicing: ({ voicingStore }) => voicingStore.getState().createVoicing(VOICING),
  addVoicings: ({ voicingStore }) => voicingStore.getState().addVoicings([VOICING]),
  updateVoicing: ({ voicingStore }) => voicingStore.getState().updateVoicing('voicing-2', VOICING),
  renameVoicing: ({ voicingStore }) => voicingStore.getState().renameVoicing('voicing-2', 'Glow'),
  duplicateVoicing: ({ voicingStore }) => voicingStore.getState().duplicateVoicing('voicing-2'),
  deleteVoicing: ({ voicingStore }) => voicingStore.getState().deleteVoicing('voicing-2'),
  deleteUnusedVoicings: ({ voicingStore }) => voicingStore.getState().deleteUnusedVoicings(),
  addPad: ({ padStore }) => padStore.getState().addPad(PAD),
  replacePadVoicing: ({ padStore }) => padStore.getState().replacePadVoicing('pad-1', 'voicing-2'),
  setPadColor: ({ padStore }) => padStore.getState().setPadColor('pad-1', '#abcdef'),
  movePad: ({ padStore }) => padStore.getState().movePad('pad-1', 15),
  removePad: ({ padStore }) => padStore.getState().removePad('pad-1'),
  setPalette: ({ padStore }) => padStore.getState().setPalette([PAD]),
  createSong: ({ songListStore }) => songListStore.getState().createSong('Lantern'),
  addSong: ({ songListStore }) => songListStore.getState().addSong(SONG, [VOICING]),
  renameSong: ({ songListStore }) => songListStore.getState().renameSong('song-1', 'Dock'),
  duplicateSong: ({ songListStore }) => songListStore.getState().duplicateSong('song-2'),
  deleteSong: ({ songListStore }) => songListStore.getState().deleteSong('song-1'),
  editSong: ({ songListStore }) =>
    songListStore.getState().editSong('song-2', (song) => addSection(song, 'B', [buildCard()])),
  openSong: ({ songEditorStore }) => songEditorStore.getState().openSong('song-2'),
  createBackup: ({ backupActions }) => backupActions.createBackup(),
  restoreBackup: ({ backupActions }) => backupActions.restoreBackup(BACKUP),
};

const EDITOR_ACTIONS: Record<string, Action> = {
  applyEdit: ({ songEditorStore }) =>
    songEditorStore
      .getState()
      .applyEdit((song) => addSection(removeSection(song, 'section-1'), 'B', [CARD]), {
        newVoicings: [VOICING],
      }),
  undoEdit: ({ songEditorStore }) => songEditorStore.getState().undoEdit(),
  redoEdit: ({ songEditorStore }) => songEditorStore.getState().redoEdit(),
};

/** Opens `song-1` with one step to undo and one to redo. */
async function prepareStores(): Promise<TestDataStores> {
  const stores = await openDataStoresWith(USER_DATA_V1);
  const editor = stores.songEditorStore.getState();
  await editor.openSong('song-1');
  editor.applyEdit((song) => removeSection(song, 'section-2'));
  editor.applyEdit((song) => setSongTempo(song, 90));
  editor.undoEdit();
  await waitForWrites();
  stores.sqlite.clearStatements();
  return stores;
}

/** Calls `check` once per statement of `action`, with new stores in which that statement fails. */
async function forEachFailingStatement(
  action: Action,
  check: (stores: TestDataStores) => Promise<void>,
) {
  const referenceStores = await prepareStores();
  await action(referenceStores);
  await waitForWrites();
  expect(referenceStores.sqlite.statements).not.toEqual([]);
  for (const statementIndex of referenceStores.sqlite.statements.keys()) {
    const stores = await prepareStores();
    stores.sqlite.failStatement(statementIndex);
    await check(stores);
  }
}

function captureState({
  sqlite,
  voicingStore,
  padStore,
  songListStore,
  songEditorStore,
}: TestDataStores) {
  return {
    tables: sqlite.dumpTables(),
    states: [voicingStore, padStore, songListStore, songEditorStore].map((store) =>
      store.getState(),
    ),
  };
}

describe.each(Object.entries(REJECTING_ACTIONS))('when any statement of %s fails', (_, action) => {
  it('rejects and leaves the database and the stores unchanged', () =>
    forEachFailingStatement(action, async (stores) => {
      const initialState = captureState(stores);
      await expect(action(stores)).rejects.toThrow(StorageError);
      expect(captureState(stores)).toEqual(initialState);
    }));
});

describe.each(Object.entries(EDITOR_ACTIONS))('when any statement of %s fails', (_, action) => {
  it('sets saveError and leaves the database unchanged', () =>
    forEachFailingStatement(action, async (stores) => {
      const initialTables = stores.sqlite.dumpTables();
      action(stores);
      await waitForWrites();
      expect(stores.songEditorStore.getState().saveError).toBeInstanceOf(StorageError);
      expect(stores.sqlite.dumpTables()).toEqual(initialTables);
    }));

  it('stores the edit on a retry', () =>
    forEachFailingStatement(action, async (stores) => {
      action(stores);
      const expectedData = await readUserData(stores);
      await stores.songEditorStore.getState().saveEdits();
      expect(await readUserData(await openDataStores(stores.sqlite))).toEqual(expectedData);
    }));
});

describe('when the disk is full', () => {
  let stores: TestDataStores;

  beforeEach(async () => {
    stores = await openDataStoresWith(USER_DATA_V1);
    stores.sqlite.isDiskFull = true;
  });

  it('rejects a write with code diskFull', async () => {
    await expect(REJECTING_ACTIONS.createSong(stores)).rejects.toMatchObject({ code: 'diskFull' });
  });

  it('still launches and reads every record', async () => {
    expect(await readUserData(await openDataStores(stores.sqlite))).toEqual(USER_DATA_V1);
  });
});
