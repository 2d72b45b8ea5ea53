import { type ReactElement, useState } from 'react';

import { ImportModeCard } from './ImportModeCard';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { ImportedSong, ImportMode } from '../../../formats/importedFile';
import type { ImportModeChoice } from '../../../formats/parseImportFile';

const IMPORT_MODES: readonly ImportMode[] = ['detectChords', 'groupOnsets'];

interface ImportModeSheetProps {
  fileName: string;
  candidates: ImportModeChoice['candidates'];
  isBusy: boolean;
  onImport: (song: ImportedSong) => void;
  onClose: () => void;
}

export function ImportModeSheet({
  fileName,
  candidates,
  isBusy,
  onImport,
  onClose,
}: ImportModeSheetProps): ReactElement {
  const [selectedMode, setSelectedMode] = useState<ImportMode>(
    candidates.detectChords.song ? 'detectChords' : 'groupOnsets',
  );
  const selectedSong = candidates[selectedMode].song;

  const importButton = selectedSong && (
    <Button
      label="Import song"
      variant="primary"
      isBusy={isBusy}
      onPress={() => onImport(selectedSong)}
    />
  );

  return (
    <Sheet title="Choose how to import" subtitle={fileName} footer={importButton} onClose={onClose}>
      {IMPORT_MODES.map((mode) => (
        <ImportModeCard
          key={mode}
          mode={mode}
          candidate={candidates[mode]}
          isSelected={mode === selectedMode}
          onSelect={() => setSelectedMode(mode)}
        />
      ))}
    </Sheet>
  );
}
