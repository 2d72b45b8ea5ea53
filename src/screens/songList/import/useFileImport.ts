import { useState } from 'react';

import { type ImportResult, storeImportedFile } from './storeImportedFile';
import type { ImportedFile } from '../../../formats/importedFile';
import {
  analyzeImportFile,
  assertImportFileSize,
  type ImportModeChoice,
} from '../../../formats/parseImportFile';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import type { PickedFile } from '../../../services/files/files';
import { reportImportError } from '../../../services/files/reportImportError';

const FAILURE_TITLE = "Couldn't import this file";

type ImportStep =
  | { kind: 'idle' }
  | { kind: 'analysis'; fileName: string; progress: number }
  | (ImportModeChoice & { fileName: string })
  | { kind: 'summary'; result: ImportResult };

export interface FileImport {
  step: ImportStep;
  isPending: boolean;
  /** Opens the file picker. */
  startImport: () => void;
  /** Completes the `modeChoice` step, which stays open when storing fails. */
  confirmImport: (importedFile: ImportedFile) => void;
  closeImport: () => void;
}

export function useFileImport(): FileImport {
  const { audio, files } = useServices();
  const stores = useStores();
  const { runAction, isPending } = useAsyncAction();
  const [step, setStep] = useState<ImportStep>({ kind: 'idle' });

  function closeImport(): void {
    setStep({ kind: 'idle' });
  }

  function analyzeFile({ name, bytes }: PickedFile): Promise<ImportedFile | ImportModeChoice> {
    return analyzeImportFile(bytes, name, (progress) => {
      setStep({ kind: 'analysis', fileName: name, progress });
      return audio.clock.yieldToUi();
    }).finally(closeImport);
  }

  async function storeFile(importedFile: ImportedFile): Promise<void> {
    setStep({ kind: 'summary', result: await storeImportedFile(importedFile, stores) });
  }

  async function importPickedFile(): Promise<void> {
    const file = await files.pickFile(assertImportFileSize);
    if (!file) return;
    const analysis = await analyzeFile(file);
    if (analysis.kind === 'modeChoice') setStep({ ...analysis, fileName: file.name });
    else await storeFile(analysis);
  }

  return {
    step,
    isPending,
    startImport: () =>
      void runAction(FAILURE_TITLE, () => importPickedFile().catch(reportImportError)),
    confirmImport: (importedFile) => void runAction(FAILURE_TITLE, () => storeFile(importedFile)),
    closeImport,
  };
}
