import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isVoicingLocked } from '../../entitlement/locks';
import type { PalettePad } from '../../hooks/usePalette';
import { useIsPro } from '../../hooks/useStores';
import { PadFace } from '../pad/PadFace';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

interface ReplacePadSheetProps {
  /** One pad for each slot of the grid, ascending by slot. */
  pads: readonly PalettePad[];
  voicingName: string;
  onSelect: (pad: PalettePad) => void;
  onClose: () => void;
}

export function ReplacePadSheet({
  pads,
  voicingName,
  onSelect,
  onClose,
}: ReplacePadSheetProps): ReactElement {
  const isPro = useIsPro();

  return (
    <Sheet
      title="Replace a pad"
      subtitle={`Tap the pad to swap for ${voicingName}`}
      onClose={onClose}
    >
      <View className="-m-1 flex-row flex-wrap">
        {pads.map((pad) => (
          <Touchable
            key={pad.id}
            accessibilityLabel={`Replace pad ${pad.slot + 1}, ${pad.voicing.name}`}
            onPress={() => onSelect(pad)}
            className="h-28 w-1/4 p-1 tablet:h-36"
          >
            <PadFace
              voicing={pad.voicing}
              color={pad.color}
              isLocked={isVoicingLocked(pad.voicing, isPro)}
            />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
