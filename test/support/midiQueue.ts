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

/** Models the native MidiScheduler. A message counts as sent once `getTimeMs` reaches it. */
export function createMidiQueue(getTimeMs: () => number) {
  const sentMessages: MidiMessage[] = [];
  const liveMessages = new WeakSet<MidiMessage>();
  let pendingMessages: MidiMessage[] = [];
  /** As a receiver tracks them. */
  let soundingNotes: SoundingNote[] = [];
  /** Tracked without the live messages. */
  let transportNotes: SoundingNote[] = [];

  function sendDueMessages() {
    const dueCount = countMessagesDueBy(getTimeMs());
    for (const message of pendingMessages.splice(0, dueCount)) {
      sentMessages.push(message);
      soundingNotes = trackNotes(soundingNotes, message);
      if (!liveMessages.has(message)) transportNotes = trackNotes(transportNotes, message);
    }
  }

  function countMessagesDueBy(timeMs: number) {
    if (pendingMessages.length === 0 || pendingMessages[0].timestampMs > timeMs) return 0;
    return pendingMessages.findLastIndex(({ timestampMs }) => timestampMs <= timeMs) + 1;
  }

  function addMessage(message: MidiMessage, isLive = false) {
    sendDueMessages();
    if (isLive) liveMessages.add(message);
    pendingMessages.splice(countMessagesDueBy(message.timestampMs), 0, message);
  }

  function endNotes(notes: SoundingNote[], timestampMs: number) {
    for (const note of notes) addMessage({ type: 'noteOff', ...note, timestampMs });
  }

  function cancelTransportMessages(fromMs: number) {
    sendDueMessages();
    pendingMessages = pendingMessages.filter(
      (message) => liveMessages.has(message) || message.timestampMs < fromMs,
    );
    const transportMessages = pendingMessages.filter((message) => !liveMessages.has(message));
    endNotes(transportMessages.reduce(trackNotes, transportNotes), fromMs);
  }

  function removeOutput(outputId: string) {
    const isRetained = (item: { outputId: string }) => item.outputId !== outputId;
    sendDueMessages();
    pendingMessages = pendingMessages.filter(isRetained);
    soundingNotes = soundingNotes.filter(isRetained);
    transportNotes = transportNotes.filter(isRetained);
  }

  function closeOutput(outputId: string) {
    const notes = getSnapshot().soundingNotes.filter((note) => note.outputId === outputId);
    removeOutput(outputId);
    endNotes(notes, getTimeMs());
  }

  function getSnapshot() {
    sendDueMessages();
    return { sentMessages, pendingMessages, soundingNotes };
  }

  return { addMessage, cancelTransportMessages, removeOutput, closeOutput, getSnapshot };
}
