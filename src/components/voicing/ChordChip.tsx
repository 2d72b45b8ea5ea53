import type { ReactElement } from 'react';

import { useChordTint } from '../../hooks/useChordTint';
import { getChordColor, ON_CHORD_COLOR } from '../../theme/chordColors';
import type { Voicing } from '../../types/voicing';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface ChordChipProps {
  voicing: Pick<Voicing, 'name' | 'root'>;
  onPress: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
}

export function ChordChip({
  voicing,
  onPress,
  accessibilityLabel = `Play ${voicing.name}`,
  isSelected = false,
}: ChordChipProps): ReactElement {
  const color = getChordColor(voicing.root);
  const { backgroundColor, borderColor } = useChordTint(color);

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-40 items-center justify-center rounded-full border px-3 tablet:min-h-12 tablet:min-w-12 tablet:px-5"
      style={{ backgroundColor: isSelected ? color : backgroundColor, borderColor }}
    >
      <AppText variant="control" numberOfLines={1} style={isSelected && { color: ON_CHORD_COLOR }}>
        {voicing.name}
      </AppText>
    </Touchable>
  );
}
