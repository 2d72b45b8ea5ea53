import { type ReactElement, useState } from 'react';

import { AddVoicingSheet } from '../../components/addVoicing/AddVoicingSheet';
import { Button } from '../../components/Button';
import type { Voicing } from '../../types/voicing';

export function AddVoicingButton({ voicing }: { voicing: Voicing }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label="Add to Jam/Song"
        accessibilityLabel="Add to Jam or Song"
        variant="primary"
        onPress={() => setIsSheetOpen(true)}
        className="flex-1"
      />
      {isSheetOpen && <AddVoicingSheet voicing={voicing} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
