import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LabeledSection } from '../../components/LabeledSection';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { useMidiOutputs, useSettings } from '../../hooks/useStores';
import { MIDI_OFFSET_MS_RANGE } from '../../types/limits';

const OFFSET_STEP_MS = 10;
const LOCAL_SOUND_TITLE = 'Sound on this device';

function formatOffset(offsetMs: number): string {
  if (offsetMs === 0) return '0 ms';
  return `${Math.abs(offsetMs)} ms ${offsetMs > 0 ? 'later' : 'earlier'}`;
}

export function RoutingSection(): ReactElement {
  const hasActiveOutput = useMidiOutputs((state) => state.activeOutputs.length > 0);
  const isLocalSoundEnabled = useSettings((state) => state.isLocalSoundEnabled);
  const midiOffsetMs = useSettings((state) => state.midiOffsetMs);
  const updateSettings = useSettings((state) => state.updateSettings);

  return (
    <LabeledSection label="Sound and timing">
      <RowGroup>
        {hasActiveOutput ? (
          <SwitchRow
            icon={isLocalSoundEnabled ? 'volume-high' : 'volume-off'}
            title={LOCAL_SOUND_TITLE}
            description="Switch it off to hear only your outputs"
            value={isLocalSoundEnabled}
            onChange={(isEnabled) => updateSettings({ isLocalSoundEnabled: isEnabled })}
          />
        ) : (
          <RowContent
            icon="volume-high"
            title={LOCAL_SOUND_TITLE}
            description="On. You can switch it off while an output is on."
          />
        )}
        <View className="bg-surface">
          <RowContent
            icon="timer-outline"
            title="Timing offset"
            description="Lines songs and clock up with this device's sound. Pads always go out at once."
          />
          <View className="px-3.5 pb-3.5 tablet:px-5">
            <Stepper
              valueName="timing offset"
              value={midiOffsetMs}
              range={MIDI_OFFSET_MS_RANGE}
              step={OFFSET_STEP_MS}
              onChange={(offsetMs) => updateSettings({ midiOffsetMs: offsetMs })}
            >
              <AppText variant="item" aria-live="polite" className="text-center">
                {formatOffset(midiOffsetMs)}
              </AppText>
            </Stepper>
          </View>
        </View>
      </RowGroup>
    </LabeledSection>
  );
}
