import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';

export function LegalDocumentScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader overline="Chordlark" title="LegalDocument" />
    </Screen>
  );
}
