import type { ReactElement } from 'react';

import { getPadAccessibilityProps } from './padAccessibility';
import { usePadPreview } from './usePadPreview';
import { getControlLabel } from '../../components/controlStyles';
import { PadFace } from '../../components/pad/PadFace';
import { Touchable } from '../../components/Touchable';
import type { PalettePad } from '../../hooks/usePalette';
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
