import type { SongSummary } from '../../types/song';
import { formatCount } from '../../utils/text';

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function describeSongSummary({ sectionCount, updatedAt }: SongSummary): string {
  return `${formatCount(sectionCount, 'section')} · ${DATE_FORMAT.format(new Date(updatedAt))}`;
}
