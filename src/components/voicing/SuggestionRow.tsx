import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChordChip } from './ChordChip';
import { arrangeVoicingSequence } from './voicingPreview';
import { useStores } from '../../hooks/useStores';
import type { Instrument } from '../../types/song';
import type { Voicing } from '../../types/voicing';

interface SuggestionRowProps {
  voicings: readonly Voicing[];
  previousVoicing: Voicing | null;
  instrument: Instrument;
  onAdd: (voicing: Voicing) => void;
}

/** A tap plays a suggestion after `previousVoicing` and turns its chip into an Add button. */
export function SuggestionRow({
  voicings,
  previousVoicing,
  instrument,
  onAdd,
}: SuggestionRowProps): ReactElement {
  const { previews } = useStores().playback;
  const [selectedVoicingId, setSelectedVoicingId] = useState<string | null>(null);

  function previewSuggestion(voicing: Voicing): void {
    setSelectedVoicingId(voicing.id);
    const sequence = previousVoicing ? [previousVoicing, voicing] : [voicing];
    const arrangement = arrangeVoicingSequence(sequence, instrument);
    previews.playArrangement(`suggestion:${voicing.id}`, arrangement);
  }

  function addSuggestion(voicing: Voicing): void {
    setSelectedVoicingId(null);
    onAdd(voicing);
  }

  function renderSuggestion(voicing: Voicing): ReactElement {
    const isSelected = voicing.id === selectedVoicingId;
    return (
      <ChordChip
        key={voicing.id}
        voicing={voicing}
        accessibilityLabel={`${isSelected ? 'Add' : 'Try'} ${voicing.name}`}
        isAddButton={isSelected}
        onPress={() => (isSelected ? addSuggestion(voicing) : previewSuggestion(voicing))}
      />
    );
  }

  return (
    <View className="flex-row flex-wrap gap-1.5 tablet:gap-2">
      {voicings.map(renderSuggestion)}
    </View>
  );
}
