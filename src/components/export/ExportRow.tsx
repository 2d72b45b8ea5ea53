import type { ReactElement } from 'react';

import { ShareRow } from './ShareRow';
import type { ExportFeature } from './useSongExport';
import { isFeatureLocked } from '../../entitlement/locks';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro } from '../../hooks/useStores';
import type { ShareAnchor } from '../../services/files/files';
import type { IconName } from '../Icon';

interface ExportRowProps {
  feature: ExportFeature;
  title: string;
  description: string;
  icon: IconName;
  isDisabled?: boolean;
  activeFeature: ExportFeature | null;
  onExport: (feature: ExportFeature, anchor?: ShareAnchor) => void;
}

export function ExportRow({
  feature,
  isDisabled = false,
  activeFeature,
  onExport,
  ...contentProps
}: ExportRowProps): ReactElement {
  const runWhenUnlocked = useProGate();
  const isLocked = isFeatureLocked(feature, useIsPro());

  function handlePress(anchor?: ShareAnchor): void {
    if (feature === 'chordSheetExport') onExport(feature, anchor);
    else runWhenUnlocked(feature, isLocked, () => onExport(feature, anchor));
  }

  return (
    <ShareRow
      {...contentProps}
      isLocked={isLocked}
      isBusy={activeFeature === feature}
      isDisabled={isDisabled || activeFeature !== null}
      onPress={handlePress}
    />
  );
}
