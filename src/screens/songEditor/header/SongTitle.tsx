import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useSongEditor } from '../../../hooks/useStores';
import { formatKeyName } from '../../../music/keyDetection';
import { getSongDurationMs } from '../../../music/timing';
import type { Song } from '../../../types/song';
import { formatDuration } from '../../../utils/formatDuration';
import { formatCount } from '../../../utils/text';

interface SongTitleProps {
  song: Song;
  onPress: () => void;
}

export function SongTitle({ song, onPress }: SongTitleProps): ReactElement {
  const key = useSongEditor((state) => state.harmony.key);
  const summaryText = key ? formatKeyName(key) : formatCount(song.sections.length, 'section');
  const durationText = formatDuration(getSongDurationMs(song));

  return (
    <Touchable
      accessibilityLabel={`${song.name}, song options`}
      accessibilityHint={`${summaryText}, ${durationText}`}
      onPress={() => onPress()}
      className="min-h-11 justify-center"
    >
      <View className="flex-row items-center">
        <AppText variant="item" numberOfLines={1} className="shrink">
          {song.name}
        </AppText>
        <Icon name="chevron-down" size={20} tone="secondary" />
      </View>
      <AppText variant="caption" tone="secondary" numberOfLines={1}>
        {`${summaryText} · ${durationText}`}
      </AppText>
    </Touchable>
  );
}
