import type { ReactElement } from 'react';

import type { FileImport } from './useFileImport';
import { Button } from '../../../components/Button';
import { isFeatureLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useIsPro } from '../../../hooks/useStores';

export function ImportButton({ fileImport }: { fileImport: FileImport }): ReactElement {
  const runWhenUnlocked = useProGate();
  const isLocked = isFeatureLocked('fileImport', useIsPro());

  return (
    <Button
      label="Import"
      icon="tray-arrow-down"
      isLocked={isLocked}
      isBusy={fileImport.isPending}
      onPress={() => runWhenUnlocked('fileImport', isLocked, fileImport.startImport)}
    />
  );
}
