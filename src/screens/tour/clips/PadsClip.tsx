import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, ZoomIn } from 'react-native-reanimated';

import { ignorePress } from './ignorePress';
import { TouchIndicator } from './TouchIndicator';
import { PadFace } from '../../../components/pad/PadFace';
import { SectionLabel } from '../../../components/SectionLabel';
import { ChordChip } from '../../../components/voicing/ChordChip';
import { getChordColor } from '../../../theme/chordColors';
import { VELOCITY_RANGE } from '../../../types/limits';
import type { Voicing } from '../../../types/voicing';
import { type ClipProps, getFactoryVoicing } from '../clipTimeline';

const PRESSED_SCALE = 0.95;
const PAD_VOICINGS = [
  'c-major-close',
  'g-major-close',
  'a-minor-close',
  'f-major-close',
  'd-minor7-close',
  'e-minor7-close',
  'b-flat-major7-open',
  'a-flat-major-close',
].map(getFactoryVoicing);

interface AnimatedPadProps {
  voicing: Voicing;
  isPressed: boolean;
  /** A higher velocity draws the touch nearer the top. */
  velocity: number;
}

function AnimatedPad({ voicing, isPressed, velocity }: AnimatedPadProps): ReactElement {
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isPressed ? PRESSED_SCALE : 1) }],
  }));

  return (
    <View className="h-44 items-center tablet:h-60">
      <Animated.View style={[StyleSheet.absoluteFill, pressStyle]}>
        <PadFace voicing={voicing} color={getChordColor(voicing.root)} isHighlighted={isPressed} />
      </Animated.View>
      {isPressed && (
        <View className="absolute" style={{ top: `${VELOCITY_RANGE.max - velocity}%` }}>
          <TouchIndicator />
        </View>
      )}
    </View>
  );
}

export function PadsClip({ timeline, frameIndex }: ClipProps): ReactElement {
  const { section, card, cardIndex } = timeline.frames[frameIndex];
  const playedCards = section.cards.slice(0, cardIndex + 1);

  return (
    <View className="gap-5">
      <View className="-m-1 flex-row flex-wrap">
        {PAD_VOICINGS.map((voicing) => (
          <View key={voicing.id} className="w-1/4 p-1">
            <AnimatedPad
              voicing={voicing}
              isPressed={voicing.id === card.voicingId}
              velocity={card.velocity}
            />
          </View>
        ))}
      </View>
      <View className="gap-2">
        <SectionLabel label="Just played" />
        <View className="flex-row gap-1.5">
          {playedCards.map(({ id, voicingId }) => (
            <Animated.View key={id} entering={ZoomIn}>
              <ChordChip voicing={getFactoryVoicing(voicingId)} onPress={ignorePress} />
            </Animated.View>
          ))}
        </View>
      </View>
    </View>
  );
}
