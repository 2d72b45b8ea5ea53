import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { VoicingUsageList } from '../../components/voicing/VoicingUsageList';
import { useOpenJam } from '../../hooks/useOpenJam';
import { useOpenSong } from '../../hooks/useOpenSong';
import type { VoicingUsage } from '../../store/data/voicingUsage';

interface VoicingInUseSheetProps {
  voicingName: string;
  usage: VoicingUsage;
  onClose: () => void;
}

export function VoicingInUseSheet({
  voicingName,
  usage,
  onClose,
}: VoicingInUseSheetProps): ReactElement {
  const openSong = useOpenSong();
  const openJam = useOpenJam();

  function handleOpenSong(songId: string): void {
    onClose();
    openSong(songId);
  }

  function handleOpenJam(): void {
    onClose();
    openJam();
  }

  return (
    <Sheet title="This chord is in use" onClose={onClose}>
      <AppText tone="secondary">To delete “{voicingName}”, first remove it from:</AppText>
      <VoicingUsageList usage={usage} onOpenSong={handleOpenSong} onOpenJam={handleOpenJam} />
    </Sheet>
  );
}
