import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { App } from '../../App';
import { createDataStores } from '../../src/store/dataStores';
import { SETTINGS_STORAGE_KEY } from '../../src/store/settingsStore';
import { getChordColor } from '../../src/theme/chordColors';
import { createFakeAudio } from '../audio.fake';
import { createFakeMidiOut } from '../midi.fake';
import { createTestServices } from './testServices';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 820, height: 1180, scale: 2, fontScale: 1 };

const SETTLE_DURATION_MS = 50;

/** Lets the current test log errors, which otherwise fail it. */
export function allowConsoleErrors() {
  jest
    .mocked(console.error)
    .mockClear()
    .mockImplementation(() => undefined);
}

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action` inside `act`, then lets the promises, effects and timers that it started finish. */
export async function runAndSettle(action) {
  await act(async () => {
    action();
  });
  await advanceTime();
  await advanceTime();
}

async function storeRecords(services, { songs, customVoicings, padVoicingIds }) {
  if (songs.length + customVoicings.length + padVoicingIds.length === 0) return;
  const stores = await createDataStores(services.openSqlDatabase, () => new Date());
  await stores.voicingStore.getState().addVoicings(customVoicings);
  for (const song of songs) await stores.songListStore.getState().addSong(song);
  const palette = padVoicingIds.map((voicingId) => ({ voicingId, color: getChordColor(0) }));
  await stores.padStore.getState().setPalette(palette);
}

async function renderApp(services) {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}

/** Stores the given records and settings, renders the whole app and returns its services. */
export async function launchApp({
  services = createTestServices(),
  isPro = false,
  window = PHONE_WINDOW,
  settings = {},
  songs = [],
  customVoicings = [],
  padVoicingIds = [],
} = {}) {
  Dimensions.set({ window, screen: window });
  await storeRecords(services, { songs, customVoicings, padVoicingIds });
  const settingsJson = JSON.stringify({ isTourCompleted: true, ...settings });
  await services.keyValueStorage.setItem(SETTINGS_STORAGE_KEY, settingsJson);
  if (isPro) await services.billing.setPurchase('monthly');
  return renderApp(services);
}

/** Starts a new app on the stored data of `services` and returns the new services. */
export async function restartApp(services, overrides = {}) {
  screen.unmount();
  return renderApp({
    ...services,
    audio: createFakeAudio(),
    midiOut: createFakeMidiOut(),
    ...overrides,
  });
}

/** Mounts the app again in the same runtime, as Android does when it recreates the activity. */
export async function remountApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function enterText(label, text) {
  const input = screen.getByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(input, text));
}
