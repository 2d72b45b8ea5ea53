import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OVERLAY_TRANSITION_MS } from './OverlayFrame';

/** The handle plus a strip of backdrop that stays visible above the tallest sheet. */
const TOP_CLEARANCE = 48;
const BOTTOM_PADDING = 12;

interface SheetFrameProps {
  accessibilityLabel: string;
  isFullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

function SheetBackground(): ReactElement {
  return (
    <View className="absolute inset-0 rounded-t-sheet border border-b-0 border-border bg-surface" />
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="h-6 items-center justify-center">
      <View className="h-1 w-10 rounded-full bg-secondary/40" />
    </View>
  );
}

/** Only the handle drags the sheet, so that lists and sliders inside it keep their gestures. */
export function SheetFrame({
  accessibilityLabel,
  isFullHeight,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [availableHeight, setAvailableHeight] = useState(windowHeight);
  const maxHeight = availableHeight - insets.top - TOP_CLEARANCE;

  return (
    <View
      pointerEvents="box-none"
      className="w-full max-w-[720px] flex-1 self-center"
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <Animated.View
        pointerEvents="box-none"
        exiting={SlideOutDown.duration(OVERLAY_TRANSITION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          overDragResistanceFactor={0}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetView>
            <View
              role="dialog"
              aria-label={accessibilityLabel}
              className="tablet:px-3"
              style={{
                maxHeight,
                height: isFullHeight ? maxHeight : undefined,
                paddingBottom: insets.bottom + BOTTOM_PADDING,
              }}
            >
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </Animated.View>
    </View>
  );
}
