import { type MidiEvent, parseMidi } from 'midi-file';

export type ParsedEvent = MidiEvent & { tick: number };

/** Reads `bytes` with the independent midi-file parser. Ticks are absolute; channels are 0-15. */
export function parseMidiTracks(bytes: Uint8Array): ParsedEvent[][] {
  return parseMidi(bytes).tracks.map((events) => {
    let tick = 0;
    return events.map((event) => {
      tick += event.deltaTime;
      return { ...event, tick };
    });
  });
}

export function filterEventsByType<Type extends ParsedEvent['type']>(
  track: readonly ParsedEvent[],
  type: Type,
): Extract<ParsedEvent, { type: Type }>[] {
  return track.filter(
    (event): event is Extract<ParsedEvent, { type: Type }> => event.type === type,
  );
}
