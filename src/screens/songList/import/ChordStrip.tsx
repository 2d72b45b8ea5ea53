import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useChordTint } from '../../../hooks/useChordTint';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { getChordColor } from '../../../theme/chordColors';
import type { Voicing } from '../../../types/voicing';

const PHONE_CHORD_COUNT = 4;
const TABLET_CHORD_COUNT = 8;

export type NamedChord = Pick<Voicing, 'name' | 'root'>;

function ChordLabel({ chord }: { chord: NamedChord }): ReactElement {
  const { backgroundColor, borderColor } = useChordTint(getChordColor(chord.root));

  return (
    <View
      className="min-w-10 max-w-full items-center rounded-lg border px-2 py-1"
      style={{ backgroundColor, borderColor }}
    >
      <AppText variant="control" numberOfLines={1}>
        {chord.name}
      </AppText>
    </View>
  );
}

/** The names of the first few `chords`, in their colours. A run of one chord shows once. */
export function ChordStrip({ chords }: { chords: readonly NamedChord[] }): ReactElement {
  const visibleCount = useIsTablet() ? TABLET_CHORD_COUNT : PHONE_CHORD_COUNT;
  const chordChanges = chords.filter(({ name }, index) => name !== chords[index - 1]?.name);

  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {chordChanges.slice(0, visibleCount).map((chord, index) => (
        <ChordLabel key={index} chord={chord} />
      ))}
      {chordChanges.length > visibleCount && (
        <AppText aria-hidden variant="control" tone="secondary">
          …
        </AppText>
      )}
    </View>
  );
}
