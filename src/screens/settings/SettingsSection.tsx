import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '../../components/SectionLabel';

interface SettingsSectionProps {
  label: string;
  children: ReactNode;
}

export function SettingsSection({ label, children }: SettingsSectionProps): ReactElement {
  return (
    <View className="gap-3">
      <SectionLabel label={label} />
      {children}
    </View>
  );
}
