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
      className={`flex-1 items-center justify-center gap-1 rounded-pad border border-dashed ${isFirstFreeSlot ? 'border-secondary/50' : 'border-border'}`}
    >
      {isFirstFreeSlot && (
        <>
          <Icon name="plus" size={26} tone="secondary" />
          <AppText variant="caption" tone="secondary" className="text-center font-bold">
            Add chord
          </AppText>
        </>
      )}
    </Touchable>
  );
}
