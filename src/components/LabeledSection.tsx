import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from './SectionLabel';

interface LabeledSectionProps {
  label: string;
  children: ReactNode;
}

export function LabeledSection({ label, children }: LabeledSectionProps): ReactElement {
  return (
    <View className="gap-3">
      <SectionLabel label={label} />
      {children}
    </View>
  );
}
