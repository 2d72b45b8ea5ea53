import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StrumFeelDrawing } from './StrumFeelDrawing';
import { isStrumFeelLocked } from '../../entitlement/locks';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { STRUM_FEELS } from '../../seed/factoryPresets';
import type { StrumFeel } from '../../types/presets';
import { AppText } from '../AppText';
import { CONTROL_STYLES, getControlLabel } from '../controlStyles';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface StrumFeelGridProps {
  selectedStrumFeelId: string;
  /** For a locked feel, this is called after the purchase. */
  onSelect: (strumFeel: StrumFeel) => void;
}

export function StrumFeelGrid({ selectedStrumFeelId, onSelect }: StrumFeelGridProps): ReactElement {
  const { colors } = useTheme();
  const isPro = useIsPro();
  const runWhenUnlocked = useProGate();
  const drawingWidth = useIsTablet() ? 84 : 52;

  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2 tablet:gap-3">
      {STRUM_FEELS.map((strumFeel) => {
        const isSelected = strumFeel.id === selectedStrumFeelId;
        const isLocked = isStrumFeelLocked(strumFeel.id, isPro);
        const controlStyle = CONTROL_STYLES[isSelected ? 'primary' : 'secondary'];
        const tone = isLocked && !isSelected ? 'secondary' : controlStyle.tone;
        return (
          <Touchable
            key={strumFeel.id}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={getControlLabel(strumFeel.name, isLocked)}
            onPress={() => runWhenUnlocked('strumFeel', isLocked, () => onSelect(strumFeel))}
            className={`w-[30%] grow items-center gap-2 rounded-card border px-1 pb-3 pt-4 tablet:pb-5 tablet:pt-6 ${controlStyle.className}`}
          >
            <StrumFeelDrawing strumFeel={strumFeel} color={colors[tone]} width={drawingWidth} />
            <AppText
              variant="control"
              tone={tone}
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {strumFeel.name}
            </AppText>
            {isLocked && (
              <View className="absolute right-1.5 top-1.5 tablet:right-3 tablet:top-3">
                <Icon name="lock" size={14} tone={tone} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
