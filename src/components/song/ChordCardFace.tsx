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

/** Its text does not scale, because it has only the card's top padding to fit in. */
function CursorBadge(): ReactElement {
  return (
    <View className="absolute right-0 top-0 rounded-bl-lg bg-accent py-px pl-2 pr-3">
      <AppText variant="caption" tone="onAccent" allowFontScaling={false} className="font-bold">
        Starts here
      </AppText>
    </View>
  );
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
      className="overflow-hidden rounded-card p-3 tablet:py-4"
      style={{ backgroundColor: isPlaying ? playingColor : backgroundColor }}
    >
      <View
        className={`absolute inset-0 rounded-card ${isPlaying ? 'border-2' : 'border'}`}
        style={{ borderColor: isPlaying ? graphicColor : borderColor }}
      />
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
      {hasCursor && <CursorBadge />}
    </View>
  );
}
