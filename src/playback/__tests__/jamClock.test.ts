import {
  buildPadConfiguration,
  buildTriadSong,
  createPlaybackHarness,
  USB_OUTPUT,
} from '../../../test/support/playbackHarness';
import { getStrumFeel } from '../../seed/factoryPresets';

async function startJamClock() {
  const harness = createPlaybackHarness();
  harness.transport.startJamClock(125);
  await harness.clock.advanceTime(100);
  return harness;
}

async function startJamClockWithHeldPad() {
  const harness = await startJamClock();
  harness.pads.configure(
    buildPadConfiguration({ isSustainEnabled: true, strumFeel: getStrumFeel('harp') }),
  );
  harness.pads.setFocused(true);
  harness.pads.press('c', 100);
  return harness;
}

describe("Jam's MIDI clock", () => {
  it('runs from Start to Stop with timers suspended', async () => {
    const { clock, midiOut, transport } = await startJamClock();
    clock.setTimersSuspended(true);
    await clock.advanceTime(29_920);
    transport.stop();
    expect(midiOut.getSentMessages().map(({ type }) => type)).toEqual([
      'start',
      ...Array(1500).fill('clock'),
      'stop',
    ]);
  });

  it('does not count as a playing song', async () => {
    const { store } = await startJamClock();
    expect(store.getState()).toMatchObject({ isJamClockRunning: true, status: 'stopped' });
  });

  it('changes tempo on the next beat', async () => {
    const { clock, transport, getPulseIntervalsMs } = await startJamClock();
    transport.setJamTempo(100);
    await clock.advanceTime(2000);
    expect(getPulseIntervalsMs().slice(0, 48)).toEqual([
      ...Array(24).fill(20),
      ...Array(24).fill(25),
    ]);
  });

  it('is not disturbed by pads', async () => {
    const { clock, pads, getPulseIntervalsMs } = await startJamClock();
    pads.configure(buildPadConfiguration());
    pads.setFocused(true);
    pads.press('c', 100);
    pads.cancel('c');
    await clock.advanceTime(940);
    expect(getPulseIntervalsMs()).toEqual(Array(50).fill(20));
  });

  it('leaves a held pad sounding when it stops mid-strum', async () => {
    const { clock, transport, getSoundingNotes } = await startJamClockWithHeldPad();
    transport.stop();
    await clock.advanceTime(2000);
    expect(getSoundingNotes()).toEqual([60, 64, 67]);
  });

  it('leaves a held pad sounding when its tempo changes', async () => {
    const { clock, transport, getSoundingNotes } = await startJamClockWithHeldPad();
    transport.setJamTempo(100);
    await clock.advanceTime(2000);
    expect(getSoundingNotes()).toEqual([60, 64, 67]);
  });

  it('stops when no output has clock on', async () => {
    const { store, updateRouting } = await startJamClock();
    updateRouting({ outputs: [{ ...USB_OUTPUT, clockOut: false }] });
    expect(store.getState().isJamClockRunning).toBe(false);
  });

  it('is replaced by a song', async () => {
    const { clock, store, transport } = await startJamClock();
    transport.playSong(buildTriadSong(['c']), 0);
    await clock.advanceTime(100);
    expect(store.getState()).toMatchObject({ isJamClockRunning: false, status: 'playing' });
  });
});
