import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ImportModeSheet } from './ImportModeSheet';
import { ImportSummarySheet } from './ImportSummarySheet';
import type { FileImport } from './useFileImport';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';

export function ImportStepView({ fileImport }: { fileImport: FileImport }): ReactElement | null {
  const { step, isPending, confirmImport, closeImport } = fileImport;

  switch (step.kind) {
    case 'idle':
      return null;
    case 'analysis':
      return (
        <View className="absolute inset-x-4 bottom-4 gap-2.5 rounded-card border border-secondary/40 bg-control p-4">
          <AppText variant="control" numberOfLines={1}>
            Reading {step.fileName}
          </AppText>
          <ProgressBar accessibilityLabel="Import progress" progress={step.progress} />
        </View>
      );
    case 'modeChoice':
      return (
        <ImportModeSheet
          fileName={step.fileName}
          candidates={step.candidates}
          isBusy={isPending}
          onImport={confirmImport}
          onClose={closeImport}
        />
      );
    case 'summary':
      return <ImportSummarySheet result={step.result} onClose={closeImport} />;
  }
}
