import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExportRow } from './ExportRow';
import { useSongExport } from './useSongExport';
import { hasChords } from '../../music/song/songQueries';
import { formatMeter, getQuarterNoteTempo, getSongDurationMs } from '../../music/timing';
import type { Song } from '../../types/song';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

/** About 115 MB of WAV data. */
const MAX_AUDIO_DURATION_MINUTES = 30;
const MAX_AUDIO_DURATION_MS = MAX_AUDIO_DURATION_MINUTES * 60 * 1000;

interface ExportSheetProps {
  song: Song;
  onClose: () => void;
}

interface AudioProgressProps {
  progress: number;
  onCancel: () => void;
}

function AudioProgress({ progress, onCancel }: AudioProgressProps): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <AppText variant="control">Mixing your song…</AppText>
        <ProgressBar accessibilityLabel="Audio export progress" progress={progress} />
      </View>
      <Button label="Cancel" onPress={onCancel} />
    </View>
  );
}

function describeHostTempo(song: Song): string {
  return `Music software counts ${formatMeter(song)} differently, so it will show the MIDI file as ${getQuarterNoteTempo(song)} BPM. It plays at the same speed as here.`;
}

export function ExportSheet({ song, onClose }: ExportSheetProps): ReactElement {
  const { startExport, cancelExport, activeFeature, audioProgress } = useSongExport(song);
  const sheetProps = { title: 'Export', subtitle: song.name, onClose };

  if (!hasChords(song)) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState
          icon="music-note-off-outline"
          title="No chords yet"
          message="Add at least one chord to this song, then come back to export it."
        >
          <Button label="OK" onPress={onClose} />
        </EmptyState>
      </Sheet>
    );
  }

  const rowProps = { activeFeature, onExport: startExport };
  const isTooLongForAudio = getSongDurationMs(song) > MAX_AUDIO_DURATION_MS;
  const isMixing = activeFeature === 'audioExport' && audioProgress < 1;

  return (
    <Sheet
      {...sheetProps}
      footer={isMixing && <AudioProgress progress={audioProgress} onCancel={cancelExport} />}
    >
      <RowGroup>
        <ExportRow
          {...rowProps}
          feature="midiExport"
          description="For a producer: chords, bass and drums on their own tracks, with the tempo and a marker for each section."
        />
        <ExportRow
          {...rowProps}
          feature="audioExport"
          isDisabled={isTooLongForAudio}
          description={`For listening: a WAV file of the song as it sounds here, up to ${MAX_AUDIO_DURATION_MINUTES} minutes long.`}
        />
        <ExportRow
          {...rowProps}
          feature="chordSheetExport"
          description="For the band: chords and lyrics as plain text."
        />
      </RowGroup>
      {song.timeSigDen === 8 && <Notice message={describeHostTempo(song)} />}
      {isTooLongForAudio && (
        <Notice
          message={`This song is over ${MAX_AUDIO_DURATION_MINUTES} minutes long. Shorten it to export audio.`}
        />
      )}
    </Sheet>
  );
}
