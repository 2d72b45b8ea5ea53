import { openDataStores } from './dataStores';
import { launchEditor } from './songEditor';
import { getCardVoicing } from '../../src/music/song/songQueries';
import type { Song } from '../../src/types/song';

/** Opens `song` in the editor. The result reads its first section as it would be after a restart. */
export async function launchSectionEditor(song: Song, options = {}) {
  const services = await launchEditor(song, options);

  async function readSection() {
    const { songListStore, voicingStore } = await openDataStores(services.sqlite);
    const [section] = (await songListStore.getState().loadSong(song.id)).sections;
    const { voicingsById } = voicingStore.getState();
    const voicings = section.cards.map((card) => getCardVoicing(card, voicingsById));
    const chordNames = voicings.map((voicing) => voicing?.name ?? 'Rest').join(' ');
    return { ...section, voicings, chordNames };
  }

  return { ...services, readSection };
}
