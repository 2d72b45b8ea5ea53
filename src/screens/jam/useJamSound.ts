import { getPlayableStrumFeelId } from '../../entitlement/unlockedSettings';
import { useIsPro, useSettings } from '../../hooks/useStores';
import type { PadConfiguration } from '../../playback/pads/padConfiguration';
import { getStrumFeel } from '../../seed/factoryPresets';

/** The settings that the pads play with. A stored strum feel that is locked plays as Up. */
export function useJamSound(): Omit<PadConfiguration, 'pads'> {
  const isPro = useIsPro();
  const strumFeelId = useSettings((state) => getPlayableStrumFeelId(state.jamStrumFeelId, isPro));

  return {
    strumFeel: getStrumFeel(strumFeelId),
    instrument: useSettings((state) => state.jamInstrument),
    tempo: useSettings((state) => state.jamTempo),
    isSustainEnabled: useSettings((state) => state.isSustainEnabled),
  };
}
