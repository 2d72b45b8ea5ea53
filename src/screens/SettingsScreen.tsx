import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AboutSection } from './settings/AboutSection';
import { BackupSection } from './settings/BackupSection';
import { PlaybackSection } from './settings/PlaybackSection';
import { ProSection } from './settings/ProSection';
import { ThemeSection } from './settings/ThemeSection';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader overline="Chordlark" title="Settings" />
      <ScrollView>
        <View className="gap-6 px-4 pb-6 pt-1 tablet:flex-row">
          <View className="gap-6 tablet:flex-1">
            <ProSection />
            <PlaybackSection />
            <BackupSection />
          </View>
          <View className="gap-6 tablet:flex-1">
            <ThemeSection />
            <AboutSection />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
