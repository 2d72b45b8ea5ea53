import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../../components/Chip';
import { usePlaybackState, useSongEditor } from '../../../hooks/useStores';
import type { ViewportStore } from '../viewportStore';

/** Appears while the playhead can leave the view, because following has stopped. */
export function FollowButton({
  viewportStore,
}: {
  viewportStore: ViewportStore;
}): ReactElement | null {
  const isPlaying = usePlaybackState((state) => state.status === 'playing');
  const isFollowingPlayhead = useStore(viewportStore, (state) => state.isFollowingPlayhead);
  const loopedSectionId = useSongEditor((state) => state.loopedSectionId);
  const isLoopInView = useStore(
    viewportStore,
    ({ target }) => target?.sectionId === loopedSectionId,
  );
  if (!isPlaying || isFollowingPlayhead || isLoopInView) return null;

  return (
    <View className="absolute bottom-2 right-6">
      <Chip
        icon="crosshairs-gps"
        label="Follow"
        accessibilityLabel="Follow the music"
        isSelected
        onPress={viewportStore.getState().startFollowing}
      />
    </View>
  );
}
