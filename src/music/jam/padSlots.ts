import type { JamPad } from '../../types/jam';
import { MAX_PAD_COUNT } from '../../types/limits';
import { listIndexes } from '../../utils/numbers';

const PAD_COLUMN_COUNT = 4;
const PHONE_PAGE_SLOT_COUNT = 8;

export function getPageSlotCount(isTablet: boolean): number {
  return isTablet ? MAX_PAD_COUNT : PHONE_PAGE_SLOT_COUNT;
}

/** A narrow window has a second page only while that page holds a pad. */
export function getAvailableSlotCount(pads: readonly JamPad[], isTablet: boolean): number {
  const pageSlotCount = getPageSlotCount(isTablet);
  return pads.some(({ slot }) => slot >= pageSlotCount) ? MAX_PAD_COUNT : pageSlotCount;
}

/** Returns `slotCount` consecutive slots as the rows of the grid. */
export function listSlotRows(firstSlot: number, slotCount: number): number[][] {
  return listIndexes(slotCount / PAD_COLUMN_COUNT).map((rowIndex) =>
    listIndexes(PAD_COLUMN_COUNT).map(
      (columnIndex) => firstSlot + rowIndex * PAD_COLUMN_COUNT + columnIndex,
    ),
  );
}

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
