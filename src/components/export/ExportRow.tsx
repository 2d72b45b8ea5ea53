import type { ReactElement } from 'react';

import type { ExportFeature } from './useSongExport';
import { isFeatureLocked } from '../../entitlement/locks';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro } from '../../hooks/useStores';
import { ActionRow } from '../ActionRow';
import type { IconName } from '../Icon';

interface ExportRowProps {
  feature: ExportFeature;
  title: string;
  description: string;
  icon: IconName;
  isDisabled?: boolean;
  activeFeature: ExportFeature | null;
  onExport: (feature: ExportFeature) => void;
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

  function handlePress(): void {
    if (feature === 'chordSheetExport') onExport(feature);
    else runWhenUnlocked(feature, isLocked, () => onExport(feature));
  }

  return (
    <ActionRow
      {...contentProps}
      trailingIcon="export-variant"
      isLocked={isLocked}
      isBusy={activeFeature === feature}
      isDisabled={isDisabled || activeFeature !== null}
      onPress={handlePress}
    />
  );
}
