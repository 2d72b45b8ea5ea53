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
  const { playback, playbackStore } = useStores();
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const selectVoicing = useCallback(
    (voicing: Voicing) => {
      const isSongStopped = playbackStore.getState().status === 'stopped';
      if (isSongStopped) playVoicing(playback.previews, voicing, instrument);
      onSelect(voicing);
    },
    [playback, playbackStore, instrument, onSelect],
  );

  const listHeader = (
    <View className="gap-2 px-4 pb-2">
      {suggestions && (
        <>
          <SectionLabel label="Try next" />
          <SuggestionRow {...suggestions} instrument={instrument} onAdd={onSelect} />
        </>
      )}
      <View className="flex-row items-center gap-3 py-0.5">
        <View className="flex-1">
          <SectionLabel label="Chords" />
        </View>
        {onSelectRest && <Button label="Rest" icon="music-rest-quarter" onPress={onSelectRest} />}
      </View>
    </View>
  );

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      headerTrailing={headerTrailing}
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
        header={hasSearchCriteria(filter) ? null : listHeader}
        onSelect={selectVoicing}
        onAdd={selectVoicing}
        onBuild={() => navigation.navigate('VoicingEditor', {})}
      />
    </Sheet>
  );
}
