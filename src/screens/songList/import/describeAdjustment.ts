import type { ImportAdjustment } from '../../../formats/importedFile';
import {
  CARD_BEATS_RANGE,
  MAX_VOICING_NAME_LENGTH,
  MAX_VOICING_NOTE_COUNT,
} from '../../../types/limits';
import { formatCount } from '../../../utils/text';

export function describeAdjustment(adjustment: ImportAdjustment): string {
  switch (adjustment.type) {
    case 'tempoDefaulted':
      return `Set the tempo to ${adjustment.tempo} BPM, as the file has none.`;
    case 'tempoClamped':
      return `Changed the tempo from ${adjustment.sourceTempo} to ${adjustment.tempo} BPM, the nearest that a song can have.`;
    case 'meterDefaulted':
      return `Set the time signature to ${adjustment.meter}, as the file has none.`;
    case 'meterConverted':
      return `Changed the time signature from ${adjustment.sourceMeter} to ${adjustment.meter}.`;
    case 'drumNotesSkipped':
      return `Left out ${formatCount(adjustment.count, 'drum hit')}.`;
    case 'tempoChangesIgnored':
      return `Kept the first tempo and left out ${formatCount(adjustment.count, 'change')}.`;
    case 'meterChangesIgnored':
      return `Kept the first time signature and left out ${formatCount(adjustment.count, 'change')}.`;
    case 'longChordsSplit':
      return `Split ${formatCount(adjustment.count, 'chord')} longer than ${CARD_BEATS_RANGE.max} beats.`;
    case 'shortChordsLengthened':
      return `Lengthened ${formatCount(adjustment.count, 'very short card')} to one beat, so fast parts are slower.`;
    case 'largeChordsReduced':
      return `Trimmed ${formatCount(adjustment.count, 'big chord')} to ${MAX_VOICING_NOTE_COUNT} notes.`;
    case 'outOfRangeNotesDropped':
      return `Left out ${formatCount(adjustment.count, 'note')} too high or low to play.`;
    case 'emptyEntriesSkipped':
      return `Left out ${formatCount(adjustment.count, 'chord')} with no notes.`;
    case 'duplicateEntriesSkipped':
      return `Left out ${formatCount(adjustment.count, 'repeated chord')}.`;
    case 'missingNamesDetected':
      return `Named ${formatCount(adjustment.count, 'chord')} that had no name.`;
    case 'longNamesShortened':
      return `Shortened ${formatCount(adjustment.count, 'name')} to ${MAX_VOICING_NAME_LENGTH} characters.`;
  }
}
