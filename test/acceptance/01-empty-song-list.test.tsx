import { screen } from '@testing-library/react-native';

import { launchApp, openTab } from '../support/app';

it('shows "No songs yet" and a New song button on a fresh install', async () => {
  await launchApp();

  await openTab('Song');

  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New song' })).toBeEnabled();
});
