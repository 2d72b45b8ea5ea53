import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { StorageError } from '../../database/storageError';
import { describeFailure } from '../../services/failureMessages';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

function getFailureText(error: unknown): { title: string; message: string } {
  if (!(error instanceof StorageError)) {
    return { title: 'Something went wrong', message: 'Your songs and chords are safe.' };
  }
  if (error.code === 'newerVersion') {
    return {
      title: 'Update Chordlark',
      message:
        'Your songs were saved by a newer version. They are safe, and will open after you update.',
    };
  }
  return { title: "Couldn't open your songs", message: describeFailure(error) };
}

export function FailureView({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <EmptyState icon="alert-circle-outline" {...getFailureText(error)}>
        <Button label="Try again" variant="primary" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
