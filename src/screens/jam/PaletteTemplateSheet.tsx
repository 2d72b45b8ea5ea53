import { type ReactElement, useState } from 'react';

import { PaletteTemplateRow } from './PaletteTemplateRow';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePads } from '../../hooks/useStores';
import { type ChordTemplate, listPaletteTemplates } from '../../music/chordTemplates';
import { getChordColor } from '../../theme/chordColors';
import { formatCount } from '../../utils/text';

interface PaletteTemplateSheetProps {
  /** Offered while the palette is empty. */
  onAddFirstPad: () => void;
  onClose: () => void;
}

export function PaletteTemplateSheet({
  onAddFirstPad,
  onClose,
}: PaletteTemplateSheetProps): ReactElement {
  const padCount = usePads((state) => state.pads.length);
  const setPalette = usePads((state) => state.setPalette);
  const { runAction } = useAsyncAction();
  const [templates] = useState(listPaletteTemplates);
  const [unconfirmedTemplate, setUnconfirmedTemplate] = useState<ChordTemplate | null>(null);

  function applyTemplate({ voicings }: ChordTemplate): void {
    void runAction("Couldn't add the chords", async () => {
      await setPalette(
        voicings.map(({ id, root }) => ({ voicingId: id, color: getChordColor(root) })),
      );
      onClose();
    });
  }

  const selectTemplate = padCount === 0 ? applyTemplate : setUnconfirmedTemplate;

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
        {templates.map((template) => (
          <PaletteTemplateRow key={template.id} template={template} onSelect={selectTemplate} />
        ))}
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
