import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import type { RestoreSummary } from '../../formats/backup/planRestore';

type RestoreCounts = Partial<RestoreSummary['songs'] & RestoreSummary['pads']>;

interface BackupSummarySheetProps {
  summary: RestoreSummary;
  onClose: () => void;
}

function describeCounts({
  addedCount = 0,
  copiedCount = 0,
  skippedCount = 0,
  overflowCount = 0,
}: RestoreCounts): string {
  const outcomes = [
    { count: addedCount, label: 'added' },
    { count: copiedCount, label: 'added with “(restored)” in the name' },
    { count: skippedCount, label: 'already here' },
    { count: overflowCount, label: 'left out because Jam is full' },
  ].filter(({ count }) => count > 0);
  if (outcomes.length === 0) return 'None in this backup';
  return outcomes
    .map(({ count, label }) => `${count.toLocaleString('en-US')} ${label}`)
    .join(' · ');
}

export function BackupSummarySheet({ summary, onClose }: BackupSummarySheetProps): ReactElement {
  const { songs, voicings, pads } = summary;

  return (
    <Sheet
      title="Backup restored"
      subtitle="Nothing on this device was replaced"
      footer={<Button label="Done" variant="primary" onPress={onClose} />}
      onClose={onClose}
    >
      <RowGroup>
        <RowContent icon="playlist-music" title="Songs" description={describeCounts(songs)} />
        <RowContent icon="piano" title="My Chords" description={describeCounts(voicings)} />
        <RowContent icon="view-grid" title="Jam pads" description={describeCounts(pads)} />
      </RowGroup>
      {songs.copiedCount + voicings.copiedCount > 0 && (
        <Notice message="Where the backup differs from this device, you now have both versions." />
      )}
    </Sheet>
  );
}
