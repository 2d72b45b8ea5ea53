import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useChordTint } from '../../hooks/useChordTint';
import { getChordColor } from '../../theme/chordColors';
import type { Voicing } from '../../types/voicing';
import { AppText } from '../AppText';

function ChordCell({ voicing }: { voicing: Voicing }): ReactElement {
  const { backgroundColor, borderColor } = useChordTint(getChordColor(voicing.root));

  return (
    <View
      className="grow justify-center rounded-lg border px-1 py-1"
      style={{ backgroundColor, borderColor }}
    >
      <AppText
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="text-center font-bold"
      >
        {voicing.name}
      </AppText>
    </View>
  );
}

/** Read-only chord names in playing order, four to a line. */
export function ChordSequence({ voicings }: { voicings: readonly Voicing[] }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Chords: ${voicings.map(({ name }) => name).join(', ')}`}
      className="-m-0.5 flex-row flex-wrap"
    >
      {voicings.map((voicing, voicingIndex) => (
        <View key={voicingIndex} className="w-1/4 p-0.5">
          <ChordCell voicing={voicing} />
        </View>
      ))}
    </View>
  );
}
