import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SemitoneStepper } from './SemitoneStepper';
import { useTransposition } from './useTransposition';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { ChordSequence } from '../../../components/voicing/ChordSequence';
import { useSongEditor } from '../../../hooks/useStores';
import { listSongVoicings } from '../../../music/song/songVoicings';
import { getSemitoneRange } from '../../../music/song/transposeSong';
import type { Song } from '../../../types/song';

const VISIBLE_CHORD_COUNT = 4;

function TransposeControls({ song, onDone }: { song: Song; onDone: () => void }): ReactElement {
  const harmony = useSongEditor((state) => state.harmony);
  const {
    semitones,
    transposition,
    canPreview,
    isPreviewPlaying,
    changeSemitones,
    togglePreview,
    confirmTransposition,
  } = useTransposition(song, onDone);
  const transposedVoicings = listSongVoicings(transposition.song, transposition.voicingsById);

  return (
    <>
      <SemitoneStepper
        semitones={semitones}
        range={getSemitoneRange(harmony.voicings)}
        originalKey={harmony.key}
        onChange={changeSemitones}
      />
      <SectionLabel label="Starts with" />
      <ChordSequence voicings={transposedVoicings.slice(0, VISIBLE_CHORD_COUNT)} />
      {transposition.hasLockedVoicing && (
        <Notice icon="lock" message="This song has Pro chords, so moving it needs Pro." />
      )}
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button
          label={isPreviewPlaying ? 'Stop' : 'Listen'}
          icon={isPreviewPlaying ? 'stop' : 'play'}
          isDisabled={!canPreview}
          onPress={togglePreview}
          className="min-w-[45%] grow"
        />
        <Button
          label="Apply"
          variant="primary"
          isLocked={transposition.hasLockedVoicing}
          isDisabled={semitones === 0}
          onPress={confirmTransposition}
          className="min-w-[45%] grow"
        />
      </View>
    </>
  );
}

export function TransposeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const song = useSongEditor((state) => state.song);

  return (
    <Sheet
      title="Higher / Lower"
      subtitle="Move the whole song to suit your voice"
      onClose={onClose}
    >
      {song && <TransposeControls song={song} onDone={onClose} />}
    </Sheet>
  );
}
