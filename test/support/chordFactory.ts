import { screen } from '@testing-library/react-native';

import { launchApp, openTab } from './app';

const ROW_PLAY_LABEL_PATTERN = /^Play (.+), [\w ]+$/;

export async function launchChordFactory(options = {}) {
  const services = await launchApp(options);
  await openTab('Chord Factory');
  return services;
}

/** Returns a getter for the notes of each chord that is auditioned after this call. */
export function spyOnAuditions(audio) {
  const auditionChord = jest.spyOn(audio.synth, 'auditionChord');
  return () => auditionChord.mock.calls.map(([chord]) => chord.notes.map(({ note }) => note));
}

/** The names of the mounted rows of the visible voicing list, in list order. */
export function listVoicingNames() {
  return screen
    .queryAllByRole('button', { name: ROW_PLAY_LABEL_PATTERN })
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map((button) => button.props.accessibilityLabel.replace(ROW_PLAY_LABEL_PATTERN, '$1'));
}

/** FlashList recycles cells, so tree order differs from list order. */
function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}
