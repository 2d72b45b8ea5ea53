import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createClipTimeline, getFactoryVoicing } from './clipTimeline';
import { ClipViewport } from './ClipViewport';
import type { TourClip } from './tourClips';
import { useClipPlayback } from './useClipPlayback';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { getChordColor } from '../../theme/chordColors';

/** Fills its parent. `clip` must not change while the page is mounted. */
export function ClipPage({ clip }: { clip: TourClip }): ReactElement {
  const { width, height } = useWindowDimensions();
  const [timeline] = useState(() => createClipTimeline(clip.song));
  const { frameIndex, isSoundOn, toggleSound } = useClipPlayback(timeline, clip.stillFrameIndex);
  const { root } = getFactoryVoicing(timeline.frames[frameIndex].card.voicingId);
  const isLandscape = width > height;

  return (
    <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <View className={`grow ${isLandscape ? 'flex-row' : 'flex-col'}`}>
          <ClipViewport backdropColor={getChordColor(root)}>
            <clip.Content timeline={timeline} frameIndex={frameIndex} />
          </ClipViewport>
          <View
            className={`items-center justify-center gap-2 px-4 pb-3 tablet:gap-3 tablet:px-10 tablet:pb-6 ${isLandscape ? 'w-2/5' : 'w-full'}`}
          >
            <AppText role="heading" variant="title" className="text-center">
              {clip.title}
            </AppText>
            <AppText
              tone="secondary"
              className="mb-2 max-w-[320px] text-center tablet:max-w-[400px]"
            >
              {clip.caption}
            </AppText>
            <Chip
              icon={isSoundOn ? 'stop' : 'volume-high'}
              label={isSoundOn ? 'Stop' : 'Hear it'}
              onPress={toggleSound}
            />
          </View>
        </View>
      </ScrollView>
    </Animated.View>
  );
}
