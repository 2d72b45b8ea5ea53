import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { isVoicingLocked } from '../../entitlement/locks';
import { useIsPro, useVoicings } from '../../hooks/useStores';
import type { JamPad } from '../../types/jam';
import { PadFace } from '../jam/PadFace';

interface ReplacePadSheetProps {
  /** One pad for each slot of the grid, ascending by slot. */
  pads: readonly JamPad[];
  voicingName: string;
  onSelect: (pad: JamPad) => void;
  onClose: () => void;
}

export function ReplacePadSheet({
  pads,
  voicingName,
  onSelect,
  onClose,
}: ReplacePadSheetProps): ReactElement {
  const voicingsById = useVoicings((state) => state.voicingsById);
  const isPro = useIsPro();

  function renderPad(pad: JamPad): ReactElement {
    const voicing = voicingsById.get(pad.voicingId);
    if (!voicing) throw new RangeError(`Unknown voicingId "${pad.voicingId}"`);

    return (
      <Touchable
        key={pad.id}
        accessibilityLabel={`Replace pad ${pad.slot + 1}, ${voicing.name}`}
        onPress={() => onSelect(pad)}
        className="h-28 w-1/4 p-1 tablet:h-36"
      >
        <PadFace voicing={voicing} color={pad.color} isLocked={isVoicingLocked(voicing, isPro)} />
      </Touchable>
    );
  }

  return (
    <Sheet
      title="Replace a pad"
      subtitle={`Tap the pad to swap for ${voicingName}`}
      onClose={onClose}
    >
      <View className="-m-1 flex-row flex-wrap">{pads.map(renderPad)}</View>
    </Sheet>
  );
}
