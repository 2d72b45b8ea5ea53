import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EmptyPalette } from './jam/EmptyPalette';
import { JamHeader } from './jam/JamHeader';
import { PadGrid } from './jam/PadGrid';
import { PadPressHistory } from './jam/PadPressHistory';
import { PaletteSheet, type PaletteSheetRequest } from './jam/PaletteSheet';
import { SoundControls } from './jam/SoundControls';
import { useJamPlayback } from './jam/useJamPlayback';
import { Screen } from '../components/Screen';
import { usePads } from '../hooks/useStores';

/** From this window width the sound controls move into the header, which makes the pads taller. */
const WIDE_WINDOW_MIN_WIDTH_PT = 900;

export function JamScreen(): ReactElement {
  const hasPads = usePads((state) => state.pads.length > 0);
  const [sheetRequest, setSheetRequest] = useState<PaletteSheetRequest | null>(null);
  const isWindowWide = useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH_PT;
  useJamPlayback();

  return (
    <Screen>
      <JamHeader onOpenMenu={() => setSheetRequest({ kind: 'menu' })}>
        {isWindowWide && (
          <View className="mr-2 w-1/2">
            <SoundControls />
          </View>
        )}
      </JamHeader>
      <View className="flex-1 gap-3 px-4 pb-3 tablet:gap-4 tablet:pb-4">
        {!isWindowWide && <SoundControls />}
        {hasPads ? (
          <>
            <PadGrid onOpenSheet={setSheetRequest} />
            <PadPressHistory />
          </>
        ) : (
          <EmptyPalette onPress={() => setSheetRequest({ kind: 'templates' })} />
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
