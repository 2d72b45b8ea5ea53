import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, Text, View } from 'react-native';

import { UnsavedEditsNotice } from '../components/app/UnsavedEditsNotice';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';

const TABS: Record<string, { label: string; icon: IconName; selectedIcon: IconName }> = {
  Jam: { label: 'Jam', icon: 'view-grid-outline', selectedIcon: 'view-grid' },
  ChordFactory: { label: 'Chord Factory', icon: 'piano', selectedIcon: 'piano' },
  Song: { label: 'Song', icon: 'playlist-music-outline', selectedIcon: 'playlist-music' },
  Settings: { label: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
};

/** VoiceOver has no trait for the `tab` role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function selectTab(routeIndex: number): void {
    const route = state.routes[routeIndex];
    // Nested stacks and lists listen for this event to return to their top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (routeIndex !== state.index) navigation.navigate(route.name);
  }

  return (
    <>
      <UnsavedEditsNotice />
      <View
        role="tablist"
        className="flex-row justify-center border-t border-border bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map((route, routeIndex) => {
          const { label, icon, selectedIcon } = TABS[route.name];
          const isSelected = routeIndex === state.index;
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              accessibilityLabel={label}
              aria-selected={isSelected}
              onPress={() => selectTab(routeIndex)}
              className="min-h-[54px] max-w-[200px] flex-1 items-center justify-center gap-0.5 tablet:min-h-16 tablet:flex-row tablet:gap-2"
            >
              {isSelected && (
                <View className="absolute -top-px h-0.5 w-8 rounded-full bg-accent tablet:w-24" />
              )}
              <Icon
                name={isSelected ? selectedIcon : icon}
                size={24}
                tone={isSelected ? 'primary' : 'secondary'}
              />
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                className={`text-[11px] font-bold tablet:text-[15px] ${isSelected ? 'text-primary' : 'text-secondary'}`}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
