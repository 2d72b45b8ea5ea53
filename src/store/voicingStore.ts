import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DatabaseTask } from '../database/database';
import type { SqlDatabase } from '../database/sqlDatabase';
import {
  deleteCustomVoicings,
  insertCustomVoicings,
  updateCustomVoicing,
} from '../database/voicingRepository';
import { createCustomVoicing } from '../music/customVoicings';
import { parseRequiredText } from '../music/song/songLimits';
import { FACTORY_VOICINGS } from '../seed/factoryVoicings';
import { MAX_VOICING_NAME_LENGTH } from '../types/limits';
import type { Voicing, VoicingsById } from '../types/voicing';
import { appendCopySuffix } from '../utils/appendSuffix';
import { assertStorableVoicings } from './data/assertStorableSong';
import type { DataContext } from './data/dataContext';
import {
  collectDraftVoicingIds,
  findUnusedVoicingIds,
  findVoicingUsage,
  VoicingInUseError,
  type VoicingUsage,
} from './data/voicingUsage';

interface VoicingLists {
  /** Factory voicings, then custom ones. */
  voicings: readonly Voicing[];
  /** In the order in which they were added. */
  customVoicings: readonly Voicing[];
  voicingsById: VoicingsById;
}

interface VoicingFields {
  name: string;
  notes: readonly number[];
}

/** An action that fails rejects and leaves the state unchanged. */
interface VoicingState extends VoicingLists {
  createVoicing(fields: VoicingFields): Promise<Voicing>;
  addVoicings(voicings: readonly Voicing[]): Promise<void>;
  updateVoicing(voicingId: string, fields: VoicingFields): Promise<Voicing>;
  renameVoicing(voicingId: string, name: string): Promise<Voicing>;
  duplicateVoicing(voicingId: string): Promise<Voicing>;
  /** Rejects with a `VoicingInUseError` when a song or pad uses the voicing. */
  deleteVoicing(voicingId: string): Promise<void>;
  findVoicingUsage(voicingId: string): Promise<VoicingUsage>;
  countUnusedVoicings(): Promise<number>;
  /** Resolves with the number deleted. */
  deleteUnusedVoicings(): Promise<number>;
}

export type VoicingStore = StoreApi<VoicingState>;

export function createVoicingStore(
  context: DataContext,
  customVoicings: readonly Voicing[],
): VoicingStore {
  const { database, getNow } = context;

  const store = createStore<VoicingState>()(() => ({
    ...buildVoicingLists(customVoicings),
    addVoicings,
    createVoicing: async (fields) => addVoicing(buildVoicing(fields, getNow())),
    updateVoicing: (voicingId, fields) =>
      editVoicing(voicingId, ({ id, createdAt }) => ({
        ...buildVoicing(fields, getNow()),
        id,
        createdAt,
      })),
    renameVoicing: (voicingId, name) =>
      editVoicing(voicingId, (voicing) => ({ ...voicing, name: parseVoicingName(name) })),
    duplicateVoicing: async (voicingId) => {
      const { name, notes } = getCustomVoicing(voicingId);
      const copyName = appendCopySuffix(name, MAX_VOICING_NAME_LENGTH);
      return addVoicing(createCustomVoicing(notes, copyName, getNow()));
    },
    deleteVoicing: async (voicingId) => {
      await deleteVoicings(async (connection) => {
        const { id } = getCustomVoicing(voicingId);
        const usage = await findVoicingUsage(context, connection, id);
        if (isVoicingInUse(usage)) throw new VoicingInUseError(id, usage);
        return [id];
      });
    },
    findVoicingUsage: (voicingId) =>
      database.runQuery((connection) => findVoicingUsage(context, connection, voicingId)),
    countUnusedVoicings: async () => (await database.runQuery(findUnusedIds)).length,
    deleteUnusedVoicings: async () => (await deleteVoicings(findUnusedIds)).length,
  }));

  function getCustomVoicing(voicingId: string): Voicing {
    const voicing = store.getState().voicingsById.get(voicingId);
    if (!voicing || voicing.isFactory) {
      throw new RangeError(`voicingId "${voicingId}" is not a custom voicing`);
    }
    return voicing;
  }

  async function addVoicings(voicings: readonly Voicing[]): Promise<void> {
    assertStorableVoicings(voicings, store.getState().voicingsById);
    await database.runTransaction(
      (connection) => insertCustomVoicings(connection, voicings),
      () => appendCustomVoicings(store, voicings),
    );
  }

  async function addVoicing(voicing: Voicing): Promise<Voicing> {
    await addVoicings([voicing]);
    return voicing;
  }

  function editVoicing(voicingId: string, edit: (voicing: Voicing) => Voicing): Promise<Voicing> {
    return database.runTransaction(
      async (connection) => {
        const editedVoicing = edit(getCustomVoicing(voicingId));
        await updateCustomVoicing(connection, editedVoicing);
        return editedVoicing;
      },
      (editedVoicing) =>
        store.setState((state) =>
          buildVoicingLists(
            state.customVoicings.map((voicing) =>
              voicing.id === voicingId ? editedVoicing : voicing,
            ),
          ),
        ),
    );
  }

  function findUnusedIds(connection: SqlDatabase): Promise<string[]> {
    return findUnusedVoicingIds(context, connection);
  }

  function deleteVoicings(selectIds: DatabaseTask<string[]>): Promise<string[]> {
    return database.runTransaction(async (connection) => {
      const voicingIds = await selectIds(connection);
      await deleteCustomVoicings(connection, voicingIds);
      return voicingIds;
    }, removeDeletedVoicings);
  }

  /** A voicing that an edit started to use during the deletion stays, and is saved with that edit. */
  function removeDeletedVoicings(deletedIds: readonly string[]): void {
    const draftVoicingIds = collectDraftVoicingIds(context);
    const retainedIds = deletedIds.filter((id) => draftVoicingIds.has(id));
    const removedIds = new Set(deletedIds.filter((id) => !draftVoicingIds.has(id)));
    context.unsavedVoicings.push(...retainedIds.map(getCustomVoicing));
    store.setState((state) =>
      buildVoicingLists(state.customVoicings.filter((voicing) => !removedIds.has(voicing.id))),
    );
  }

  return store;
}

/** Changes the state only. For the data stores that insert voicings with other records. */
export function appendCustomVoicings(store: VoicingStore, voicings: readonly Voicing[]): void {
  if (voicings.length > 0) {
    store.setState((state) => buildVoicingLists([...state.customVoicings, ...voicings]));
  }
}

export function isVoicingInUse({ songs, pads }: VoicingUsage): boolean {
  return songs.length > 0 || pads.length > 0;
}

function buildVoicingLists(customVoicings: readonly Voicing[]): VoicingLists {
  const voicings = [...FACTORY_VOICINGS, ...customVoicings];
  const voicingsById = new Map(voicings.map((voicing) => [voicing.id, voicing]));
  return { voicings, customVoicings, voicingsById };
}

function buildVoicing({ name, notes }: VoicingFields, now: Date): Voicing {
  return createCustomVoicing(notes, parseVoicingName(name), now);
}

function parseVoicingName(name: string): string {
  return parseRequiredText('name', name, MAX_VOICING_NAME_LENGTH);
}
