import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getVoicingPreviewId, playVoicing } from './voicingPreview';
import { VoicingRow } from './VoicingRow';
import { isVoicingLocked } from '../../entitlement/locks';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro, usePlaybackState, useStores } from '../../hooks/useStores';
import type { Instrument } from '../../types/song';
import type { Voicing } from '../../types/voicing';

/** For a locked voicing, `onSelect` and `onAdd` are called only after a purchase. */
export interface VoicingActions {
  onSelect: (voicing: Voicing) => void;
  onAdd: (voicing: Voicing) => void;
  /** Applies to custom voicings only. */
  onOpenMenu?: (voicing: Voicing) => void;
}

interface VoicingListItemProps extends VoicingActions {
  voicing: Voicing;
  instrument: Instrument;
  isSelected: boolean;
}

export const VoicingListItem = memo(function VoicingListItem({
  voicing,
  instrument,
  isSelected,
  onSelect,
  onAdd,
  onOpenMenu,
}: VoicingListItemProps): ReactElement {
  const { playback } = useStores();
  const runWhenUnlocked = useProGate();
  const isLocked = isVoicingLocked(voicing, useIsPro());
  const previewId = getVoicingPreviewId(voicing);
  const isPlaying = usePlaybackState((state) => state.activePreviewId === previewId);

  return (
    <View className="px-4 pb-2">
      <VoicingRow
        voicing={voicing}
        isLocked={isLocked}
        isPlaying={isPlaying}
        isSelected={isSelected}
        onPlay={() => playVoicing(playback.previews, voicing, instrument)}
        onPress={() => runWhenUnlocked('voicing', isLocked, () => onSelect(voicing))}
        onAdd={() => runWhenUnlocked('voicing', isLocked, () => onAdd(voicing))}
        onOpenMenu={onOpenMenu && !voicing.isFactory ? () => onOpenMenu(voicing) : undefined}
      />
    </View>
  );
});
