import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { SuggestionRow } from './SuggestionRow';
import { VoicingList } from './VoicingList';
import { EMPTY_FILTER, hasSearchCriteria, type KeyFilter } from './voicingListFilter';
import { playVoicing } from './voicingPreview';
import { useStores } from '../../hooks/useStores';
import type { Instrument } from '../../types/song';
import type { Voicing } from '../../types/voicing';
import { Button } from '../Button';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';

interface VoicingPickerSheetProps {
  title: string;
  subtitle?: string;
  instrument: Instrument;
  /** `voicings` must be unlocked. */
  suggestions?: { previousVoicing: Voicing | null; voicings: readonly Voicing[] };
  keyFilter?: KeyFilter;
  selectedVoicingId?: string | null;
  /** For a locked voicing, called only after a purchase. The caller closes the sheet. */
  onSelect: (voicing: Voicing) => void;
  onSelectRest?: () => void;
  headerTrailing?: ReactNode;
  onClose: () => void;
}

export function VoicingPickerSheet({
  title,
  subtitle,
  instrument,
  suggestions,
  keyFilter,
  selectedVoicingId,
  onSelect,
  onSelectRest,
  headerTrailing,
  onClose,
}: VoicingPickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const { playback } = useStores();
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const selectVoicing = useCallback(
    (voicing: Voicing) => {
      playVoicing(playback.previews, voicing, instrument);
      onSelect(voicing);
    },
    [playback, instrument, onSelect],
  );

  const headerActions = (
    <>
      {headerTrailing}
      {onSelectRest && <Button label="Rest" icon="music-rest-quarter" onPress={onSelectRest} />}
    </>
  );
  const listHeader =
    suggestions && !hasSearchCriteria(filter) ? (
      <View className="gap-2.5 px-4 pb-2.5">
        <SectionLabel label="Try next" />
        <SuggestionRow {...suggestions} instrument={instrument} onAdd={onSelect} />
        <SectionLabel label="Chords" />
      </View>
    ) : null;

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      headerTrailing={headerActions}
      hasList
      onClose={onClose}
    >
      <VoicingList
        filter={filter}
        onChangeFilter={setFilter}
        instrument={instrument}
        keyFilter={keyFilter}
        isUnlockedFirst
        selectedVoicingId={selectedVoicingId}
        header={listHeader}
        onSelect={selectVoicing}
        onAdd={selectVoicing}
        onBuild={() => navigation.navigate('VoicingEditor', {})}
      />
    </Sheet>
  );
}
