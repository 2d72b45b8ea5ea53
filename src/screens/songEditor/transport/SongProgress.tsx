import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePositionMs } from './usePositionMs';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { getSongDurationMs } from '../../../music/timing';
import type { Song } from '../../../types/song';
import { formatDuration } from '../../../utils/formatDuration';

export function SongProgress({ song }: { song: Song }): ReactElement {
  const positionMs = usePositionMs(song);
  const durationMs = getSongDurationMs(song);
  const progress = durationMs === 0 ? 0 : Math.min(positionMs / durationMs, 1);

  return (
    <View className="flex-1 flex-row items-center gap-3 overflow-hidden pl-4">
      <View className="flex-1">
        <ProgressBar accessibilityLabel="Song position" progress={progress} />
      </View>
      <AppText variant="caption" tone="secondary" numberOfLines={1}>
        {formatDuration(durationMs)}
      </AppText>
    </View>
  );
}
