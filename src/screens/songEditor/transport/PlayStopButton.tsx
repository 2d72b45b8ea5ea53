import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { usePlaybackState, useStores } from '../../../hooks/useStores';

export function PlayStopButton({ onPlay }: { onPlay: () => void }): ReactElement {
  const { transport } = useStores().playback;
  const status = usePlaybackState((state) => state.status);
  const renderProgress = usePlaybackState((state) => state.renderProgress);
  const isStopped = status === 'stopped';
  const percent = renderProgress === null ? null : Math.round(renderProgress * 100);

  return (
    <Touchable
      accessibilityLabel={isStopped ? 'Play song' : 'Stop song'}
      aria-busy={status === 'preparing'}
      onPress={() => (isStopped ? onPlay() : transport.stop())}
      className="h-[52px] w-[60px] items-center justify-center overflow-hidden rounded-full bg-accent tablet:h-16 tablet:w-24"
    >
      {percent === null ? (
        <Icon name={isStopped ? 'play' : 'stop'} size={30} tone="onAccent" />
      ) : (
        <>
          <View
            className="absolute inset-y-0 left-0 bg-onAccent/20"
            style={{ width: `${percent}%` }}
          />
          <AppText variant="control" tone="onAccent" numberOfLines={1} adjustsFontSizeToFit>
            {`${percent}%`}
          </AppText>
        </>
      )}
    </Touchable>
  );
}
