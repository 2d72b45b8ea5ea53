import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ApplyFeelButton } from './ApplyFeelButton';
import { FeelModePicker } from './FeelModePicker';
import { LengthStepper } from './LengthStepper';
import { StrumFeelPicker } from './StrumFeelPicker';
import { VelocitySlider } from './VelocitySlider';
import { SectionLabel } from '../../../components/SectionLabel';
import type { CardChanges } from '../../../music/song/songRecords';
import type { ChordCard, Section } from '../../../types/song';

interface CardControlsProps {
  section: Section;
  card: ChordCard;
  beatsPerBar: number;
  onChange: (changes: CardChanges) => void;
}

export function CardControls({
  section,
  card,
  beatsPerBar,
  onChange,
}: CardControlsProps): ReactElement {
  const isStrumMode = card.feelMode === 'Strum';

  return (
    <View className="gap-2.5 tablet:gap-4">
      <SectionLabel label="Length" />
      <LengthStepper
        beats={card.beats}
        beatsPerBar={beatsPerBar}
        onChange={(beats) => onChange({ beats })}
      />
      {card.voicingId !== null && (
        <>
          <SectionLabel label="Feel" />
          <FeelModePicker
            selectedFeelMode={card.feelMode}
            onSelect={(feelMode) => onChange({ feelMode })}
          />
          {/* Disabled, not hidden: a change of height would move the feel modes under the finger. */}
          <SectionLabel label={isStrumMode ? 'Strum' : `Strum · not used by ${card.feelMode}`} />
          <StrumFeelPicker
            selectedStrumFeelId={card.strumFeelId}
            isDisabled={!isStrumMode}
            onSelect={(strumFeelId) => onChange({ strumFeelId })}
          />
          {section.cards.length > 1 && <ApplyFeelButton section={section} card={card} />}
          <SectionLabel label="Velocity" />
          <VelocitySlider
            velocity={card.velocity}
            onChange={(velocity) => onChange({ velocity })}
          />
        </>
      )}
    </View>
  );
}
