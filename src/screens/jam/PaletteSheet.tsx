import type { ReactElement } from 'react';

import { JamMenu } from './JamMenu';
import { PadSheet } from './PadSheet';
import { PadVoicingPicker } from './PadVoicingPicker';
import { PaletteTemplateSheet } from './PaletteTemplateSheet';

export type PaletteSheetRequest =
  | { kind: 'menu' }
  | { kind: 'templates' }
  | { kind: 'addPad'; slot: number }
  | { kind: 'editPad'; padId: string };

interface PaletteSheetProps {
  request: PaletteSheetRequest;
  onOpenSheet: (request: PaletteSheetRequest) => void;
  onClose: () => void;
}

/** The sheets that edit the palette. Opening one replaces the previous one. */
export function PaletteSheet({ request, onOpenSheet, onClose }: PaletteSheetProps): ReactElement {
  switch (request.kind) {
    case 'menu':
      return (
        <JamMenu
          onAddPad={(slot) => onOpenSheet({ kind: 'addPad', slot })}
          onEditPad={(padId) => onOpenSheet({ kind: 'editPad', padId })}
          onOpenTemplates={() => onOpenSheet({ kind: 'templates' })}
          onClose={onClose}
        />
      );
    case 'templates':
      return (
        <PaletteTemplateSheet
          onAddFirstPad={() => onOpenSheet({ kind: 'addPad', slot: 0 })}
          onClose={onClose}
        />
      );
    case 'addPad':
      return <PadVoicingPicker slot={request.slot} onClose={onClose} />;
    case 'editPad':
      return <PadSheet padId={request.padId} onClose={onClose} />;
  }
}
