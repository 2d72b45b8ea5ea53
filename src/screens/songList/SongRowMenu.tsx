import { type ReactElement, useState } from 'react';

import { DeleteSongDialog } from './DeleteSongDialog';
import { describeSongSummary } from './describeSongSummary';
import { ActionRow } from '../../components/ActionRow';
import { ExportSheet } from '../../components/export/ExportSheet';
import { RenameDialog } from '../../components/RenameDialog';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenSong } from '../../hooks/useOpenSong';
import { useStores } from '../../hooks/useStores';
import { showToast } from '../../services/toast';
import { MAX_SONG_NAME_LENGTH } from '../../types/limits';
import type { Song, SongSummary } from '../../types/song';

interface SongRowMenuProps {
  summary: SongSummary;
  onClose: () => void;
}

type ActiveOverlay = { kind: 'menu' | 'rename' | 'delete' } | { kind: 'export'; song: Song };

/** A song's menu, which is replaced by the dialog or sheet of the chosen action. */
export function SongRowMenu({ summary, onClose }: SongRowMenuProps): ReactElement {
  const { songListStore } = useStores();
  const openSong = useOpenSong();
  const { runAction } = useAsyncAction();
  const [overlay, setOverlay] = useState<ActiveOverlay>({ kind: 'menu' });

  function duplicateSong(): void {
    void runAction("Couldn't duplicate the song", async () => {
      const copy = await songListStore.getState().duplicateSong(summary.id);
      showToast({
        kind: 'success',
        title: `Added ${copy.name}`,
        action: { label: 'Open', onPress: () => openSong(copy.id) },
      });
      onClose();
    });
  }

  function openExportSheet(): void {
    void runAction("Couldn't open the song", async () => {
      setOverlay({ kind: 'export', song: await songListStore.getState().loadSong(summary.id) });
    });
  }

  switch (overlay.kind) {
    case 'rename':
      return (
        <RenameDialog
          title="Rename song"
          initialName={summary.name}
          maxLength={MAX_SONG_NAME_LENGTH}
          onRename={(name) => songListStore.getState().renameSong(summary.id, name)}
          onClose={onClose}
        />
      );
    case 'delete':
      return <DeleteSongDialog summary={summary} onClose={onClose} />;
    case 'export':
      return <ExportSheet song={overlay.song} onClose={onClose} />;
    case 'menu':
      return (
        <Sheet title={summary.name} subtitle={describeSongSummary(summary)} onClose={onClose}>
          <RowGroup>
            <ActionRow
              title="Rename"
              icon="pencil-outline"
              onPress={() => setOverlay({ kind: 'rename' })}
            />
            <ActionRow title="Duplicate" icon="content-copy" onPress={duplicateSong} />
            <ActionRow title="Export" icon="export-variant" onPress={openExportSheet} />
          </RowGroup>
          <RowGroup>
            <ActionRow
              title="Delete"
              icon="trash-can-outline"
              isDestructive
              onPress={() => setOverlay({ kind: 'delete' })}
            />
          </RowGroup>
        </Sheet>
      );
  }
}
