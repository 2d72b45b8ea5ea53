import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { USB_PORT } from '../../../../test/midi.fake';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../../test/support/app';
import { runAccessibilityAction } from '../../../../test/support/interactions';
import {
  emitPadTouch,
  listPadLabels,
  longPressPad,
  pressPad,
  releasePad,
  tapPad,
} from '../../../../test/support/pads';
import { buyPlan } from '../../../../test/support/paywall';
import { createTestServices } from '../../../../test/support/testServices';
import { writeOutputSettings } from '../../../store/midiOutputSettings';

const padVoicingIds = ['c-major-close', 'd-minor-close'];

async function launchWithMidi({ isSustainEnabled = false, clockOut = false } = {}) {
  const services = createTestServices();
  await writeOutputSettings(services.keyValueStorage, {
    [USB_PORT.id]: { channel: 1, clockOut, enabled: true },
  });
  services.midiOut.connectOutput(USB_PORT);
  await launchApp({
    services,
    padVoicingIds,
    settings: { isSustainEnabled, hasAutoEnabledSustain: true },
  });
  const listSoundingNotes = () => services.midiOut.getSoundingNotes().map(({ note }) => note);
  return { ...services, listSoundingNotes };
}

function getPad(name: string) {
  return screen.getByRole('button', { name: `${name} pad` });
}

describe('a press on an idle, loaded pad', () => {
  it('starts a player without waiting for a promise or timer', async () => {
    const { audio } = await launchApp({ padVoicingIds });
    await act(async () => {
      emitPadTouch(0, 'down');
      // Delivers the worklet's call to the JavaScript thread.
      jest.runAllTicks();
      expect(audio.getPlayingPlayers()).toHaveLength(1);
    });
  });

  it('mixes nothing', async () => {
    const { audio } = await launchApp({ padVoicingIds });
    const renderChordClip = jest.spyOn(audio.mixer, 'renderChordClip');
    await tapPad(0);
    expect(renderChordClip).not.toHaveBeenCalled();
  });

  it('runs no SQL statement', async () => {
    const { sqlite } = await launchApp({ padVoicingIds });
    sqlite.clearStatements();
    await tapPad(0);
    expect(sqlite.statements).toEqual([]);
  });

  it('does not re-render another pad', async () => {
    await launchApp({ padVoicingIds });
    const previousProps = getPad('Dm').props;
    await tapPad(0);
    expect(getPad('Dm').props === previousProps).toBe(true);
  });

  it('plays the haptic after the sound has started', async () => {
    const { audio, device } = await launchApp({ padVoicingIds });
    jest.mocked(device.playHapticImpact).mockImplementation(() => audio.getPlayingPlayers().length);
    await tapPad(0);
    expect(device.playHapticImpact).toHaveReturnedWith(1);
  });

  it('plays no haptic when haptics are off', async () => {
    const { device } = await launchApp({ padVoicingIds, settings: { isHapticsEnabled: false } });
    await tapPad(0);
    expect(device.playHapticImpact).not.toHaveBeenCalled();
  });
});

describe('without sustain', () => {
  it('keeps the chord sounding after touch-up', async () => {
    const { listSoundingNotes } = await launchWithMidi();
    await tapPad(0);
    expect(listSoundingNotes()).toEqual([60, 64, 67]);
  });

  it('ignores a cancellation that follows touch-up', async () => {
    const { listSoundingNotes } = await launchWithMidi();
    await tapPad(0);
    await runAndSettle(() => emitPadTouch(0, 'cancelled'));
    expect(listSoundingNotes()).toEqual([60, 64, 67]);
  });

  it('ends the chord of a cancelled touch', async () => {
    const { listSoundingNotes } = await launchWithMidi();
    await pressPad(0);
    await runAndSettle(() => emitPadTouch(0, 'cancelled'));
    expect(listSoundingNotes()).toEqual([]);
  });
});

