import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { canRefitSongToMeter, refitSongToMeter, setSongMeter } from '../../../music/song/songEdits';
import { formatMeter } from '../../../music/timing';
import { TIME_SIG_NUM_RANGE } from '../../../types/limits';
import type { Meter, Song } from '../../../types/song';
import { listIntegers } from '../../../utils/numbers';

const BEAT_UNITS = [
  { timeSigDen: 4, label: 'Quarter note' },
  { timeSigDen: 8, label: 'Eighth note' },
] as const;

const METER_DESCRIPTIONS: Record<string, string> = {
  '2/4': 'A march: left, right',
  '3/4': 'A waltz: one, two, three',
  '4/4': 'Most pop, rock and dance music',
  '5/4': 'Restless, with one extra step',
  '6/4': 'Broad and unhurried',
  '7/4': 'Long and off-centre',
  '2/8': 'Short and snappy',
  '3/8': 'A quick, light waltz',
  '4/8': 'A quick, even count',
  '5/8': 'A quick, uneven skip',
  '6/8': 'A swaying ballad',
  '7/8': 'A driving, uneven groove',
};

interface MeterSheetProps {
  song: Song;
  onClose: () => void;
}

export function MeterSheet({ song, onClose }: MeterSheetProps): ReactElement {
  const editSong = useSongEdit();
  const [meter, setMeter] = useState<Meter>({
    timeSigNum: song.timeSigNum,
    timeSigDen: song.timeSigDen,
  });
  const [shouldRefit, setShouldRefit] = useState(true);
  const meterText = formatMeter(meter);

  function applyMeter(): void {
    const changeMeter = shouldRefit ? refitSongToMeter : setSongMeter;
    if (editSong((currentSong) => changeMeter(currentSong, meter))) onClose();
  }

  return (
    <Sheet
      title="Time signature"
      subtitle={`${meterText} · ${METER_DESCRIPTIONS[meterText]}`}
      footer={<Button label={`Use ${meterText}`} variant="primary" onPress={applyMeter} />}
      onClose={onClose}
    >
      <SectionLabel label="Beats in a bar" />
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {listIntegers(TIME_SIG_NUM_RANGE).map((timeSigNum) => (
          <Chip
            key={timeSigNum}
            role="radio"
            label={String(timeSigNum)}
            accessibilityLabel={`${timeSigNum} beats in a bar`}
            isSelected={timeSigNum === meter.timeSigNum}
            onPress={() => setMeter({ ...meter, timeSigNum })}
          />
        ))}
      </View>
      <SectionLabel label="Each beat is" />
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {BEAT_UNITS.map(({ timeSigDen, label }) => (
          <Chip
            key={timeSigDen}
            role="radio"
            label={label}
            isSelected={timeSigDen === meter.timeSigDen}
            onPress={() => setMeter({ ...meter, timeSigDen })}
          />
        ))}
      </View>
      {canRefitSongToMeter(song, meter) && (
        <RowGroup>
          <SwitchRow
            title="Fit chords to the new bar"
            description={`A chord of ${song.timeSigNum} beats becomes ${meter.timeSigNum} beats long`}
            value={shouldRefit}
            onChange={setShouldRefit}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
