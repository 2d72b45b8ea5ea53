/** Other words that find a mood, keyed by the lower-case mood. */
const SYNONYMS_BY_MOOD: Partial<Record<string, string[]>> = {
  bright: ['happy', 'cheerful'],
  sweet: ['happy', 'warm'],
  shimmering: ['hopeful'],
  wistful: ['sad', 'moody'],
  dreamy: ['calm', 'soft', 'romantic'],
  mellow: ['calm', 'soft', 'warm', 'jazzy'],
  soulful: ['jazzy'],
  smoky: ['jazzy', 'moody'],
  funky: ['jazzy'],
  bold: ['rock', 'heavy'],
  gritty: ['rock', 'angry'],
  dramatic: ['epic'],
  tense: ['scary'],
  eerie: ['scary', 'spooky'],
  mysterious: ['spooky'],
};

/** Returns `mood` and its synonyms in lower case. */
export function listMoodWords(mood: string): string[] {
  const word = mood.toLowerCase();
  return [word, ...(SYNONYMS_BY_MOOD[word] ?? [])];
}
