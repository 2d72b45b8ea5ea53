import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TabBar } from './TabBar';
import { ChordFactoryScreen } from '../screens/ChordFactoryScreen';
import { JamScreen } from '../screens/JamScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SongEditorScreen } from '../screens/SongEditorScreen';
import { SongListScreen } from '../screens/SongListScreen';
import type { SongStackParamList, TabParamList } from '../types/routes';

const Tabs = createBottomTabNavigator<TabParamList>();
const SongStack = createNativeStackNavigator<SongStackParamList>();

function SongNavigator(): ReactElement {
  return (
    <SongStack.Navigator screenOptions={{ headerShown: false }}>
      <SongStack.Screen name="SongList" component={SongListScreen} />
      <SongStack.Screen
        name="SongEditor"
        component={SongEditorScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
    </SongStack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Jam" component={JamScreen} />
      <Tabs.Screen name="ChordFactory" component={ChordFactoryScreen} />
      <Tabs.Screen name="Song" component={SongNavigator} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
