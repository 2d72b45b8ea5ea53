import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SongLoader } from './songEditor/SongLoader';
import { Screen } from '../components/Screen';
import type { SongStackParamList } from '../types/routes';

type SongEditorScreenProps = NativeStackScreenProps<SongStackParamList, 'SongEditor'>;

export function SongEditorScreen({ route }: SongEditorScreenProps): ReactElement {
  const { songId } = route.params;

  return (
    <Screen>
      <SongLoader key={songId} songId={songId} />
    </Screen>
  );
}
