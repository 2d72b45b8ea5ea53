import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useChordTint } from '../../hooks/useChordTint';
import { blendColors } from '../../theme/color';
import { listIndexes } from '../../utils/numbers';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const PLAYING_TINT_OPACITY = 0.18;
const UNPLAYED_BEAT_OPACITY = 0.25;
const MAX_LARGE_TITLE_LENGTH = 7;

interface ChordCardFaceProps {
  title: string;
  caption: string;
  color: string;
  beatCount: number;
  /** Null while the playhead is elsewhere. */
  playingBeatIndex: number | null;
  isMuted?: boolean;
  hasCursor?: boolean;
}

export function ChordCardFace({
  title,
  caption,
  color,
  beatCount,
  playingBeatIndex,
  isMuted = false,
  hasCursor = false,
}: ChordCardFaceProps): ReactElement {
  const { backgroundColor, borderColor, graphicColor } = useChordTint(color);
  const isPlaying = playingBeatIndex !== null;
  const playingColor = blendColors(color, backgroundColor, PLAYING_TINT_OPACITY);

  return (
    <View
      className="overflow-hidden rounded-card px-3 pb-3 pt-2.5 tablet:py-4"
      style={{ backgroundColor: isPlaying ? playingColor : backgroundColor }}
    >
      <View
        className={`absolute inset-0 rounded-card ${isPlaying ? 'border-2' : 'border'}`}
        style={{ borderColor: isPlaying ? graphicColor : borderColor }}
      />
      {hasCursor && <View className="absolute inset-y-3 left-0 w-1 rounded-r-full bg-accent" />}
      <View className="min-h-7 flex-row items-center gap-1 tablet:min-h-9">
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'control' : 'heading'}
          tone={isMuted ? 'secondary' : 'primary'}
          numberOfLines={1}
          className="flex-1"
        >
          {title}
        </AppText>
        {isMuted && <Icon name="lock" size={14} tone="secondary" />}
        {hasCursor && <Icon name="flag-variant" size={14} />}
      </View>
      <AppText variant="caption" tone={isPlaying ? 'primary' : 'secondary'}>
        {caption}
      </AppText>
      <View className="mt-2 flex-row gap-0.5 tablet:mt-4">
        {listIndexes(beatCount).map((beatIndex) => (
          <View
            key={beatIndex}
            className="h-1 flex-1 rounded-full tablet:h-1.5"
            style={{
              backgroundColor: graphicColor,
              opacity: isPlaying && beatIndex <= playingBeatIndex ? 1 : UNPLAYED_BEAT_OPACITY,
            }}
          />
        ))}
      </View>
    </View>
  );
}
