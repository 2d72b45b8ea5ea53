import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import appIcon from '../../../assets/icon.png';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { listIndexes } from '../../utils/numbers';

const APP_ICON_SIZE = { width: 32, height: 32 };

interface TourHeaderProps {
  clipIndex: number;
  clipCount: number;
  onSkip: () => void;
}

export function TourHeader({ clipIndex, clipCount, onSkip }: TourHeaderProps): ReactElement {
  return (
    <View className="gap-1 pt-1 tablet:gap-3 tablet:px-4 tablet:pt-5">
      <View className="flex-row items-center gap-2 pl-4">
        <View className="overflow-hidden rounded-lg">
          <Image aria-hidden source={appIcon} style={APP_ICON_SIZE} />
        </View>
        <AppText variant="item" numberOfLines={1} className="flex-1">
          Chordlark
        </AppText>
        <Button label="Skip" variant="plain" onPress={onSkip} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${clipIndex + 1} of ${clipCount}`}
        className="flex-row gap-1.5 px-4"
      >
        {listIndexes(clipCount).map((index) => (
          <View
            key={index}
            className={`h-[3px] flex-1 rounded-full ${index <= clipIndex ? 'bg-accent' : 'bg-border'}`}
          />
        ))}
      </View>
    </View>
  );
}
