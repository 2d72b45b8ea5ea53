import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useMidiOutputs } from '../../hooks/useStores';

export function MidiStatusButton(): ReactElement {
  const navigation = useNavigation();
  const isConnected = useMidiOutputs((state) => state.activeOutputs.length > 0);

  return (
    <Touchable
      accessibilityLabel={isConnected ? 'MIDI, connected' : 'MIDI, not connected'}
      accessibilityHint="Opens MIDI Connections"
      onPress={() => navigation.navigate('MidiConnections')}
      className="min-h-11 flex-row items-center gap-1 rounded-full border border-border bg-control px-3 tablet:min-h-[52px] tablet:gap-2 tablet:px-5"
    >
      <Icon
        name={isConnected ? 'check-circle' : 'circle'}
        size={isConnected ? 14 : 10}
        tone={isConnected ? 'success' : 'secondary'}
      />
      <AppText
        variant="control"
        tone={isConnected ? 'primary' : 'secondary'}
        maxFontSizeMultiplier={1.3}
      >
        MIDI
      </AppText>
    </Touchable>
  );
}
