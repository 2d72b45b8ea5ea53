import type { UserData } from '../../src/formats/backup/backupFormat';
import { writeBackup } from '../../src/formats/backup/writeBackup';
import { createCustomVoicing } from '../../src/music/customVoicings';
import { createDataStores, type DataStores } from '../../src/store/dataStores';
import type { Song } from '../../src/types/song';
import type { Voicing } from '../../src/types/voicing';
import { FakeSqlite } from '../sqlite.fake';

const START_TIME_MS = Date.parse('2026-06-01T00:00:00.000Z');
const CLOCK_STEP_MS = 1000;

export interface TestDataStores extends DataStores {
  sqlite: FakeSqlite;
}

/** Pass the `sqlite` of earlier stores to simulate a restart. The clock advances on each read. */
export async function openDataStores(sqlite = new FakeSqlite()): Promise<TestDataStores> {
  let timeMs = START_TIME_MS;
  const stores = await createDataStores(sqlite.open, () => new Date((timeMs += CLOCK_STEP_MS)));
  return { ...stores, sqlite };
}

/** Reads a song as it would be after a restart. */
export async function readStoredSong(sqlite: FakeSqlite, songId: string): Promise<Song> {
  const { songListStore } = await openDataStores(sqlite);
  return songListStore.getState().loadSong(songId);
}

/** Stores `song`, opens it in the editor and clears the recorded statements. */
export async function openSongEditor(
  song: Song,
  voicings: Voicing[] = [],
): Promise<TestDataStores> {
  const stores = await openDataStores();
  await stores.songListStore.getState().addSong(song, voicings);
  await stores.songEditorStore.getState().openSong(song.id);
  stores.sqlite.clearStatements();
  return stores;
}

/** `FakeSqlite` settles in microtasks, so one macrotask drains the queue. */
export function waitForWrites(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Defaults to Cmaj7 (48, 59, 64, 79), which needs Pro. */
export function buildCustomVoicing(overrides: Partial<Voicing> = {}): Voicing {
  const notes = overrides.notes ?? [48, 59, 64, 79];
  return { ...createCustomVoicing(notes, 'Shimmer', new Date(START_TIME_MS)), ...overrides };
}

/** Restores `userData` into an empty database and clears the recorded statements. */
export async function openDataStoresWith(userData: UserData): Promise<TestDataStores> {
  const stores = await openDataStores();
  await stores.backupActions.restoreBackup(writeBackup(userData));
  stores.sqlite.clearStatements();
  return stores;
}

/** Reads every record through the stores. Songs are in list order. */
export async function readUserData(stores: DataStores): Promise<UserData> {
  const { summaries, loadSong } = stores.songListStore.getState();
  return {
    voicings: stores.voicingStore.getState().customVoicings,
    pads: stores.padStore.getState().pads,
    songs: await Promise.all(summaries.map(({ id }) => loadSong(id))),
  };
}
