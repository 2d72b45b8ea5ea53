import { writeOutputSettings } from '../../src/store/midiOutputSettings';
import { USB_PORT } from '../midi.fake';
import { launchApp, runAndSettle } from '../support/app';
import { listNoteOnMessages, PAD_HEIGHT, pressPadWithStylus, tapPad } from '../support/pads';
import { createTestServices } from '../support/testServices';

async function launchWithUsbHost() {
  const services = createTestServices();
  await writeOutputSettings(services.keyValueStorage, {
    [USB_PORT.id]: { channel: 5, clockOut: false, enabled: true },
  });
  await launchApp({ services, padVoicingIds: ['c-major-close'] });
  await runAndSettle(() => services.midiOut.connectOutput(USB_PORT));
  return services.midiOut;
}

describe('a pad press with a USB host connected', () => {
  it('sends a note-on for each note on the chosen channel', async () => {
    const midiOut = await launchWithUsbHost();
    await tapPad(0);
    expect(listNoteOnMessages(midiOut)).toMatchObject([
      { outputId: USB_PORT.id, channel: 5, note: 60 },
      { outputId: USB_PORT.id, channel: 5, note: 64 },
      { outputId: USB_PORT.id, channel: 5, note: 67 },
    ]);
  });

  it('has velocity 127 at the top of the pad and 40 at the bottom', async () => {
    const midiOut = await launchWithUsbHost();
    await tapPad(0, 0);
    await tapPad(0, PAD_HEIGHT);
    const velocities = listNoteOnMessages(midiOut).map(({ velocity }) => velocity);
    expect(velocities).toEqual([127, 127, 127, 40, 40, 40]);
  });

  it('takes its velocity from a pressure that varies', async () => {
    const midiOut = await launchWithUsbHost();
    await pressPadWithStylus(0, 0.9);
    await pressPadWithStylus(0, 0.2);
    expect(listNoteOnMessages(midiOut).at(-1)?.velocity).toBe(57);
  });
});
