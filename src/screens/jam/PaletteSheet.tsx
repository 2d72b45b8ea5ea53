import type { ReactElement } from 'react';

import { JamMenuSheet } from './JamMenuSheet';
import { PadSheet } from './PadSheet';
import { PadVoicingPicker } from './PadVoicingPicker';
import { PaletteTemplateSheet } from './PaletteTemplateSheet';

export type PaletteSheetRequest =
  | { type: 'menu' }
  | { type: 'templates' }
  | { type: 'addPad'; slot: number }
  | { type: 'editPad'; padId: string };

interface PaletteSheetProps {
  request: PaletteSheetRequest;
  onOpenSheet: (request: PaletteSheetRequest) => void;
  onClose: () => void;
}

/** The sheets that edit the palette. Opening one replaces the previous one. */
export function PaletteSheet({ request, onOpenSheet, onClose }: PaletteSheetProps): ReactElement {
  switch (request.type) {
    case 'menu':
      return (
        <JamMenuSheet
          onAddPad={(slot) => onOpenSheet({ type: 'addPad', slot })}
          onEditPad={(padId) => onOpenSheet({ type: 'editPad', padId })}
          onOpenTemplates={() => onOpenSheet({ type: 'templates' })}
          onClose={onClose}
        />
      );
    case 'templates':
      return (
        <PaletteTemplateSheet
          onAddFirstPad={() => onOpenSheet({ type: 'addPad', slot: 0 })}
          onClose={onClose}
        />
      );
    case 'addPad':
      return <PadVoicingPicker slot={request.slot} onClose={onClose} />;
    case 'editPad':
      return <PadSheet padId={request.padId} onClose={onClose} />;
  }
}
