import { useMemo } from 'react';

import { usePads, useVoicings } from './useStores';
import type { JamPad } from '../types/jam';
import type { Voicing, VoicingsById } from '../types/voicing';

export interface PalettePad extends JamPad {
  voicing: Voicing;
}

/** The pads with their voicings, ascending by slot. */
export function usePalette(): PalettePad[] {
  const pads = usePads((state) => state.pads);
  const voicingsById = useVoicings((state) => state.voicingsById);

  return useMemo(() => joinVoicings(pads, voicingsById), [pads, voicingsById]);
}

/** Omits a record whose voicing has been deleted. */
export function joinVoicings<Item extends { voicingId: string }>(
  records: readonly Item[],
  voicingsById: VoicingsById,
): (Item & { voicing: Voicing })[] {
  return records.flatMap((record) => {
    const voicing = voicingsById.get(record.voicingId);
    return voicing ? [{ ...record, voicing }] : [];
  });
}
