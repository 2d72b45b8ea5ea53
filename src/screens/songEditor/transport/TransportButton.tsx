import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';

/** The transport is a single row, so its text scales only as far as a tab bar's does. */
const MAX_FONT_SCALE = 1.15;

interface TransportButtonProps {
  accessibilityLabel: string;
  value: string;
  unit?: string;
  icon?: IconName;
  onPress: () => void;
}

export function TransportButton({
  accessibilityLabel,
  value,
  unit,
  icon,
  onPress,
}: TransportButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={unit ? `${value} ${unit}` : value}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-control border border-border bg-control px-2 tablet:min-h-[52px] tablet:px-5"
    >
      {icon && <Icon name={icon} />}
      <AppText
        variant="control"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {value}
      </AppText>
      {unit && (
        <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {unit}
        </AppText>
      )}
    </Touchable>
  );
}
