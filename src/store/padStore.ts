import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../database/database';
import { savePads } from '../database/padRepository';
import { padSchema, parseRecord } from '../formats/recordSchemas';
import { appendPadPress } from '../music/jam/padPressHistory';
import { findFreeSlot, isSlotFree, sortPads } from '../music/jam/padSlots';
import type { JamPad, PadPress } from '../types/jam';
import { MAX_PAD_COUNT } from '../types/limits';
import { createId } from '../utils/createId';

type PadFields = Pick<JamPad, 'voicingId' | 'color'>;

/** An action that fails rejects and leaves the state unchanged. */
interface PadState {
  /** Ascending by slot. */
  pads: readonly JamPad[];
  /** Oldest first. Not persisted. */
  padPressHistory: readonly PadPress[];
  /** `slot` must be free, and defaults to the first free one. */
  addPad(fields: PadFields, slot?: number): Promise<void>;
  /** The pad keeps its colour unless `color` is given. */
  replacePadVoicing(padId: string, voicingId: string, color?: string): Promise<void>;
  setPadColor(padId: string, color: string): Promise<void>;
  /** Swaps with the pad at `slot`, if there is one. */
  movePad(padId: string, slot: number): Promise<void>;
  removePad(padId: string): Promise<void>;
  /** Replaces all pads, filling the slots from 0. */
  setPalette(palette: readonly PadFields[]): Promise<void>;
  recordPadPress(padPress: PadPress): void;
  clearPadPressHistory(): void;
}

export type PadStore = StoreApi<PadState>;

export function createPadStore(database: Database, initialPads: readonly JamPad[]): PadStore {
  const store = createStore<PadState>()((set) => ({
    pads: initialPads,
    padPressHistory: [],
    addPad: (fields, slot) =>
      editPads((pads) => [...pads, createPad(fields, resolveFreeSlot(pads, slot))]),
    replacePadVoicing: (padId, voicingId, color) =>
      updatePad(padId, color ? { voicingId, color } : { voicingId }),
    setPadColor: (padId, color) => updatePad(padId, { color }),
    movePad: (padId, slot) => editPads((pads) => swapSlots(pads, getPad(pads, padId).slot, slot)),
    removePad: (padId) => editPads((pads) => pads.filter((pad) => pad.id !== padId)),
    setPalette: (palette) => editPads(() => palette.map(createPad)),
    recordPadPress: (padPress) =>
      set((state) => ({ padPressHistory: appendPadPress(state.padPressHistory, padPress) })),
    clearPadPressHistory: () => set({ padPressHistory: [] }),
  }));

  async function editPads(edit: (pads: readonly JamPad[]) => JamPad[]): Promise<void> {
    await database.runTransaction(
      async (connection) => {
        const storedPads = store.getState().pads;
        const pads = edit(storedPads);
        pads.forEach((pad) => parseRecord(padSchema, pad));
        await savePads(connection, storedPads, pads);
        return pads;
      },
      (pads) => store.setState({ pads: sortPads(pads) }),
    );
  }

  function updatePad(padId: string, fields: Partial<PadFields>): Promise<void> {
    return editPads((pads) => {
      const targetPad = getPad(pads, padId);
      return pads.map((pad) => (pad === targetPad ? { ...pad, ...fields } : pad));
    });
  }

  return store;
}

function createPad({ voicingId, color }: PadFields, slot: number): JamPad {
  return { id: createId(), slot, voicingId, color };
}

function getPad(pads: readonly JamPad[], padId: string): JamPad {
  const pad = pads.find(({ id }) => id === padId);
  if (!pad) {
    throw new RangeError(`Unknown padId "${padId}"`);
  }
  return pad;
}

function resolveFreeSlot(pads: readonly JamPad[], requestedSlot: number | undefined): number {
  const slot = requestedSlot ?? findFreeSlot(pads, MAX_PAD_COUNT);
  if (slot === null) {
    throw new RangeError(`All ${MAX_PAD_COUNT} slots are occupied`);
  }
  if (!isSlotFree(pads, slot)) {
    throw new RangeError(`slot ${slot} is occupied`);
  }
  return slot;
}

function swapSlots(pads: readonly JamPad[], firstSlot: number, secondSlot: number): JamPad[] {
  return pads.map((pad) => {
    if (pad.slot === firstSlot) {
      return { ...pad, slot: secondSlot };
    }
    return pad.slot === secondSlot ? { ...pad, slot: firstSlot } : pad;
  });
}