describe('with sustain', () => {
  it('ends only the released one of two held pads', async () => {
    const { listSoundingNotes } = await launchWithMidi({ isSustainEnabled: true });
    await pressPad(0);
    await tapPad(1);
    expect(listSoundingNotes()).toEqual([60, 64, 67]);
  });

  it('keeps a chord sounding while one of two touches remains on its pad', async () => {
    const { listSoundingNotes } = await launchWithMidi({ isSustainEnabled: true });
    await pressPad(0);
    await pressPad(0);
    await releasePad(0, 1);
    expect(listSoundingNotes()).toEqual([60, 64, 67]);
  });

  it('ignores a long-press', async () => {
    await launchApp({ padVoicingIds });
    await pressControl('switch', 'Hold');
    await longPressPad(0);
    expect(screen.queryByText('Replace from Factory')).toBeNull();
  });
});

describe('with a screen reader', () => {
  it('plays a pad on the activate action', async () => {
    const { audio } = await launchApp({ padVoicingIds });
    await runAccessibilityAction('C pad', 'activate');
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  it('plays a pad on an accessibility tap', async () => {
    const { audio } = await launchApp({ padVoicingIds });
    await runAndSettle(() => fireEvent(getPad('C'), 'accessibilityTap'));
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  it('opens the pad sheet even with sustain on', async () => {
    await launchApp({ padVoicingIds, settings: { isSustainEnabled: true } });
    await runAccessibilityAction('C pad', 'longpress');
    expect(screen.getByText('Replace from Factory')).toBeOnTheScreen();
  });
});

describe('an output lost mid-play', () => {
  async function disconnectDuringChord() {
    const services = await launchWithMidi();
    await pressPad(0);
    await runAndSettle(() => services.midiOut.disconnectOutput(USB_PORT.id));
    return services;
  }

  it('is reported once', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await disconnectDuringChord();
    await tapPad(1);
    expect(screen.getByText('MIDI output lost')).toBeOnTheScreen();
    expect(announce.mock.calls).toEqual([['MIDI output lost']]);
  });

  it('does not stop the audio', async () => {
    const { audio } = await disconnectDuringChord();
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  it('changes the status from connected to not connected', async () => {
    const { midiOut } = await launchWithMidi();
    const statusButton = screen.getByRole('button', { name: 'MIDI, connected' });
    await runAndSettle(() => midiOut.disconnectOutput(USB_PORT.id));
    expect(statusButton).toHaveAccessibleName('MIDI, not connected');
  });
});

describe('the clock control', () => {
  it('is absent while no output has clock on', async () => {
    await launchWithMidi();
    expect(screen.queryByRole('button', { name: 'Start MIDI clock' })).toBeNull();
  });

  it('sends Start, clock pulses and Stop', async () => {
    const { midiOut } = await launchWithMidi({ clockOut: true });
    await pressButton('Start MIDI clock');
    await advanceTime(500);
    await pressButton('Stop MIDI clock');
    const messageTypes = new Set(midiOut.getSentMessages().map(({ type }) => type));
    expect([...messageTypes]).toEqual(['start', 'clock', 'stop']);
  });
});

describe('after Pro has lapsed', () => {
  it('locks only the pads with Pro voicings', async () => {
    await launchApp({ padVoicingIds: ['c-major-close', 'c-major7-open'] });
    expect(listPadLabels()).toEqual(['C pad', 'Cmaj7 pad, locked']);
  });

  it('unlocks a pad through the Paywall', async () => {
    await launchApp({ padVoicingIds: ['c-major7-open'] });
    await pressButton('Cmaj7 pad, locked');
    await buyPlan();
    expect(listPadLabels()).toEqual(['Cmaj7 pad']);
  });

  it('uses Up while the stored strum feel is locked', async () => {
    await launchApp({ settings: { jamStrumFeelId: 'harp' } });
    expect(screen.getByRole('button', { name: 'Strum, Up' })).toBeOnTheScreen();
  });
});

it('keeps the screen awake only while Jam has focus', async () => {
  const { device } = await launchApp();
  await openTab('Song');
  expect(jest.mocked(device.setScreenAwake).mock.calls).toEqual([[true], [false]]);
});
