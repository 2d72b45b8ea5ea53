import { type ReactElement, useMemo } from 'react';

import { VoicingPickerSheet } from '../../components/voicing/VoicingPickerSheet';
import { isVoicingLocked } from '../../entitlement/locks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePadVoicingEdits } from '../../hooks/usePadVoicingEdits';
import { usePalette } from '../../hooks/usePalette';
import { useIsPro, useSettings } from '../../hooks/useStores';
import { suggestPaletteVoicings } from '../../music/chordSuggestions';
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
  const { addPad, replacePadVoicing } = usePadVoicingEdits();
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
      keyFilter: { label: 'Fits my pads', usedVoicings },
    };
  }, [palette, slot, isPro]);

  function selectVoicing(voicing: Voicing): void {
    void runAction("Couldn't save the pad", async () => {
      if (replacedPad) await replacePadVoicing(replacedPad, voicing);
      else await addPad(voicing, slot);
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
