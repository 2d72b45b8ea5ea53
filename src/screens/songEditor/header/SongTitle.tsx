import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useVoicings } from '../../../hooks/useStores';
import { detectKey, formatKeyName } from '../../../music/keyDetection';
import { listSongVoicings } from '../../../music/song/songVoicings';
import { getSongDurationMs } from '../../../music/timing';
import type { Song } from '../../../types/song';
import { formatDuration } from '../../../utils/formatDuration';
import { formatCount } from '../../../utils/text';

interface SongTitleProps {
  song: Song;
  onPress: () => void;
}

export function SongTitle({ song, onPress }: SongTitleProps): ReactElement {
  const voicingsById = useVoicings((state) => state.voicingsById);
  const key = useMemo(() => detectKey(listSongVoicings(song, voicingsById)), [song, voicingsById]);
  const keyText = key ? `In ${formatKeyName(key)}` : 'Song';
  const sectionCountText = formatCount(song.sections.length, 'section');
  const durationText = formatDuration(getSongDurationMs(song));

  return (
    <Touchable
      accessibilityLabel={`${song.name}, song options`}
      accessibilityHint={`${keyText}, ${sectionCountText}, ${durationText}`}
      onPress={() => onPress()}
      className="min-h-11 justify-center"
    >
      <AppText variant="label" tone="secondary" numberOfLines={1}>
        {keyText}
      </AppText>
      <View className="flex-row items-center">
        <AppText variant="item" numberOfLines={1} className="shrink">
          {song.name}
        </AppText>
        <Icon name="chevron-down" size={20} tone="secondary" />
      </View>
      <AppText variant="caption" tone="secondary" numberOfLines={1}>
        {`${sectionCountText} · ${durationText}`}
      </AppText>
    </Touchable>
  );
}
