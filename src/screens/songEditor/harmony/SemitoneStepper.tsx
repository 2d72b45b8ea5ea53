import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { formatKeyName, type MusicalKey } from '../../../music/keyDetection';
import { getPitchClass } from '../../../music/notes';
import type { IntegerRange } from '../../../types/limits';
import { formatCount } from '../../../utils/text';

interface SemitoneStepperProps {
  semitones: number;
  range: IntegerRange;
  originalKey: MusicalKey | null;
  onChange: (semitones: number) => void;
}

function formatSemitones(semitones: number): string {
  if (semitones === 0) return 'As it is now';
  return `${formatCount(Math.abs(semitones), 'half step')} ${semitones > 0 ? 'higher' : 'lower'}`;
}

function formatKeyChange(key: MusicalKey, semitones: number): string {
  if (semitones === 0) return formatKeyName(key);
  const tonic = getPitchClass(key.tonic + semitones);
  return `${formatKeyName(key)} to ${formatKeyName({ ...key, tonic })}`;
}

export function SemitoneStepper({
  semitones,
  range,
  originalKey,
  onChange,
}: SemitoneStepperProps): ReactElement {
  return (
    <View className="gap-3 rounded-card border border-border p-3 tablet:p-5">
      <View accessible aria-live="polite" className="items-center py-1">
        <AppText variant="heading">{formatSemitones(semitones)}</AppText>
        {originalKey && (
          <AppText tone="secondary">{formatKeyChange(originalKey, semitones)}</AppText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Lower"
          icon="arrow-down"
          isDisabled={semitones <= range.min}
          onPress={() => onChange(semitones - 1)}
          className="min-w-[45%] grow"
        />
        <Button
          label="Higher"
          icon="arrow-up"
          isDisabled={semitones >= range.max}
          onPress={() => onChange(semitones + 1)}
          className="min-w-[45%] grow"
        />
      </View>
    </View>
  );
}
