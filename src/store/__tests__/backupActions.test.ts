import * as fc from 'fast-check';

import { USER_DATA_V1 } from '../../../test/fixtures/userDataV1';
import {
  openDataStores,
  openDataStoresWith,
  readUserData,
  type TestDataStores,
} from '../../../test/support/dataStores';
import { songArbitrary } from '../../../test/support/songArbitrary';
import { readBackup } from '../../formats/backup/readBackup';
import { writeBackup } from '../../formats/backup/writeBackup';
import { ImportError } from '../../formats/importError';
import { setSongTempo } from '../../music/song/songEdits';

const BACKUP = writeBackup(USER_DATA_V1);
const G_MAJOR_PAD = { voicingId: 'g-major-close', color: '#112233' };

let stores: TestDataStores;
const restoreBackup = () => stores.backupActions.restoreBackup(BACKUP);

beforeEach(async () => {
  stores = await openDataStoresWith(USER_DATA_V1);
});

describe('createBackup', () => {
  it('gives equal records when restored into an empty database', async () => {
    for (const song of fc.sample(songArbitrary, 30)) {
      await stores.songListStore.getState().addSong(song);
    }
    const target = await openDataStores();
    await target.backupActions.restoreBackup(await stores.backupActions.createBackup());
    const restartedTarget = await openDataStores(target.sqlite);
    expect(await readUserData(restartedTarget)).toEqual(await readUserData(stores));
  });

  it('includes unsaved edits while the disk is full', async () => {
    await stores.songEditorStore.getState().openSong('song-1');
    stores.sqlite.isDiskFull = true;
    stores.songEditorStore.getState().applyEdit((song) => setSongTempo(song, 77));
    expect(readBackup(await stores.backupActions.createBackup()).songs[0].tempo).toBe(77);
  });
});

describe('restoreBackup', () => {
  it('skips identical records', async () => {
    expect(await restoreBackup()).toEqual({
      songs: { addedCount: 0, copiedCount: 0, skippedCount: 2 },
      voicings: { addedCount: 0, copiedCount: 0, skippedCount: 2 },
      pads: { addedCount: 0, overflowCount: 0, skippedCount: 2 },
    });
  });

  it('adds a deleted song again', async () => {
    await stores.songListStore.getState().deleteSong('song-1');
    await restoreBackup();
    expect(await readUserData(stores)).toEqual(USER_DATA_V1);
  });

  it('puts a pad whose slot is occupied in the first free slot', async () => {
    await stores.padStore.getState().setPalette([G_MAJOR_PAD]);
    await restoreBackup();
    expect(stores.padStore.getState().pads).toMatchObject([
      { slot: 0, voicingId: 'g-major-close' },
      { slot: 1, voicingId: 'a-minor-close' },
      { slot: 15, voicingId: 'voicing-1' },
    ]);
  });

  it('counts the pads for which no slot is free', async () => {
    await stores.padStore.getState().setPalette(Array(15).fill(G_MAJOR_PAD));
    expect((await restoreBackup()).pads).toEqual({
      addedCount: 1,
      skippedCount: 0,
      overflowCount: 1,
    });
  });

  it('stores a mutated file whole or rejects it with an ImportError before any statement', async () => {
    const indexArbitrary = fc.nat(BACKUP.length - 1);
    const byteArbitrary = fc.oneof(fc.nat(255), fc.integer({ min: 0x30, max: 0x39 }));
    await fc.assert(
      fc.asyncProperty(indexArbitrary, byteArbitrary, async (index, byte) => {
        const bytes = BACKUP.slice();
        bytes[index] = byte;
        stores.sqlite.clearStatements();
        await stores.backupActions.restoreBackup(bytes).catch((error) => {
          expect(error).toBeInstanceOf(ImportError);
          expect(stores.sqlite.statements).toEqual([]);
        });
      }),
      { numRuns: 1000 },
    );
  });
});

describe('restoreBackup after a voicing in a song was edited', () => {
  beforeEach(async () => {
    await stores.voicingStore
      .getState()
      .updateVoicing('voicing-1', { name: 'Edited', notes: [50, 57, 65] });
  });

  it('leaves the local records unchanged', async () => {
    const { songs, voicings, pads } = await readUserData(stores);
    await restoreBackup();
    expect(await readUserData(await openDataStores(stores.sqlite))).toEqual({
      songs: expect.arrayContaining([...songs]),
      voicings: expect.arrayContaining([...voicings]),
      pads: expect.arrayContaining([...pads]),
    });
  });

  it('adds a copy of the song that plays a copy of the original voicing', async () => {
    await restoreBackup();
    const { songs, voicings } = await readUserData(stores);
    const songCopy = songs.find((song) => song.name === 'Café "Harbor" 🎸 (restored)');
    expect(voicings[2]).toMatchObject({
      id: songCopy?.sections[0].cards[0].voicingId,
      name: 'Shimmer ✨ (restored)',
      notes: [48, 59, 64, 79],
    });
  });

  it('counts the copies', async () => {
    expect(await restoreBackup()).toMatchObject({
      songs: { addedCount: 0, copiedCount: 1, skippedCount: 1 },
      voicings: { addedCount: 0, copiedCount: 1, skippedCount: 1 },
    });
  });

  it('adds nothing the second time', async () => {
    await restoreBackup();
    stores.sqlite.clearStatements();
    await restoreBackup();
    expect(stores.sqlite.countChangedRows()).toBe(0);
  });
});
