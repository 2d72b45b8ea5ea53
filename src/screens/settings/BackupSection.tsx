import { type ReactElement, useState } from 'react';

import { BackupSummarySheet } from './BackupSummarySheet';
import { ActionRow } from '../../components/ActionRow';
import { ShareRow } from '../../components/export/ShareRow';
import { LabeledSection } from '../../components/LabeledSection';
import { RowGroup } from '../../components/RowGroup';
import { assertBackupSize, getBackupFileName } from '../../formats/backup/backupFormat';
import type { RestoreSummary } from '../../formats/backup/planRestore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { ShareAnchor, SharedFile } from '../../services/files/files';
import { reportImportError } from '../../services/files/reportImportError';

export function BackupSection(): ReactElement {
  const { files } = useServices();
  const { backupActions } = useStores();
  const { runAction: runBackup, isPending: isBackingUp } = useAsyncAction();
  const { runAction: runRestore, isPending: isRestoring } = useAsyncAction();
  const [summary, setSummary] = useState<RestoreSummary | null>(null);

  async function shareBackup(anchor?: ShareAnchor): Promise<void> {
    const file: SharedFile = {
      name: getBackupFileName(new Date()),
      mimeType: 'application/json',
      writeContent: async (writeChunk) => writeChunk(await backupActions.createBackup()),
    };
    await files.shareFile(file, anchor);
  }

  async function restorePickedFile(): Promise<void> {
    const file = await files.pickFile(assertBackupSize);
    if (file) setSummary(await backupActions.restoreBackup(file.bytes));
  }

  return (
    <LabeledSection label="Backup">
      <RowGroup>
        <ShareRow
          title="Back up"
          description="Save your songs, chords and pads in one file, to keep or move to another device."
          icon="archive-arrow-up-outline"
          isBusy={isBackingUp}
          isDisabled={isRestoring}
          onPress={(anchor) =>
            runBackup("Couldn't back up", () => shareBackup(anchor).catch(reportImportError))
          }
        />
        <ActionRow
          title="Restore from backup"
          description="Adds what's in a backup. Nothing on this device is replaced."
          icon="backup-restore"
          trailingIcon="chevron-right"
          isBusy={isRestoring}
          isDisabled={isBackingUp}
          onPress={() =>
            runRestore("Couldn't restore", () => restorePickedFile().catch(reportImportError))
          }
        />
      </RowGroup>
      {summary && <BackupSummarySheet summary={summary} onClose={() => setSummary(null)} />}
    </LabeledSection>
  );
}
