import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../../components/Chip';
import { usePlaybackState } from '../../../hooks/useStores';
import type { ViewportStore } from '../viewportStore';

/** Appears while the song plays and a touch has stopped the view from following it. */
export function FollowButton({
  viewportStore,
}: {
  viewportStore: ViewportStore;
}): ReactElement | null {
  const isPlaying = usePlaybackState((state) => state.status === 'playing');
  const isFollowingPlayhead = useStore(viewportStore, (state) => state.isFollowingPlayhead);
  if (!isPlaying || isFollowingPlayhead) return null;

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
