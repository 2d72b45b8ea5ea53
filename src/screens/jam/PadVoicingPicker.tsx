import { type ReactElement, useMemo } from 'react';

import { usePalette } from './usePalette';
import { VoicingPickerSheet } from '../../components/voicing/VoicingPickerSheet';
import { isVoicingLocked } from '../../entitlement/locks';
import { useAssignPadVoicing } from '../../hooks/useAssignPadVoicing';
import { useAsyncAction } from '../../hooks/useAsyncAction';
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
  const assignPadVoicing = useAssignPadVoicing();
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

  function selectVoicing(voicing: Voicing): void {
    void runAction("Couldn't save the pad", async () => {
      await assignPadVoicing(slot, voicing);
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
