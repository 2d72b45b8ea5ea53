export interface SoundingNote {
  outputId: string;
  /** 1-16. */
  channel: number;
  note: number;
}

export type MidiMessageBody =
  | { type: 'noteOn'; channel: number; note: number; velocity: number }
  | { type: 'noteOff'; channel: number; note: number }
  | { type: 'songPosition'; sixteenthCount: number }
  | { type: 'clock' | 'start' | 'stop' | 'continue' | 'allNotesOff' };

export type MidiMessage = MidiMessageBody & { outputId: string; timestampMs: number };

function trackNotes(notes: SoundingNote[], message: MidiMessage): SoundingNote[] {
  if (message.type === 'allNotesOff') {
    return notes.filter(({ outputId }) => outputId !== message.outputId);
  }
  if (message.type !== 'noteOn' && message.type !== 'noteOff') return notes;

  const { outputId, channel, note } = message;
  const otherNotes = notes.filter(
    (other) => other.outputId !== outputId || other.channel !== channel || other.note !== note,
  );
  return message.type === 'noteOn' ? [...otherNotes, { outputId, channel, note }] : otherNotes;
}

/** Models the native MidiMessageQueue. A message counts as sent once `getTimeMs` reaches it. */
export function createMidiQueue(getTimeMs: () => number) {
  const sentMessages: MidiMessage[] = [];
  let pendingMessages: MidiMessage[] = [];
  let soundingNotes: SoundingNote[] = [];

  function sendDueMessages() {
    const dueCount = countMessagesDueBy(getTimeMs());
    for (const message of pendingMessages.splice(0, dueCount)) {
      sentMessages.push(message);
      soundingNotes = trackNotes(soundingNotes, message);
    }
  }

  function countMessagesDueBy(timeMs: number) {
    if (pendingMessages.length === 0 || pendingMessages[0].timestampMs > timeMs) return 0;
    return pendingMessages.findLastIndex(({ timestampMs }) => timestampMs <= timeMs) + 1;
  }

  function addMessage(message: MidiMessage) {
    sendDueMessages();
    pendingMessages.splice(countMessagesDueBy(message.timestampMs), 0, message);
  }

  /** Applies to every output when `outputId` is omitted. */
  function cancelMessages(fromMs: number, outputId?: string) {
    const isAffected = (item: { outputId: string }) =>
      outputId === undefined || item.outputId === outputId;
    sendDueMessages();
    pendingMessages = pendingMessages.filter(
      (message) => !isAffected(message) || message.timestampMs < fromMs,
    );
    for (const note of pendingMessages.reduce(trackNotes, soundingNotes).filter(isAffected)) {
      addMessage({ type: 'noteOff', ...note, timestampMs: fromMs });
    }
  }

  function removeOutput(outputId: string) {
    sendDueMessages();
    pendingMessages = pendingMessages.filter((message) => message.outputId !== outputId);
    soundingNotes = soundingNotes.filter((note) => note.outputId !== outputId);
  }

  function getSnapshot() {
    sendDueMessages();
    return { sentMessages, pendingMessages, soundingNotes };
  }

  return { addMessage, cancelMessages, removeOutput, getSnapshot };
}
