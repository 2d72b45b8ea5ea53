import { type RouteProp, useRoute } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { CustomVoicingMenu } from './CustomVoicingMenu';
import { CustomVoicingsHeader } from './CustomVoicingsHeader';
import { AddVoicingSheet } from '../../components/addVoicing/AddVoicingSheet';
import { Button } from '../../components/Button';
import { TabHeader } from '../../components/TabHeader';
import { VoicingList } from '../../components/voicing/VoicingList';
import { EMPTY_FILTER, type VoicingListFilter } from '../../components/voicing/voicingListFilter';
import { playVoicing } from '../../components/voicing/voicingPreview';
import { useSettings, useStores, useVoicings } from '../../hooks/useStores';
import type { TabParamList } from '../../types/routes';
import type { Voicing } from '../../types/voicing';
import { formatCount } from '../../utils/text';

interface VoicingCatalogProps {
  selectedVoicingId?: string;
  /** Without `voicing`, opens the builder. */
  onOpenEditor: (voicing?: Voicing) => void;
}

/** Each navigation that passes parameters replaces the filter. */
function useRouteFilter(): [VoicingListFilter, (filter: VoicingListFilter) => void] {
  const { params } = useRoute<RouteProp<TabParamList, 'ChordFactory'>>();
  const routeFilter = { ...EMPTY_FILTER, ...params };
  const [filter, setFilter] = useState(routeFilter);
  const [appliedParams, setAppliedParams] = useState(params);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setFilter(routeFilter);
  }
  return [filter, setFilter];
}

export function VoicingCatalog({
  selectedVoicingId,
  onOpenEditor,
}: VoicingCatalogProps): ReactElement {
  const { previews } = useStores().playback;
  const voicingCount = useVoicings((state) => state.voicings.length);
  const instrument = useSettings((state) => state.jamInstrument);
  const [filter, setFilter] = useRouteFilter();
  const [sheetVoicing, setSheetVoicing] = useState<Voicing | null>(null);

  const openVoicing = useCallback(
    (voicing: Voicing) => {
      playVoicing(previews, voicing, instrument);
      onOpenEditor(voicing);
    },
    [previews, instrument, onOpenEditor],
  );
  const closeSheet = (): void => setSheetVoicing(null);
  const openBuilder = (): void => onOpenEditor();

  return (
    <>
      <TabHeader overline={formatCount(voicingCount, 'voicing')} title="Chord Factory">
        <Button label="Build" icon="plus" onPress={openBuilder} />
      </TabHeader>
      <VoicingList
        filter={filter}
        onChangeFilter={setFilter}
        instrument={instrument}
        selectedVoicingId={selectedVoicingId}
        header={filter.isCustomOnly ? <CustomVoicingsHeader /> : null}
        onSelect={openVoicing}
        onAdd={setSheetVoicing}
        onOpenMenu={setSheetVoicing}
        onBuild={openBuilder}
      />
      {sheetVoicing?.isFactory && <AddVoicingSheet voicing={sheetVoicing} onClose={closeSheet} />}
      {sheetVoicing && !sheetVoicing.isFactory && (
        <CustomVoicingMenu voicing={sheetVoicing} onEdit={openVoicing} onClose={closeSheet} />
      )}
    </>
  );
}
