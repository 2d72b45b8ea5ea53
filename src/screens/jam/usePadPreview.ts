import { useJamSound } from './useJamSound';
import { useStores } from '../../hooks/useStores';
import type { Voicing } from '../../types/voicing';

/** Plays a voicing with Jam's sound, without sending MIDI or recording a press. */
export function usePadPreview(): (voicing: Voicing) => void {
  const { previews } = useStores().playback;
  const { strumFeel, instrument } = useJamSound();

  return ({ id, notes }) => previews.playChord(id, { notes, strumFeel, instrument });
}
