import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { OptionTile } from './OptionTile';
import { type PianoRoll, PianoRollDrawing } from './PianoRollDrawing';
import { BASS_PATTERNS, type BassPattern } from '../../types/song';

const BASS_PATTERN_LABELS: Record<BassPattern, string> = {
  root: 'Root',
  rootFifth: 'Fifth',
  walk: 'Walk',
};

const PIANO_ROLLS: Record<BassPattern, PianoRoll> = {
  root: ['....', '....', 'xxxx'],
  rootFifth: ['....', '.x.x', 'x.x.'],
  walk: ['..x.', '.x.x', 'x...'],
};

interface BassOptionsProps {
  /** Null when bass is off. */
  selectedPattern: BassPattern | null;
  isLocked: boolean;
  onSelect: (bassPattern: BassPattern | null) => void;
}

export function BassOptions({
  selectedPattern,
  isLocked,
  onSelect,
}: BassOptionsProps): ReactElement {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      <OptionTile
        label="Off"
        accessibilityLabel="Bass: Off"
        isSelected={selectedPattern === null}
        renderDrawing={({ color }) => <Icon name="volume-off" color={color} />}
        onPress={() => onSelect(null)}
        className="min-w-[22%]"
      />
      {BASS_PATTERNS.map((bassPattern) => (
        <OptionTile
          key={bassPattern}
          label={BASS_PATTERN_LABELS[bassPattern]}
          accessibilityLabel={`Bass: ${BASS_PATTERN_LABELS[bassPattern]}`}
          isSelected={bassPattern === selectedPattern}
          isLocked={isLocked}
          renderDrawing={(props) => (
            <PianoRollDrawing pianoRoll={PIANO_ROLLS[bassPattern]} {...props} />
          )}
          onPress={() => onSelect(bassPattern)}
          className="min-w-[22%]"
        />
      ))}
    </View>
  );
}
