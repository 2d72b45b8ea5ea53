import { DEFAULT_MICROSECONDS_PER_QUARTER, listTempos } from './tempoMap';
import { DEFAULT_METER } from '../../music/song/songRecords';
import { formatMeter, type SongTiming } from '../../music/timing';
import { TEMPO_RANGE, TIME_SIG_NUM_RANGE } from '../../types/limits';
import type { Meter } from '../../types/song';
import { clampToRange, listIntegers } from '../../utils/numbers';
import { type ImportAdjustment, listCountedAdjustment } from '../importedFile';
import type { MidiEvent } from '../midi/midiFile';
import { MICROSECONDS_PER_MINUTE } from '../midi/midiFileConstants';

interface TimeSignature {
  numerator: number;
  denominator: number;
}

/** Converts the first tempo and time signature in `events` to the nearest that a song supports. */
export function adaptSongTiming(events: readonly MidiEvent[]): {
  timing: SongTiming;
  adjustments: ImportAdjustment[];
} {
  const tempos = listTempos(events);
  const signatures = removePickupSignature(
    events.filter((event) => event.type === 'timeSignature'),
  );
  const [microsecondsPerQuarter = DEFAULT_MICROSECONDS_PER_QUARTER] = tempos;

  let meter = signatures.length > 0 ? convertMeter(signatures[0]) : DEFAULT_METER;
  if (meter.timeSigDen === 8 && getBeatTempo(microsecondsPerQuarter, meter) > TEMPO_RANGE.max) {
    meter = convertMeter({ numerator: meter.timeSigNum / 2, denominator: 4 });
  }
  const sourceTempo = getBeatTempo(microsecondsPerQuarter, meter);
  const tempo = clampToRange(sourceTempo, TEMPO_RANGE);

  const sourceMeters = signatures.map(
    ({ numerator, denominator }) => `${numerator}/${denominator}`,
  );
  return {
    timing: { ...meter, tempo },
    adjustments: [
      ...listTempoAdjustments(tempos, sourceTempo, tempo),
      ...listMeterAdjustments(sourceMeters, formatMeter(meter)),
    ],
  };
}

/** A first bar under two beats long, which no song can have, is a pickup into the next meter. */
function removePickupSignature(signatures: readonly TimeSignature[]): TimeSignature[] {
  const fullBarIndex = signatures.findIndex(
    (signature) => countBarBeats(signature) >= TIME_SIG_NUM_RANGE.min,
  );
  return signatures.slice(Math.max(0, fullBarIndex));
}

function getBeatDenominator({ denominator }: TimeSignature): Meter['timeSigDen'] {
  return denominator >= 8 ? 8 : 4;
}

function countBarBeats(signature: TimeSignature): number {
  return (signature.numerator * getBeatDenominator(signature)) / signature.denominator;
}

/** Returns the longest supported bar that keeps the source's bar lines, or else 4/4. */
function convertMeter(signature: TimeSignature): Meter {
  const timeSigDen = getBeatDenominator(signature);
  let beatCount = countBarBeats(signature);
  // Bars are joined until they hold whole beats: two bars of 7/16 are one of 7/8.
  while (!Number.isInteger(beatCount)) beatCount *= 2;

  const divisors = listIntegers(TIME_SIG_NUM_RANGE).filter((value) => beatCount % value === 0);
  return divisors.length > 0 ? { timeSigNum: Math.max(...divisors), timeSigDen } : DEFAULT_METER;
}

function getBeatTempo(microsecondsPerQuarter: number, { timeSigDen }: Meter): number {
  return Math.round((MICROSECONDS_PER_MINUTE / microsecondsPerQuarter) * (timeSigDen / 4));
}

function listTempoAdjustments(
  tempos: readonly number[],
  sourceTempo: number,
  tempo: number,
): ImportAdjustment[] {
  if (tempos.length === 0) return [{ type: 'tempoDefaulted', tempo }];

  const changes = listCountedAdjustment('tempoChangesIgnored', countChanges(tempos));
  return sourceTempo === tempo
    ? changes
    : [{ type: 'tempoClamped', sourceTempo, tempo }, ...changes];
}

function listMeterAdjustments(sourceMeters: readonly string[], meter: string): ImportAdjustment[] {
  if (sourceMeters.length === 0) return [{ type: 'meterDefaulted', meter }];

  const [sourceMeter] = sourceMeters;
  const changes = listCountedAdjustment('meterChangesIgnored', countChanges(sourceMeters));
  return sourceMeter === meter
    ? changes
    : [{ type: 'meterConverted', sourceMeter, meter }, ...changes];
}

function countChanges<Value>(values: readonly Value[]): number {
  return values.filter((value, index) => index > 0 && value !== values[index - 1]).length;
}
