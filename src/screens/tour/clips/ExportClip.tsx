import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MidiTrackDrawing } from './MidiTrackDrawing';
import { PlayheadLine } from './PlayheadLine';
import { TouchIndicator } from './TouchIndicator';
import { AppText } from '../../../components/AppText';
import { EXPORT_FORMATS } from '../../../components/export/exportFormats';
import { Icon } from '../../../components/Icon';
import { RowContent } from '../../../components/RowContent';
import { RowGroup } from '../../../components/RowGroup';
import { CHORD_COLORS } from '../../../theme/chordColors';
import type { Part } from '../../../types/arrangement';
import type { ClipProps } from '../clipTimeline';

const TRACKS: { part: Part; label: string; color: string }[] = [
  { part: 'chords', label: 'Chords', color: CHORD_COLORS[0] },
  { part: 'bass', label: 'Bass', color: CHORD_COLORS[3] },
  { part: 'drums', label: 'Drums', color: CHORD_COLORS[7] },
];

function MidiFileCard({ timeline, frameIndex }: ClipProps): ReactElement {
  const { parts, durationTicks, tempo } = timeline.arrangement;

  return (
    <View className="gap-3 rounded-card border border-border bg-surface p-3.5 tablet:p-5">
      <View>
        <AppText variant="item">Night Drive.mid</AppText>
        <AppText variant="caption" tone="secondary">
          {tempo} BPM · a track for each part
        </AppText>
      </View>
      <View className="h-48 flex-row gap-3 tablet:h-64">
        <View className="justify-around">
          {TRACKS.map(({ part, label }) => (
            <AppText key={part} variant="label" tone="secondary">
              {label}
            </AppText>
          ))}
        </View>
        <View className="flex-1 gap-1.5">
          {TRACKS.map(({ part, color }) => (
            <MidiTrackDrawing
              key={part}
              noteEvents={parts[part]}
              durationTicks={durationTicks}
              color={color}
            />
          ))}
          <PlayheadLine beatIndex={frameIndex} beatCount={timeline.frames.length} tempo={tempo} />
        </View>
      </View>
    </View>
  );
}

/** Taps one export format on each card of the song. */
export function ExportClip({ timeline, frameIndex }: ClipProps): ReactElement {
  const { cardIndex, beatIndex } = timeline.frames[frameIndex];
  const exportedCount = beatIndex === 0 ? cardIndex : cardIndex + 1;

  return (
    <View className="gap-3">
      <MidiFileCard timeline={timeline} frameIndex={frameIndex} />
      <RowGroup>
        {Object.values(EXPORT_FORMATS).map(({ icon, title }, formatIndex) => (
          <RowContent key={title} icon={icon} title={title}>
            <View className="mr-2 items-center justify-center">
              {formatIndex < exportedCount ? (
                <Icon name="check-circle" tone="success" />
              ) : (
                <Icon name="export-variant" tone="secondary" />
              )}
              {formatIndex === cardIndex && (
                <View className="absolute">
                  <TouchIndicator />
                </View>
              )}
            </View>
          </RowContent>
        ))}
      </RowGroup>
    </View>
  );
}
