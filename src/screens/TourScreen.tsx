import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ClipPage } from './tour/ClipPage';
import { TOUR_CLIPS } from './tour/tourClips';
import { TourHeader } from './tour/TourHeader';
import { useClipNavigation } from './tour/useClipNavigation';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { useSettings } from '../hooks/useStores';

export function TourScreen(): ReactElement {
  const navigation = useNavigation();
  const updateSettings = useSettings((state) => state.updateSettings);
  const { clipIndex, showClip, swipeGesture } = useClipNavigation();
  const isLastClip = clipIndex === TOUR_CLIPS.length - 1;

  function finishTour(): void {
    updateSettings({ isTourCompleted: true });
    // On first launch the stack has no Tabs route, and `popTo` replaces the tour with one.
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Jam' }));
  }

  return (
    <Screen>
      <TourHeader clipIndex={clipIndex} clipCount={TOUR_CLIPS.length} onSkip={finishTour} />
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} className="flex-1">
          <ClipPage key={clipIndex} clip={TOUR_CLIPS[clipIndex]} />
        </View>
      </GestureDetector>
      <View className="w-full max-w-[480px] flex-row items-center gap-2 self-center px-4 pb-4 pt-2 tablet:pb-10">
        {clipIndex > 0 && (
          <IconButton
            icon="chevron-left"
            accessibilityLabel="Previous"
            onPress={() => showClip(clipIndex - 1)}
          />
        )}
        <Button
          variant="primary"
          label={isLastClip ? 'Start playing' : 'Next'}
          onPress={isLastClip ? finishTour : () => showClip(clipIndex + 1)}
          className="flex-1"
        />
      </View>
    </Screen>
  );
}
