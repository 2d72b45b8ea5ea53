import { arrangeSequencePreview } from '../../music/arrangement/previews';
import { DEFAULT_METER, DEFAULT_TEMPO } from '../../music/song/songRecords';
import type { PreviewPlayer } from '../../playback/previewPlayer';
import { DEFAULT_STRUM_FEEL_ID, getStrumFeel } from '../../seed/factoryPresets';
import type { Arrangement } from '../../types/arrangement';
import type { Instrument } from '../../types/song';
import type { Voicing } from '../../types/voicing';

const PREVIEW_BEATS_PER_CHORD = 2;

export function getVoicingPreviewId(voicing: Pick<Voicing, 'id'>): string {
  return `voicing:${voicing.id}`;
}

export function playVoicing(
  previews: PreviewPlayer,
  voicing: { id: string; notes: readonly number[] },
  instrument: Instrument,
): void {
  previews.playChord(getVoicingPreviewId(voicing), {
    notes: voicing.notes,
    strumFeel: getStrumFeel(DEFAULT_STRUM_FEEL_ID),
    instrument,
  });
}

/** Arranges `voicings` in order, at the default tempo and meter. */
export function arrangeVoicingSequence(
  voicings: readonly Voicing[],
  instrument: Instrument,
  strumFeelId: string = DEFAULT_STRUM_FEEL_ID,
): Arrangement {
  return arrangeSequencePreview(
    { ...DEFAULT_METER, tempo: DEFAULT_TEMPO, instrument },
    voicings.map(({ id }) => ({ voicingId: id, beats: PREVIEW_BEATS_PER_CHORD, strumFeelId })),
    new Map(voicings.map((voicing) => [voicing.id, voicing])),
  );
}
