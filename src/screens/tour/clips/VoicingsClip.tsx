import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ignorePress } from './ignorePress';
import { TouchIndicator } from './TouchIndicator';
import { AppText } from '../../../components/AppText';
import { MiniKeyboard } from '../../../components/voicing/MiniKeyboard';
import { VoicingRow } from '../../../components/voicing/VoicingRow';
import { getChordColor } from '../../../theme/chordColors';
import type { IntegerRange } from '../../../types/limits';
import { type ClipProps, getFactoryVoicing } from '../clipTimeline';

/** Holds every note of the clip, so that the keys do not move between chords. */
const KEYBOARD_NOTE_RANGE: IntegerRange = { min: 45, max: 79 };

export function VoicingsClip({ timeline, frameIndex }: ClipProps): ReactElement {
  const { section, card } = timeline.frames[frameIndex];
  const { mood, notes, root } = getFactoryVoicing(card.voicingId);

  return (
    <View className="gap-2">
      <Animated.View key={card.id} entering={FadeInDown}>
        <AppText variant="display" numberOfLines={1} className="text-center">
          {mood}
        </AppText>
      </Animated.View>
      <MiniKeyboard
        notes={notes}
        color={getChordColor(root)}
        range={KEYBOARD_NOTE_RANGE}
        className="mb-3 mt-1 h-16 w-full overflow-hidden rounded-lg tablet:h-28"
      />
      {section.cards.map(({ id, voicingId }) => (
        <View key={id} className="justify-center">
          <VoicingRow
            voicing={getFactoryVoicing(voicingId)}
            isPlaying={id === card.id}
            onPlay={ignorePress}
            onPress={ignorePress}
            onAdd={ignorePress}
          />
          {id === card.id && (
            <View className="absolute left-[11px]">
              <TouchIndicator />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
