import type { ReactElement } from 'react';

import { getPadAccessibilityProps } from './padAccessibility';
import { PadFace } from './PadFace';
import { usePadPreview } from './usePadPreview';
import type { PalettePad } from './usePalette';
import { getControlLabel } from '../../components/controlStyles';
import { Touchable } from '../../components/Touchable';
import { useProGate } from '../../hooks/useProGate';

export function LockedPad({ pad, onEdit }: { pad: PalettePad; onEdit: () => void }): ReactElement {
  const runWhenUnlocked = useProGate();
  const playPreview = usePadPreview();

  function openPaywall(): void {
    runWhenUnlocked('voicing', true, () => playPreview(pad.voicing));
  }

  return (
    <Touchable
      {...getPadAccessibilityProps(openPaywall, onEdit)}
      accessibilityLabel={getControlLabel(`${pad.voicing.name} pad`, true)}
      onPress={openPaywall}
      onLongPress={onEdit}
      className="flex-1"
    >
      <PadFace voicing={pad.voicing} color={pad.color} isLocked />
    </Touchable>
  );
}
