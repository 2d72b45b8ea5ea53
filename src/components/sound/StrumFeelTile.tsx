import type { ReactElement } from 'react';

import { OptionTile, type OptionTileProps } from './OptionTile';
import { StrumFeelDrawing } from './StrumFeelDrawing';
import { isStrumFeelLocked } from '../../entitlement/locks';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro } from '../../hooks/useStores';
import type { StrumFeel } from '../../types/presets';

type TileProps = Pick<OptionTileProps, 'isSelected' | 'isDisabled' | 'onLayout' | 'className'>;

interface StrumFeelTileProps extends TileProps {
  strumFeel: StrumFeel;
  drawingScale?: number;
  /** For a locked `strumFeel`, called only after a purchase. */
  onSelect: () => void;
}

export function StrumFeelTile({
  strumFeel,
  drawingScale = 1,
  onSelect,
  ...tileProps
}: StrumFeelTileProps): ReactElement {
  const runWhenUnlocked = useProGate();
  const isLocked = isStrumFeelLocked(strumFeel.id, useIsPro());

  return (
    <OptionTile
      {...tileProps}
      label={strumFeel.name}
      isLocked={isLocked}
      renderDrawing={({ color, width }) => (
        <StrumFeelDrawing strumFeel={strumFeel} color={color} width={width * drawingScale} />
      )}
      onPress={() => runWhenUnlocked('strumFeel', isLocked, onSelect)}
    />
  );
}
