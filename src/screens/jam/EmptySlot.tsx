import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

interface EmptySlotProps {
  slot: number;
  /** Only the first free slot has a caption, so that a sparse grid stays uncluttered. */
  isFirstFreeSlot: boolean;
  onPress: () => void;
}

export function EmptySlot({ slot, isFirstFreeSlot, onPress }: EmptySlotProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={isFirstFreeSlot ? 'Add chord' : `Add chord to pad ${slot + 1}`}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-1 rounded-pad border border-dashed border-secondary/40 bg-surface"
    >
      <Icon name="plus" size={isFirstFreeSlot ? 26 : 18} tone="secondary" />
      {isFirstFreeSlot && (
        <AppText
          variant="caption"
          tone="secondary"
          maxFontSizeMultiplier={1.4}
          className="text-center font-bold"
        >
          Add chord
        </AppText>
      )}
    </Touchable>
  );
}
