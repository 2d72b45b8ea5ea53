import { type ReactElement, useMemo } from 'react';

import { VoicingPickerSheet } from '../../components/voicing/VoicingPickerSheet';
import { isVoicingLocked } from '../../entitlement/locks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePalette } from '../../hooks/usePalette';
import { useIsPro, useSettings, useStores } from '../../hooks/useStores';
import { suggestPaletteVoicings } from '../../music/chordSuggestions';
import { getChordColor } from '../../theme/chordColors';
import { getReplacementPadColor } from '../../theme/padColor';
import type { Voicing } from '../../types/voicing';

interface PadVoicingPickerProps {
  slot: number;
  onClose: () => void;
}

/** Adds a pad at `slot`, or replaces the chord of the pad that is there. */
export function PadVoicingPicker({ slot, onClose }: PadVoicingPickerProps): ReactElement {
  const palette = usePalette();
  const isPro = useIsPro();
  const instrument = useSettings((state) => state.jamInstrument);
  const { addPad, replacePadVoicing } = useStores().padStore.getState();
  const { runAction } = useAsyncAction();
  const replacedPad = palette.find((pad) => pad.slot === slot);

  const { suggestions, keyFilter } = useMemo(() => {
    const usedVoicings = palette.map(({ voicing }) => voicing);
    return {
      suggestions: {
        previousVoicing: palette.filter((pad) => pad.slot < slot).at(-1)?.voicing ?? null,
        voicings: suggestPaletteVoicings(
          usedVoicings,
          (voicing) => !isVoicingLocked(voicing, isPro),
        ),
      },
      keyFilter: usedVoicings.length > 0 ? { label: 'Fits my pads', usedVoicings } : undefined,
    };
  }, [palette, slot, isPro]);

  function savePad({ id: voicingId, root }: Voicing): Promise<void> {
    if (!replacedPad) return addPad({ voicingId, color: getChordColor(root) }, slot);
    const color = getReplacementPadColor(replacedPad.color, replacedPad.voicing.root, root);
    return replacePadVoicing(replacedPad.id, voicingId, color);
  }

  function selectVoicing(voicing: Voicing): void {
    void runAction("Couldn't save the pad", async () => {
      await savePad(voicing);
      onClose();
    });
  }

  return (
    <VoicingPickerSheet
      title={replacedPad ? 'Replace chord' : 'Add chord'}
      instrument={instrument}
      suggestions={suggestions}
      keyFilter={keyFilter}
      selectedVoicingId={replacedPad?.voicingId}
      onSelect={selectVoicing}
      onClose={onClose}
    />
  );
}
