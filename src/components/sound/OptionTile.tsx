import type { ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';
import { useTheme } from '../../hooks/useTheme';
import { AppText, type Tone } from '../AppText';
import { CONTROL_STYLES, getControlLabel } from '../controlStyles';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const PHONE_DRAWING_WIDTH_PT = 40;
const TABLET_DRAWING_WIDTH_PT = 56;

export interface OptionTileProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  isLocked?: boolean;
  isDisabled?: boolean;
  renderDrawing: (drawingProps: { color: string; width: number }) => ReactElement;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
  /** Sets the width. */
  className: string;
}

function getTileStyle(isSelected: boolean, isLocked: boolean): { className: string; tone: Tone } {
  if (!isLocked) return CONTROL_STYLES[isSelected ? 'primary' : 'secondary'];
  const className = isSelected ? 'border-secondary bg-control' : CONTROL_STYLES.secondary.className;
  return { className, tone: 'secondary' };
}

/** A radio option with a drawing above its label. */
export function OptionTile({
  label,
  accessibilityLabel = label,
  isSelected,
  isLocked = false,
  isDisabled = false,
  renderDrawing,
  onPress,
  onLayout,
  className,
}: OptionTileProps): ReactElement {
  const { colors } = useTheme();
  const { className: stateClassName, tone } = getTileStyle(isSelected, isLocked);
  const drawingWidth = useIsTablet() ? TABLET_DRAWING_WIDTH_PT : PHONE_DRAWING_WIDTH_PT;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={getControlLabel(accessibilityLabel, isLocked)}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      className={`grow items-center justify-center gap-1 rounded-control border p-2 tablet:gap-2 tablet:py-4 ${stateClassName} ${className}`}
    >
      <View className="grow justify-center">
        {renderDrawing({ color: colors[tone], width: drawingWidth })}
      </View>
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
