import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { useChordTint } from '../../hooks/useChordTint';
import { getChordColor } from '../../theme/chordColors';
import type { FeelMode } from '../../types/song';

interface DrawnCard {
  name: string;
  root: number;
  feelMode: FeelMode;
  /** The notes as a piano roll, in a 60 by 48 view box. */
  path: string;
}

const DRAWN_CARDS: readonly DrawnCard[] = [
  { name: 'Cmaj9', root: 0, feelMode: 'Strum', path: 'M3 42H57M9 30H57M15 18H57M21 6H57' },
  {
    name: 'Am11',
    root: 9,
    feelMode: 'Arp',
    path: 'M3 42h3m4-12h3m4-12h3m4-12h3M33 42h3m4-12h3m4-12h3m4-12h3',
  },
  {
    name: 'Em7',
    root: 4,
    feelMode: 'Comping',
    path: 'M8 42h7m16 0h22M8 30h7m16 0h22M8 18h7m16 0h22M8 6h7m16 0h22',
  },
  {
    name: 'Fadd9',
    root: 5,
    feelMode: 'Gate',
    path: 'M4 42h10m11 0h10m11 0h10M4 30h10m11 0h10m11 0h10M4 18h10m11 0h10m11 0h10M4 6h10m11 0h10m11 0h10',
  },
];

function CardDrawing({ name, root, feelMode, path }: DrawnCard): ReactElement {
  const { graphicColor, ...surfaceStyle } = useChordTint(getChordColor(root));

  return (
    <View
      className="h-36 flex-1 rounded-pad border p-2.5 tablet:h-48 tablet:p-4"
      style={surfaceStyle}
    >
      <View className="flex-1">
        <Svg width="100%" height="100%" viewBox="0 0 60 48">
          <Path d={path} stroke={graphicColor} strokeWidth={5} strokeLinecap="round" />
        </Svg>
      </View>
      <AppText variant="item" numberOfLines={1} allowFontScaling={false}>
        {name}
      </AppText>
      <AppText variant="caption" tone="secondary" numberOfLines={1} allowFontScaling={false}>
        {feelMode}
      </AppText>
    </View>
  );
}

/** Decorative: four Pro chords, one in each feel mode. */
export function ArrangementDrawing(): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-2 tablet:gap-3">
      {DRAWN_CARDS.map((card) => (
        <CardDrawing key={card.name} {...card} />
      ))}
    </View>
  );
}
