import type { ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CONTROL_STYLES, getControlLabel } from '../../../components/controlStyles';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useTheme } from '../../../hooks/useTheme';

const PHONE_DRAWING_WIDTH = 40;
const TABLET_DRAWING_WIDTH = 56;

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  isLocked: boolean;
  isDisabled?: boolean;
  renderDrawing: (drawingProps: { color: string; width: number }) => ReactElement;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** A radio option with a drawing above its label. */
export function OptionTile({
  label,
  isSelected,
  isLocked,
  isDisabled = false,
  renderDrawing,
  onPress,
  onLayout,
}: OptionTileProps): ReactElement {
  const { colors } = useTheme();
  const { className, tone } = CONTROL_STYLES[isSelected ? 'primary' : 'secondary'];
  const drawingColor = colors[isLocked && !isSelected ? 'secondary' : tone];
  const drawingWidth = useIsTablet() ? TABLET_DRAWING_WIDTH : PHONE_DRAWING_WIDTH;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={getControlLabel(label, isLocked)}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      className={`min-w-[74px] grow items-center justify-center gap-1 rounded-control border p-2 tablet:gap-2 tablet:p-4 ${className}`}
    >
      {renderDrawing({ color: drawingColor, width: drawingWidth })}
      <AppText variant="caption" tone={tone} className="font-bold">
        {label}
      </AppText>
      {isLocked && (
        <View className="absolute right-1 top-1">
          <Icon name="lock" size={12} tone={tone} />
        </View>
      )}
    </Touchable>
  );
}
