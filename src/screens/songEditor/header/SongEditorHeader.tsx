import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SongMenu } from './SongMenu';
import { SongTitle } from './SongTitle';
import { ExportSheet } from '../../../components/export/ExportSheet';
import { IconButton } from '../../../components/IconButton';
import { StackHeader } from '../../../components/StackHeader';
import { useSongEditor } from '../../../hooks/useStores';
import type { Song } from '../../../types/song';

export function SongEditorHeader({ song }: { song: Song }): ReactElement {
  const canUndo = useSongEditor((state) => state.canUndo);
  const canRedo = useSongEditor((state) => state.canRedo);
  const undoEdit = useSongEditor((state) => state.undoEdit);
  const redoEdit = useSongEditor((state) => state.redoEdit);
  const [activeSheet, setActiveSheet] = useState<'menu' | 'export' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);

  return (
    <>
      <StackHeader title={<SongTitle song={song} onPress={() => setActiveSheet('menu')} />}>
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
            onPress={() => setActiveSheet('export')}
          />
        </View>
      </StackHeader>
      {activeSheet === 'menu' && <SongMenu song={song} onClose={closeSheet} />}
      {activeSheet === 'export' && <ExportSheet song={song} onClose={closeSheet} />}
    </>
  );
}
