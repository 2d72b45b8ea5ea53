import { type ComponentProps, type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import type { ShareAnchor } from '../../services/files/files';
import { ActionRow } from '../ActionRow';

interface ShareRowProps extends Omit<ComponentProps<typeof ActionRow>, 'onPress'> {
  onPress: (anchor?: ShareAnchor) => void;
}

/** A row that opens the system share sheet, and reports its own frame as the anchor. */
export function ShareRow({ onPress, ...rowProps }: ShareRowProps): ReactElement {
  const viewRef = useRef<View>(null);

  function handlePress(): void {
    let anchor: ShareAnchor | undefined;
    // React Native's New Architecture calls back synchronously.
    viewRef.current?.measureInWindow((x, y, width, height) => {
      anchor = { x, y, width, height };
    });
    onPress(anchor);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <ActionRow {...rowProps} trailingIcon="export-variant" onPress={handlePress} />
    </View>
  );
}
