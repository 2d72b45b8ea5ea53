import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, runAndSettle } from './app';
import { launchChordFactory } from './chordFactory';
import { openDataStores } from './dataStores';

export async function launchBuilder(options = {}) {
  const services = await launchChordFactory(options);
  await pressButton(/^Build/);
  return services;
}

/** Opens the factory C major triad: 60, 64, 67. */
export async function launchFactoryVoicingEditor(options = {}) {
  const services = await launchChordFactory(options);
  await pressButton('C, Bright · close');
  return services;
}

export async function launchCustomVoicingEditor(voicing, options = {}) {
  const services = await launchChordFactory({ ...options, customVoicings: [voicing] });
  await pressControl('switch', 'My Chords');
  await pressButton(new RegExp(`^${voicing.name},`));
  return services;
}

/** Also reaches the keys outside the viewport, to which a user would scroll first. */
export async function pressKeys(...noteNames) {
  for (const noteName of noteNames) {
    const key = screen.getByLabelText(noteName, { includeHiddenElements: true });
    await runAndSettle(() => fireEvent.press(key));
  }
}

export function listActiveKeyNames() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map((key) => key.props.accessibilityLabel);
}

/** Reads the custom voicings back from SQLite. */
export async function readCustomVoicings(services) {
  const { voicingStore } = await openDataStores(services.sqlite);
  return voicingStore.getState().customVoicings;
}
