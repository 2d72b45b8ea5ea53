import type { JamPad } from '../types/jam';
import { listIndexes } from '../utils/numbers';

/** Returns the lowest free slot below `slotCount`, or null when all are occupied. */
export function findFreeSlot(pads: readonly JamPad[], slotCount: number): number | null {
  return listIndexes(slotCount).find((slot) => isSlotFree(pads, slot)) ?? null;
}

export function isSlotFree(pads: readonly JamPad[], slot: number): boolean {
  return pads.every((pad) => pad.slot !== slot);
}

export function sortPads(pads: readonly JamPad[]): JamPad[] {
  return [...pads].sort((first, second) => first.slot - second.slot);
}
