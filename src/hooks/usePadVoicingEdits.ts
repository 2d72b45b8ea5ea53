import type { PalettePad } from './usePalette';
import { usePads } from './useStores';
import { getChordColor } from '../theme/chordColors';
import { getReplacementPadColor } from '../theme/padColor';
import type { Voicing } from '../types/voicing';

interface PadVoicingEdits {
  /** `slot` defaults to the first free one. */
  addPad: (voicing: Voicing, slot?: number) => Promise<void>;
  replacePadVoicing: (pad: PalettePad, voicing: Voicing) => Promise<void>;
}

/** Pad store edits that derive the pad's colour from `voicing`. */
export function usePadVoicingEdits(): PadVoicingEdits {
  const addPad = usePads((state) => state.addPad);
  const replacePadVoicing = usePads((state) => state.replacePadVoicing);

  return {
    addPad: ({ id, root }, slot) => addPad({ voicingId: id, color: getChordColor(root) }, slot),
    replacePadVoicing: (pad, { id, root }) =>
      replacePadVoicing(pad.id, id, getReplacementPadColor(pad.color, pad.voicing.root, root)),
  };
}
