import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';

export function SongListScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader overline="Chordlark" title="SongList" />
    </Screen>
  );
}
