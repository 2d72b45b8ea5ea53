export function assertUniqueIds(records: readonly { id: string }[]): void {
  const seenIds = new Set<string>();
  for (const { id } of records) {
    if (seenIds.has(id)) {
      throw new RangeError(`Duplicate id "${id}"`);
    }
    seenIds.add(id);
  }
}

export function assertKnownVoicing(
  { voicingId }: { voicingId: string | null },
  hasVoicing: (voicingId: string) => boolean,
): void {
  if (voicingId !== null && !hasVoicing(voicingId)) {
    throw new RangeError(`Unknown voicingId "${voicingId}"`);
  }
}

export function collectIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}
