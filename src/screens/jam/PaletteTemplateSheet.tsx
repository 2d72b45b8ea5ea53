import { type ReactElement, useEffect, useState } from 'react';

import { useJamSound } from './useJamSound';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Sheet } from '../../components/Sheet';
import { ChordTemplateRow } from '../../components/voicing/ChordTemplateRow';
import { isVoicingLocked } from '../../entitlement/locks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro, usePads, usePlaybackState, useStores } from '../../hooks/useStores';
import { arrangeSequencePreview } from '../../music/arrangement/previews';
import { type ChordTemplate, listPaletteTemplates } from '../../music/chordTemplates';
import { DEFAULT_METER, DEFAULT_TEMPO } from '../../music/song/songRecords';
import { FACTORY_VOICINGS_BY_ID } from '../../seed/factoryVoicings';
import { getChordColor } from '../../theme/chordColors';
import { formatCount } from '../../utils/text';

const PREVIEW_BEATS_PER_CHORD = 2;

interface PaletteTemplateSheetProps {
  /** Offered while the palette is empty. */
  onAddFirstPad: () => void;
  onClose: () => void;
}

export function PaletteTemplateSheet({
  onAddFirstPad,
  onClose,
}: PaletteTemplateSheetProps): ReactElement {
  const { previews } = useStores().playback;
  const { instrument, strumFeel } = useJamSound();
  const activePreviewId = usePlaybackState((state) => state.activePreviewId);
  const padCount = usePads((state) => state.pads.length);
  const setPalette = usePads((state) => state.setPalette);
  const isPro = useIsPro();
  const runWhenUnlocked = useProGate();
  const { runAction } = useAsyncAction();
  const [templates] = useState(listPaletteTemplates);
  const [unconfirmedTemplate, setUnconfirmedTemplate] = useState<ChordTemplate | null>(null);

  useEffect(() => previews.stop, [previews]);

  function playTemplate({ id, voicings }: ChordTemplate): void {
    const settings = { ...DEFAULT_METER, tempo: DEFAULT_TEMPO, instrument };
    const cards = voicings.map((voicing) => ({
      voicingId: voicing.id,
      beats: PREVIEW_BEATS_PER_CHORD,
      strumFeelId: strumFeel.id,
    }));
    previews.playArrangement(id, arrangeSequencePreview(settings, cards, FACTORY_VOICINGS_BY_ID));
  }

  function applyTemplate({ voicings }: ChordTemplate): void {
    void runAction("Couldn't add the chords", async () => {
      await setPalette(
        voicings.map(({ id, root }) => ({ voicingId: id, color: getChordColor(root) })),
      );
      onClose();
    });
  }

  function renderTemplate(template: ChordTemplate): ReactElement {
    const isLocked = isVoicingLocked(template, isPro);
    const isPlaying = template.id === activePreviewId;
    const selectTemplate = padCount === 0 ? applyTemplate : setUnconfirmedTemplate;
    return (
      <ChordTemplateRow
        key={template.id}
        template={template}
        isPlaying={isPlaying}
        onTogglePreview={isPlaying ? previews.stop : () => playTemplate(template)}
      >
        <Button
          label="Use"
          accessibilityLabel={`Use ${template.name}`}
          isLocked={isLocked}
          onPress={() => runWhenUnlocked('voicing', isLocked, () => selectTemplate(template))}
        />
      </ChordTemplateRow>
    );
  }

  return (
    <>
      <Sheet
        title="Starters"
        subtitle="Pick a mood. Its chords sound good together."
        footer={
          padCount === 0 && (
            <Button label="Pick my own chords" icon="piano" onPress={onAddFirstPad} />
          )
        }
        onClose={onClose}
      >
        {templates.map(renderTemplate)}
      </Sheet>
      {unconfirmedTemplate && (
        <ConfirmDialog
          title="Replace your pads?"
          message={`${unconfirmedTemplate.name} takes the place of your ${formatCount(padCount, 'pad')}. Your songs stay as they are.`}
          confirmLabel="Replace"
          isDestructive
          onConfirm={() => applyTemplate(unconfirmedTemplate)}
          onCancel={() => setUnconfirmedTemplate(null)}
        />
      )}
    </>
  );
}
