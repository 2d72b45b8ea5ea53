import { useStores } from './useStores';
import { getChordColor } from '../theme/chordColors';
import type { Voicing } from '../types/voicing';

/** Adds a pad at `slot` or replaces its chord. The colour follows the chord unless the user set it. */
export function useAssignPadVoicing(): (slot: number, voicing: Voicing) => Promise<void> {
  const { padStore, voicingStore } = useStores();

  return (slot, { id: voicingId, root }) => {
    const { pads, addPad, replacePadVoicing } = padStore.getState();
    const color = getChordColor(root);
    const pad = pads.find((candidate) => candidate.slot === slot);
    if (!pad) return addPad({ voicingId, color }, slot);

    const previousVoicing = voicingStore.getState().voicingsById.get(pad.voicingId);
    const hasCustomColor = previousVoicing && pad.color !== getChordColor(previousVoicing.root);
    return replacePadVoicing(pad.id, voicingId, hasCustomColor ? undefined : color);
  };
}
