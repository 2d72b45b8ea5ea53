import type { ReactElement } from 'react';

import { useJamSound } from './useJamSound';
import { Sheet } from '../../components/Sheet';
import { SOUND_PREVIEW_NOTES } from '../../components/sound/InstrumentSheet';
import { StrumFeelGrid } from '../../components/sound/StrumFeelGrid';
import { useSettings, useStores } from '../../hooks/useStores';
import type { StrumFeel } from '../../types/presets';

export function StrumFeelSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { previews } = useStores().playback;
  const { strumFeel: selectedStrumFeel, instrument } = useJamSound();
  const updateSettings = useSettings((state) => state.updateSettings);

  function selectStrumFeel(strumFeel: StrumFeel): void {
    previews.playChord(strumFeel.id, { notes: SOUND_PREVIEW_NOTES, strumFeel, instrument });
    updateSettings({ jamStrumFeelId: strumFeel.id });
  }

  return (
    <Sheet title="Strum feel" subtitle="Tap one to hear it" onClose={onClose}>
      <StrumFeelGrid selectedStrumFeelId={selectedStrumFeel.id} onSelect={selectStrumFeel} />
    </Sheet>
  );
}
