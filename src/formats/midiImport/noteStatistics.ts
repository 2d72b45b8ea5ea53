import type { NoteEvent } from '../../types/arrangement';

// Each function takes at least one note.

export function getMinStartTick(notes: readonly NoteEvent[]): number {
  return notes.reduce((startTick, note) => Math.min(startTick, note.startTick), Infinity);
}

export function getMaxEndTick(notes: readonly NoteEvent[]): number {
  return notes.reduce((endTick, note) => Math.max(endTick, note.startTick + note.durationTicks), 0);
}

export function getMeanVelocity(notes: readonly NoteEvent[]): number {
  return Math.round(notes.reduce((total, note) => total + note.velocity, 0) / notes.length);
}
