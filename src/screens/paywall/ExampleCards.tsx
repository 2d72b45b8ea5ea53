import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { type PianoRoll, PianoRollDrawing } from '../../components/sound/PianoRollDrawing';
import { useChordTint } from '../../hooks/useChordTint';
import { useIsTablet } from '../../hooks/useIsTablet';
import { getChordColor } from '../../theme/chordColors';
import type { FeelMode } from '../../types/song';

interface ExampleChord {
  name: string;
  root: number;
  feelMode: FeelMode;
  pianoRoll: PianoRoll;
}

const PHONE_DRAWING_WIDTH_PT = 56;
const TABLET_DRAWING_WIDTH_PT = 80;

const EXAMPLE_CHORDS: readonly ExampleChord[] = [
  { name: 'Cmaj9', root: 0, feelMode: 'Strum', pianoRoll: ['..x---', '.x----', 'x-----'] },
  { name: 'Am11', root: 9, feelMode: 'Arp', pianoRoll: ['..x..', '.x..x', 'x..x.'] },
  { name: 'Em7', root: 4, feelMode: 'Comping', pianoRoll: ['.x.x-', '.x.x-', '.x.x-'] },
  { name: 'Fadd9', root: 5, feelMode: 'Gate', pianoRoll: ['xxxx', 'xxxx', 'xxxx'] },
];

function ExampleCard({ name, root, feelMode, pianoRoll }: ExampleChord): ReactElement {
  const { graphicColor, ...tintStyle } = useChordTint(getChordColor(root));
  const drawingWidth = useIsTablet() ? TABLET_DRAWING_WIDTH_PT : PHONE_DRAWING_WIDTH_PT;

  return (
    <View className="flex-1 rounded-pad border px-2.5 py-3 tablet:p-4" style={tintStyle}>
      <View className="mb-2.5 tablet:mb-8">
        <PianoRollDrawing pianoRoll={pianoRoll} color={graphicColor} width={drawingWidth} />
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
export function ExampleCards(): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-2 tablet:gap-3">
      {EXAMPLE_CHORDS.map((example) => (
        <ExampleCard key={example.name} {...example} />
      ))}
    </View>
  );
}
