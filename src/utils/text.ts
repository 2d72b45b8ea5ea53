export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and keeps at most `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text.trim()).slice(0, maxLength).join('').trimEnd();
}

/** Formats a count with a regular English noun: "1 bar", "2,000 chords". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
