import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SoundControl } from './SoundControl';
import { StrumFeelSheet } from './StrumFeelSheet';
import { useJamSound } from './useJamSound';
import { INSTRUMENT_LABELS, InstrumentSheet } from '../../components/sound/InstrumentSheet';
import { TempoSheet } from '../../components/sound/TempoSheet';
import { useSettings } from '../../hooks/useStores';

const SHORT_INSTRUMENT_LABELS = { ...INSTRUMENT_LABELS, electricPiano: 'E-piano' };

export function SoundControls(): ReactElement {
  const { strumFeel, tempo, instrument, isSustainEnabled } = useJamSound();
  const updateSettings = useSettings((state) => state.updateSettings);
  const [activeSheet, setActiveSheet] = useState<'strumFeel' | 'tempo' | 'instrument' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);

  return (
    <View className="flex-row gap-2 tablet:gap-3">
      <SoundControl
        name="Strum"
        value={strumFeel.name}
        onPress={() => setActiveSheet('strumFeel')}
      />
      <SoundControl name="Tempo" value={`${tempo} BPM`} onPress={() => setActiveSheet('tempo')} />
      <SoundControl
        name="Instrument"
        value={SHORT_INSTRUMENT_LABELS[instrument]}
        onPress={() => setActiveSheet('instrument')}
      />
      <SoundControl
        name="Hold"
        value={isSustainEnabled ? 'On' : 'Off'}
        isChecked={isSustainEnabled}
        onPress={() => updateSettings({ isSustainEnabled: !isSustainEnabled })}
      />
      {activeSheet === 'strumFeel' && <StrumFeelSheet onClose={closeSheet} />}
      {activeSheet === 'tempo' && (
        <TempoSheet
          tempo={tempo}
          onChange={(jamTempo) => updateSettings({ jamTempo })}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'instrument' && (
        <InstrumentSheet
          instrument={instrument}
          onSelect={(jamInstrument) => updateSettings({ jamInstrument })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
