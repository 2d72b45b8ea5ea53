import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { ProFeature } from '../../types/entitlement';

const FEATURE_NAMES = {
  voicing: 'this chord',
  feelMode: 'this feel',
  strumFeel: 'this strum feel',
  drumPreset: 'this pattern',
  bass: 'bass',
} satisfies Partial<Record<ProFeature, string>>;

/** Explains why an item that the song still holds is silent after Pro has lapsed. */
export function MutedNotice({ feature }: { feature: keyof typeof FEATURE_NAMES }): ReactElement {
  const navigation = useNavigation();
  const featureName = FEATURE_NAMES[feature];

  return (
    <Notice icon="volume-off" message={`Muted: ${featureName} needs Pro.`}>
      <Button
        label="Unlock"
        accessibilityLabel={`Unlock ${featureName}`}
        onPress={() => navigation.navigate('Paywall', { feature })}
      />
    </Notice>
  );
}
