import { buildTempoEvent } from '../../../../test/support/importFiles';
import { formatMeter } from '../../../music/timing';
import type { MidiEvent } from '../../midi/midiFile';
import { adaptSongTiming } from '../songTiming';

function buildMeterEvent(meter: string, tick = 0): MidiEvent {
  const [numerator, denominator] = meter.split('/').map(Number);
  return { type: 'timeSignature', tick, numerator, denominator };
}

describe('adaptSongTiming', () => {
  it('defaults to 120 BPM in 4/4', () => {
    expect(adaptSongTiming([])).toEqual({
      timing: { tempo: 120, timeSigNum: 4, timeSigDen: 4 },
      adjustments: [
        { type: 'tempoDefaulted', tempo: 120 },
        { type: 'meterDefaulted', meter: '4/4' },
      ],
    });
  });

  it('counts eighth notes in the tempo of a 6/8 file', () => {
    expect(adaptSongTiming([buildTempoEvent(90), buildMeterEvent('6/8')])).toEqual({
      timing: { tempo: 180, timeSigNum: 6, timeSigDen: 8 },
      adjustments: [],
    });
  });

  it.each([
    ['2/2', '4/4'],
    ['3/2', '6/4'],
    ['1/4', '4/4'],
    ['8/4', '4/4'],
    ['11/4', '4/4'],
    ['9/8', '3/8'],
    ['12/8', '6/8'],
    ['7/16', '7/8'],
  ])('converts %s to %s', (sourceMeter, meter) => {
    const { adjustments } = adaptSongTiming([buildTempoEvent(90), buildMeterEvent(sourceMeter)]);
    expect(adjustments).toEqual([{ type: 'meterConverted', sourceMeter, meter }]);
  });

  it.each([
    [120, '6/8', 240],
    [121, '3/4', 121],
  ])('imports 6/8 at %i quarter notes a minute as %s at %i', (sourceTempo, meter, tempo) => {
    const { timing } = adaptSongTiming([buildTempoEvent(sourceTempo), buildMeterEvent('6/8')]);
    expect([formatMeter(timing), timing.tempo]).toEqual([meter, tempo]);
  });

  it.each([
    [30, 40],
    [300, 240],
  ])('clamps tempo %i to %i', (sourceTempo, tempo) => {
    const { adjustments } = adaptSongTiming([buildTempoEvent(sourceTempo), buildMeterEvent('4/4')]);
    expect(adjustments).toEqual([{ type: 'tempoClamped', sourceTempo, tempo }]);
  });

  it.each([
    ['1/4', '3/4'],
    ['1/8', '6/8'],
    ['3/16', '4/4'],
  ])('skips a pickup bar of %s before %s', (pickupMeter, meter) => {
    const { timing } = adaptSongTiming([buildMeterEvent(pickupMeter), buildMeterEvent(meter, 480)]);
    expect(formatMeter(timing)).toBe(meter);
  });

  it('keeps the first tempo and meter and counts only real changes', () => {
    const events = [
      buildTempoEvent(100),
      buildMeterEvent('3/4'),
      buildMeterEvent('3/4'),
      buildTempoEvent(80, 1440),
      buildMeterEvent('5/4', 1440),
    ];
    expect(adaptSongTiming(events)).toEqual({
      timing: { tempo: 100, timeSigNum: 3, timeSigDen: 4 },
      adjustments: [
        { type: 'tempoChangesIgnored', count: 1 },
        { type: 'meterChangesIgnored', count: 1 },
      ],
    });
  });
});
