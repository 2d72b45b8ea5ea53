import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SongMenu } from './SongMenu';
import { SongTitle } from './SongTitle';
import { ExportSheet } from '../../../components/export/ExportSheet';
import { IconButton } from '../../../components/IconButton';
import { StackHeader } from '../../../components/StackHeader';
import { useSongEditor } from '../../../hooks/useStores';
import type { Song } from '../../../types/song';

export function EditorHeader({ song }: { song: Song }): ReactElement {
  const canUndo = useSongEditor((state) => state.canUndo);
  const canRedo = useSongEditor((state) => state.canRedo);
  const undoEdit = useSongEditor((state) => state.undoEdit);
  const redoEdit = useSongEditor((state) => state.redoEdit);
  const [openSheet, setOpenSheet] = useState<'menu' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <StackHeader title={<SongTitle song={song} onPress={() => setOpenSheet('menu')} />}>
        <View className="-ml-2 flex-row tablet:gap-2">
          <IconButton
            icon="undo"
            variant="plain"
            accessibilityLabel="Undo"
            isDisabled={!canUndo}
            onPress={undoEdit}
          />
          <IconButton
            icon="redo"
            variant="plain"
            accessibilityLabel="Redo"
            isDisabled={!canRedo}
            onPress={redoEdit}
          />
          <IconButton
            icon="export-variant"
            accessibilityLabel="Export"
            onPress={() => setOpenSheet('export')}
          />
        </View>
      </StackHeader>
      {openSheet === 'menu' && <SongMenu song={song} onClose={closeSheet} />}
      {openSheet === 'export' && <ExportSheet song={song} onClose={closeSheet} />}
    </>
  );
}
