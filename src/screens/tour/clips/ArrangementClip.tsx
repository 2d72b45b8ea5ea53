import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ignorePress } from './ignorePress';
import { PlayheadLine } from './PlayheadLine';
import { Chip } from '../../../components/Chip';
import { SectionLabel } from '../../../components/SectionLabel';
import { getCardText } from '../../../components/song/cardText';
import { ChordCardFace } from '../../../components/song/ChordCardFace';
import { BassOptions } from '../../../components/sound/BassOptions';
import { DrumStepCells } from '../../../components/sound/DrumStepCells';
import { getDrumPreset } from '../../../seed/factoryPresets';
import { getChordColor } from '../../../theme/chordColors';
import type { ChordCard } from '../../../types/song';
import { type ClipProps, getFactoryVoicing } from '../clipTimeline';

const CARD_STAGGER_MS = 70;

interface AnimatedCardProps {
  card: ChordCard;
  cardIndex: number;
  playingBeatIndex: number | null;
}

function AnimatedCard({ card, cardIndex, playingBeatIndex }: AnimatedCardProps): ReactElement {
  const voicing = getFactoryVoicing(card.voicingId);
  const { title, caption } = getCardText(card, voicing, null);

  return (
    <View className="w-1/2 p-1">
      <Animated.View entering={FadeInDown.delay(cardIndex * CARD_STAGGER_MS)}>
        <ChordCardFace
          title={title}
          caption={caption}
          color={getChordColor(voicing.root)}
          beatCount={card.beats}
          playingBeatIndex={playingBeatIndex}
        />
      </Animated.View>
    </View>
  );
}

export function ArrangementClip({ timeline, frameIndex }: ClipProps): ReactElement {
  const { sections, arrangement, frames } = timeline;
  const { section, cardIndex: playingCardIndex, beatIndex } = frames[frameIndex];
  const { timeSigNum, tempo } = arrangement;

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        {sections.map(({ id, label }) => (
          <Chip key={id} label={label} isSelected={id === section.id} onPress={ignorePress} />
        ))}
        <Chip icon="plus" label="Section" onPress={ignorePress} />
      </View>
      <View className="gap-5 rounded-card border border-border bg-surface p-3 tablet:gap-6 tablet:p-5">
        <View className="-m-1 flex-row flex-wrap">
          {section.cards.map((card, cardIndex) => (
            <AnimatedCard
              key={card.id}
              card={card}
              cardIndex={cardIndex}
              playingBeatIndex={cardIndex === playingCardIndex ? beatIndex : null}
            />
          ))}
        </View>
        <View className="gap-2">
          <SectionLabel label="Drums" />
          {section.drumPresetId !== null && (
            <View>
              <DrumStepCells drumPreset={getDrumPreset(section.drumPresetId)} meter={arrangement} />
              <PlayheadLine
                beatIndex={frameIndex % timeSigNum}
                beatCount={timeSigNum}
                tempo={tempo}
              />
            </View>
          )}
        </View>
        <View className="gap-2">
          <SectionLabel label="Bass" />
          <BassOptions
            selectedPattern={section.bassEnabled ? section.bassPattern : null}
            isLocked={false}
            onSelect={ignorePress}
          />
        </View>
      </View>
    </View>
  );
}
