import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Overlay } from './overlay/Overlay';
import { OverlayTitle } from './overlay/OverlayTitle';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Buttons with the `grow` class. They wrap when they do not fit on one line. */
  actions: ReactNode;
  children?: ReactNode;
}

/** A centred dialog that is open while it is mounted. A tap outside it does not discard its input. */
export function Dialog({ title, message, onClose, actions, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Overlay onClose={onClose} onBackdropPress={Keyboard.dismiss}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center p-4"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      >
        <View
          role="dialog"
          aria-label={title}
          className="w-full max-w-[380px] shrink gap-4 rounded-sheet border border-border bg-surface p-5 tablet:max-w-[520px] tablet:gap-6 tablet:p-7"
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName="gap-3"
          >
            <OverlayTitle title={title} />
            {message !== undefined && <AppText tone="secondary">{message}</AppText>}
            {children}
          </ScrollView>
          <View className="flex-row flex-wrap gap-2">{actions}</View>
        </View>
      </View>
    </Overlay>
  );
}
