import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { fillLastBar } from '../../../music/song/sectionEdits';
import { countMissingBeats } from '../../../music/timing';
import type { Section } from '../../../types/song';
import { formatCount } from '../../../utils/text';

interface MissingBeatsNoticeProps {
  section: Section;
  beatsPerBar: number;
}

export function MissingBeatsNotice({
  section,
  beatsPerBar,
}: MissingBeatsNoticeProps): ReactElement | null {
  const editSong = useSongEdit();
  const missingBeatCount = countMissingBeats(section, { timeSigNum: beatsPerBar });
  if (missingBeatCount === 0) return null;

  return (
    <Notice message={`The last bar is ${formatCount(missingBeatCount, 'beat')} short.`}>
      <Button
        label="Fill"
        accessibilityLabel="Fill the last bar"
        onPress={() => editSong((song) => fillLastBar(song, section.id))}
      />
    </Notice>
  );
}
