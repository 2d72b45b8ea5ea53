import type { ReactElement } from 'react';

import { EXPORT_FORMATS, type ExportFeature } from './exportFormats';
import { ShareRow } from './ShareRow';
import { isFeatureLocked } from '../../entitlement/locks';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro } from '../../hooks/useStores';
import type { ShareAnchor } from '../../services/files/files';

interface ExportRowProps {
  feature: ExportFeature;
  description: string;
  isDisabled?: boolean;
  activeFeature: ExportFeature | null;
  onExport: (feature: ExportFeature, anchor?: ShareAnchor) => void;
}

export function ExportRow({
  feature,
  description,
  isDisabled = false,
  activeFeature,
  onExport,
}: ExportRowProps): ReactElement {
  const runWhenUnlocked = useProGate();
  const isLocked = isFeatureLocked(feature, useIsPro());

  function handlePress(anchor?: ShareAnchor): void {
    if (feature === 'chordSheetExport') onExport(feature, anchor);
    else runWhenUnlocked(feature, isLocked, () => onExport(feature, anchor));
  }

  return (
    <ShareRow
      {...EXPORT_FORMATS[feature]}
      description={description}
      isLocked={isLocked}
      isBusy={activeFeature === feature}
      isDisabled={isDisabled || activeFeature !== null}
      onPress={handlePress}
    />
  );
}
