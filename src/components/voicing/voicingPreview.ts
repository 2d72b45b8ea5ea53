import type { PreviewPlayer } from '../../playback/previewPlayer';
import { DEFAULT_STRUM_FEEL_ID, getStrumFeel } from '../../seed/factoryPresets';
import type { Instrument } from '../../types/song';
import type { Voicing } from '../../types/voicing';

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
