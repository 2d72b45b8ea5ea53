import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './overlay/Overlay';
import { OverlayTitle } from './overlay/OverlayTitle';
import { SheetFrame } from './overlay/SheetFrame';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Precedes the title, such as a Play button. */
  headerLeading?: ReactNode;
  /** Precedes the Close button. */
  headerTrailing?: ReactNode;
  /** Stays visible below the content. */
  footer?: ReactNode;
  /** Uses the full height and adds no padding or scrolling, for `children` that contain a list. */
  hasList?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. `onClose` must unmount it. */
export function Sheet({
  title,
  subtitle,
  onClose,
  headerLeading,
  headerTrailing,
  footer,
  hasList = false,
  children,
}: SheetProps): ReactElement {
  return (
    <Overlay onClose={onClose} onBackdropPress={onClose}>
      <SheetFrame accessibilityLabel={title} isFullHeight={hasList} onClose={onClose}>
        <View className="flex-row items-center gap-2 pb-2 pl-4 pr-2">
          {headerLeading}
          <View className="flex-1">
            <OverlayTitle title={title} numberOfLines={2} />
            {subtitle !== undefined && (
              <AppText variant="caption" tone="secondary" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          {headerTrailing}
          <IconButton icon="close" variant="plain" accessibilityLabel="Close" onPress={onClose} />
        </View>
        {hasList ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 py-1"
          >
            {children}
          </ScrollView>
        )}
        {footer && <View className="px-4 pt-3">{footer}</View>}
      </SheetFrame>
    </Overlay>
  );
}
