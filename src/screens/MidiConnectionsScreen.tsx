import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { BluetoothPairingRows } from './midiConnections/BluetoothPairingRows';
import { ConnectionGuide } from './midiConnections/ConnectionGuide';
import { MidiStatusCard } from './midiConnections/MidiStatusCard';
import { OutputSection } from './midiConnections/OutputSection';
import { RoutingSection } from './midiConnections/RoutingSection';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useMidiOutputs } from '../hooks/useStores';

export function MidiConnectionsScreen(): ReactElement {
  const navigation = useNavigation();
  const isSupported = useMidiOutputs((state) => state.isSupported);

  return (
    <Screen>
      <StackHeader title="MIDI Connections" />
      {isSupported ? (
        <ScrollView contentContainerClassName="gap-6 px-4 pb-6 pt-2">
          <MidiStatusCard />
          <View className="gap-6 tablet:flex-row">
            <View className="gap-6 tablet:flex-1">
              <OutputSection kind="usb" />
              <OutputSection kind="bluetooth">
                <BluetoothPairingRows />
              </OutputSection>
              <OutputSection kind="virtual">
                <AppText variant="caption" tone="secondary" className="px-1">
                  To play another app on this device, switch on Chordlark and choose it as the MIDI
                  input there. If that app is also listed here, use only one of the two.
                </AppText>
              </OutputSection>
            </View>
            <View className="gap-6 tablet:flex-1">
              <RoutingSection />
              <ConnectionGuide />
            </View>
          </View>
        </ScrollView>
      ) : (
        <EmptyState
          icon="midi-port"
          title="This device can't send MIDI"
          message="Its system has no MIDI support. You can still play chords, write songs and export them as files."
        >
          <Button label="Go back" variant="primary" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
