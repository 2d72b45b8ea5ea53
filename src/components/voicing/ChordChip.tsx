import type { ReactElement } from 'react';

import { useChordTint } from '../../hooks/useChordTint';
import { getChordColor, ON_CHORD_COLOR } from '../../theme/chordColors';
import type { Voicing } from '../../types/voicing';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** At a larger scale the name and the plus icon exceed the chip's height. */
const MAX_FONT_SCALE = 1.4;

interface ChordChipProps {
  voicing: Pick<Voicing, 'name' | 'root'>;
  onPress: () => void;
  accessibilityLabel?: string;
  /** Fills the chip and shows a plus under the name, at an unchanged size. */
  isAddButton?: boolean;
}

export function ChordChip({
  voicing,
  onPress,
  accessibilityLabel = `Play ${voicing.name}`,
  isAddButton = false,
}: ChordChipProps): ReactElement {
  const color = getChordColor(voicing.root);
  const { backgroundColor, borderColor } = useChordTint(color);

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-40 items-center justify-center rounded-full border px-3 tablet:min-h-12 tablet:min-w-12 tablet:px-5"
      style={{ backgroundColor: isAddButton ? color : backgroundColor, borderColor }}
    >
      <AppText
        variant="control"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isAddButton && { color: ON_CHORD_COLOR }}
      >
        {voicing.name}
      </AppText>
      {isAddButton && <Icon name="plus-circle" size={16} color={ON_CHORD_COLOR} />}
    </Touchable>
  );
}
