/**
 * Returns the total semitones that the voices move between two ascending note lists. Voices never
 * cross. Where the counts differ, notes of the smaller chord are doubled in the cheapest way.
 */
export function getNoteMovement(fromNotes: readonly number[], toNotes: readonly number[]): number {
  if (fromNotes.length < toNotes.length) return getNoteMovement(toNotes, fromNotes);

  // movements[n] is the least movement that takes the notes so far onto the first n of toNotes.
  const movements = [0, ...toNotes.map(() => Infinity)];
  for (const fromNote of fromNotes) {
    for (let count = toNotes.length; count > 0; count -= 1) {
      const distance = Math.abs(fromNote - toNotes[count - 1]);
      movements[count] = distance + Math.min(movements[count], movements[count - 1]);
    }
    movements[0] = Infinity;
  }
  return movements[toNotes.length];
}
