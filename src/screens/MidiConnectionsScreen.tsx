import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';

export function MidiConnectionsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader overline="Chordlark" title="MidiConnections" />
    </Screen>
  );
}
