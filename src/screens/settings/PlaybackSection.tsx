import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { LabeledSection } from '../../components/LabeledSection';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useStores';

export function PlaybackSection(): ReactElement {
  const navigation = useNavigation();
  const { device } = useServices();
  const isHapticsEnabled = useSettings((state) => state.isHapticsEnabled);
  const updateSettings = useSettings((state) => state.updateSettings);

  function handleHapticsChange(isEnabled: boolean): void {
    updateSettings({ isHapticsEnabled: isEnabled });
    if (isEnabled) device.playHapticImpact();
  }

  return (
    <LabeledSection label="Playing">
      <RowGroup>
        <ActionRow
          icon="midi-port"
          title="MIDI Connections"
          description="Play a computer, a synth or another app"
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('MidiConnections')}
        />
        <SwitchRow
          icon="vibrate"
          title="Haptics"
          description="Feel a tap when you press a pad"
          value={isHapticsEnabled}
          onChange={handleHapticsChange}
        />
      </RowGroup>
      <Notice
        icon="headphones"
        message="Sound arriving late? Bluetooth headphones and speakers add a delay. Use the built-in speaker or wired headphones to play in time."
      />
    </LabeledSection>
  );
}
