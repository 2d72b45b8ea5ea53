import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyPalette } from './jam/EmptyPalette';
import { JamHeader } from './jam/JamHeader';
import { PadGrid } from './jam/PadGrid';
import { PadPressHistory } from './jam/PadPressHistory';
import { PaletteSheet, type PaletteSheetRequest } from './jam/PaletteSheet';
import { SoundControls } from './jam/SoundControls';
import { useJamPlayback } from './jam/useJamPlayback';
import { Screen } from '../components/Screen';
import { usePads } from '../hooks/useStores';

export function JamScreen(): ReactElement {
  const hasPads = usePads((state) => state.pads.length > 0);
  const [sheetRequest, setSheetRequest] = useState<PaletteSheetRequest | null>(null);
  useJamPlayback();

  return (
    <Screen>
      <JamHeader onOpenMenu={() => setSheetRequest({ type: 'menu' })} />
      <View className="flex-1 gap-3 px-4 pb-3 tablet:gap-4 tablet:pb-4">
        <SoundControls />
        {hasPads ? (
          <>
            <PadGrid onOpenSheet={setSheetRequest} />
            <PadPressHistory />
          </>
        ) : (
          <EmptyPalette onPress={() => setSheetRequest({ type: 'templates' })} />
        )}
      </View>
      {sheetRequest && (
        <PaletteSheet
          request={sheetRequest}
          onOpenSheet={setSheetRequest}
          onClose={() => setSheetRequest(null)}
        />
      )}
    </Screen>
  );
}
