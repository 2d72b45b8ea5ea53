import { type ReactElement, useState } from 'react';

import { BackupSummarySheet } from './BackupSummarySheet';
import { ActionRow } from '../../components/ActionRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { assertBackupSize, getBackupFileName } from '../../formats/backup/backupFormat';
import type { RestoreSummary } from '../../formats/backup/planRestore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { reportImportError } from '../../services/files/reportImportError';

export function BackupSection(): ReactElement {
  const { files } = useServices();
  const { backupActions } = useStores();
  const { runAction: runBackup, isPending: isBackingUp } = useAsyncAction();
  const { runAction: runRestore, isPending: isRestoring } = useAsyncAction();
  const [summary, setSummary] = useState<RestoreSummary | null>(null);

  async function shareBackup(): Promise<void> {
    const bytes = await backupActions.createBackup();
    await files.shareFile({
      name: getBackupFileName(new Date()),
      mimeType: 'application/json',
      writeContent: (writeChunk) => writeChunk(bytes),
    });
  }

  async function restorePickedFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    assertBackupSize(file.byteCount);
    setSummary(await backupActions.restoreBackup(await file.readBytes()));
  }

  return (
    <>
      <SectionLabel label="Backup" />
      <RowGroup>
        <ActionRow
          title="Back up"
          description="Save your songs, chords and pads in one file, to keep or move to another device."
          icon="archive-arrow-up-outline"
          trailingIcon="export-variant"
          isBusy={isBackingUp}
          isDisabled={isRestoring}
          onPress={() =>
            runBackup("Couldn't back up", () => shareBackup().catch(reportImportError))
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
    </>
  );
}
