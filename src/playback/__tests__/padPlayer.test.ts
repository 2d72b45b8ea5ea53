import * as fc from 'fast-check';

import { slicePcm } from '../../../test/support/audio';
import {
  BLUETOOTH_OUTPUT,
  buildPadConfiguration,
  createPlaybackHarness,
  USB_OUTPUT,
  type PlaybackHarness,
} from '../../../test/support/playbackHarness';
import { getVelocityGain } from '../../audio/velocity';
import { getStrumFeel, STRUM_FEELS } from '../../seed/factoryPresets';
import { listIndexes } from '../../utils/numbers';
import type { PadConfiguration } from '../pads/padConfiguration';

const SIXTEEN_PADS = listIndexes(16).map((index) => ({
  id: `pad-${index}`,
  notes: [48 + index, 52 + index, 55 + index],
}));

async function openJam(overrides: Partial<PadConfiguration> = {}) {
  const harness = createPlaybackHarness();
  harness.pads.configure(buildPadConfiguration(overrides));
  harness.pads.setFocused(true);
  await harness.clock.advanceTime(0);
  return harness;
}

describe('pressing a pad', () => {
  it('starts a loaded player synchronously, without mixing', async () => {
    const { audio, pads } = await openJam();
    const renderChordClip = jest.spyOn(audio.mixer, 'renderChordClip');
    const [loadedPlayer] = audio.getLivePlayers();
    pads.press('c', 100);
    expect(audio.getPlayingPlayers()).toEqual([loadedPlayer]);
    expect(renderChordClip).not.toHaveBeenCalled();
  });

  it('sends every MIDI note before it calls the player', async () => {
    const { audio, pads, getSoundingNotes } = await openJam();
    const play = jest.spyOn(audio.getLivePlayers()[0], 'play').mockImplementation(getSoundingNotes);
    pads.press('c', 100);
    expect(play).toHaveReturnedWith([60, 64, 67]);
  });

  it('sets the volume from the velocity', async () => {
    const { audio, pads } = await openJam();
    pads.press('c', 40);
    expect(audio.getPlayingPlayers()[0].starts[0].volume).toBe(getVelocityGain(40));
  });

  it('sends the velocity and strum offsets to each output on its channel', async () => {
    const { clock, pads, getMessages, updateRouting } = await openJam({
      strumFeel: getStrumFeel('down'),
    });
    updateRouting({ outputs: [USB_OUTPUT, { ...BLUETOOTH_OUTPUT, channel: 5 }] });
    const pressTimeMs = clock.getTimeMs();
    pads.press('c', 77);
    clock.blockThread(100);
    expect(getMessages('noteOn').map(({ channel }) => channel)).toEqual([1, 1, 1]);
    expect(getMessages('noteOn', BLUETOOTH_OUTPUT.id)).toMatchObject([
      { channel: 5, note: 67, velocity: 77, timestampMs: pressTimeMs },
      { channel: 5, note: 64, velocity: 77, timestampMs: pressTimeMs + 16 },
      { channel: 5, note: 60, velocity: 77, timestampMs: pressTimeMs + 32 },
    ]);
  });

  it('flips the direction of the Alternate feel on each press', async () => {
    const { clock, pads, getMessages } = await openJam({ strumFeel: getStrumFeel('alternate') });
    for (const padId of ['c', 'em', 'c']) {
      pads.press(padId, 100);
      await clock.advanceTime(200);
    }
    expect(getMessages('noteOn').map(({ note }) => note)).toEqual([
      60, 64, 67, 71, 67, 64, 60, 64, 67,
    ]);
  });

  it('renders nine different attacks for the nine strum feels', async () => {
    const attacks = new Set<string>();
    for (const strumFeel of STRUM_FEELS) {
      const { audio, pads } = await openJam({ strumFeel });
      pads.press('c', 100);
      attacks.add(slicePcm(audio.getPlayingPlayers()[0].getPcm(), 0, 200).join());
    }
    expect(attacks.size).toBe(9);
  });

  it('restarts a sounding pad from position 0 on the same player', async () => {
    const { audio, clock, pads } = await openJam();
    pads.press('c', 127);
    await clock.advanceTime(300);
    pads.press('c', 127);
    await clock.advanceTime(300);
    expect(audio.getPlayingPlayers()).toMatchObject([
      { volume: 1, starts: [{ positionMs: 0 }, { positionMs: 0 }] },
    ]);
  });

  it('sounds a pad that was pressed before its file was ready', async () => {
    const { audio, clock, pads } = await openJam();
    pads.configure(buildPadConfiguration({ instrument: 'guitar' }));
    pads.press('em', 100);
    await clock.advanceTime(0);
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  it('sends only MIDI while local sound is off', async () => {
    const { audio, pads, getSoundingNotes, updateRouting } = await openJam();
    updateRouting({ isLocalSoundEnabled: false });
    pads.press('c', 100);
    expect(getSoundingNotes()).toEqual([60, 64, 67]);
    expect(audio.getLivePlayers()).toEqual([]);
  });

  it('sounds locally when no output is active, even with local sound off', async () => {
    const { audio, pads, updateRouting } = await openJam();
    updateRouting({ isLocalSoundEnabled: false, outputs: [] });
    pads.press('c', 100);
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });
});

describe('without sustain', () => {
  it('rings for one bar, whenever the touch ends', async () => {
    const { clock, pads, getSoundingNotes } = await openJam();
    pads.press('c', 100);
    pads.release('c');
    await clock.advanceTime(1999);
    expect(getSoundingNotes()).toEqual([60, 64, 67]);
    await clock.advanceTime(1);
    expect(getSoundingNotes()).toEqual([]);
  });

  it('replaces the chord with the next pad, which gets a full bar', async () => {
    const { audio, clock, pads, getSoundingNotes } = await openJam();
    pads.press('c', 100);
    await clock.advanceTime(1000);
    pads.press('em', 100);
    await clock.advanceTime(1900);
    expect(getSoundingNotes()).toEqual([64, 67, 71]);
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  it('does not let the queued notes of a slow strum end the next chord', async () => {
    const { clock, pads, getSoundingNotes } = await openJam({ strumFeel: getStrumFeel('harp') });
    pads.press('c', 100);
    await clock.advanceTime(10);
    pads.press('em', 100);
    await clock.advanceTime(500);
    expect(getSoundingNotes()).toEqual([64, 67, 71]);
  });
});

describe('with sustain', () => {
  it('holds a chord past one bar', async () => {
    const { clock, pads, getSoundingNotes } = await openJam({ isSustainEnabled: true });
    pads.press('c', 100);
    await clock.advanceTime(10_000);
    expect(getSoundingNotes()).toEqual([60, 64, 67]);
  });

  it('ends a shared pitch with the last pad that holds it', async () => {
    const { clock, pads, getSoundingNotes } = await openJam({ isSustainEnabled: true });
    pads.press('c', 100);
    pads.press('em', 100);
    await clock.advanceTime(100);
    pads.release('c');
    expect(getSoundingNotes()).toEqual([64, 67, 71]);
    pads.release('em');
    expect(getSoundingNotes()).toEqual([]);
  });

  it('fades over three frames, then pauses and rewinds', async () => {
    const { audio, clock, pads } = await openJam({ isSustainEnabled: true });
    pads.press('c', 127);
    await clock.advanceTime(500);
    const [player] = audio.getPlayingPlayers();
    const setVolume = jest.spyOn(player, 'setVolume');
    pads.release('c');
    await clock.advanceTime(50);
    expect(setVolume.mock.calls.flat()).toEqual([2 / 3, 1 / 3, 0]);
    expect([player.isPlaying, player.getPositionMs()]).toEqual([false, 0]);
  });

  it.each<[string, (harness: PlaybackHarness) => void]>([
    ['a release', ({ pads }) => pads.release('c')],
    ['a cancelled touch', ({ pads }) => pads.cancel('c')],
    ['losing focus', ({ pads }) => pads.setFocused(false)],
    ['backgrounding', ({ setForeground }) => setForeground(false)],
    ['Stop all notes', ({ stopAllNotes }) => stopAllNotes()],
    [
      'a channel change',
      ({ updateRouting }) => updateRouting({ outputs: [{ ...USB_OUTPUT, channel: 3 }] }),
    ],
    ['disabling the output', ({ updateRouting }) => updateRouting({ outputs: [] })],
    ['disabling sustain', ({ pads }) => pads.configure(buildPadConfiguration())],
    [
      'removing the pad',
      ({ pads }) => pads.configure(buildPadConfiguration({ pads: [], isSustainEnabled: true })),
    ],
  ])('leaves no note sounding after %s in mid-strum', async (_cause, endChord) => {
    const harness = await openJam({ isSustainEnabled: true, strumFeel: getStrumFeel('harp') });
    harness.pads.press('c', 100);
    await harness.clock.advanceTime(50);
    endChord(harness);
    await harness.clock.advanceTime(500);
    expect(harness.getSoundingNotes()).toEqual([]);
  });
});

describe('pad players and files', () => {
  it('writes all 16 files and loads 12 players', async () => {
    const { audio } = await openJam({ pads: SIXTEEN_PADS });
    expect(audio.getFileCount()).toBe(16);
    expect(audio.getLivePlayers()).toHaveLength(12);
  });

  it('evicts an idle player on a pool miss, and still starts synchronously', async () => {
    const { audio, pads } = await openJam({ pads: SIXTEEN_PADS, isSustainEnabled: true });
    pads.press('pad-0', 100);
    pads.press('pad-15', 100);
    expect(audio.getPlayingPlayers()).toHaveLength(2);
  });

  it('releases the players in the background and reloads them on return', async () => {
    const { audio, clock, setForeground } = await openJam();
    setForeground(false);
    expect(audio.getLivePlayers()).toHaveLength(0);
    setForeground(true);
    await clock.advanceTime(0);
    expect(audio.getLivePlayers()).toHaveLength(2);
  });

  it('mixes nothing for a tempo change', async () => {
    const { audio, clock, pads } = await openJam();
    const renderChordClip = jest.spyOn(audio.mixer, 'renderChordClip');
    pads.configure(buildPadConfiguration({ tempo: 90 }));
    await clock.advanceTime(0);
    expect(renderChordClip).not.toHaveBeenCalled();
  });

  it('deletes the files of replaced clips, including one that was still mixing', async () => {
    const { audio, clock, pads } = await openJam();
    pads.configure(buildPadConfiguration({ instrument: 'guitar' }));
    pads.configure(buildPadConfiguration({ instrument: 'electricPiano' }));
    await clock.advanceTime(0);
    expect(audio.getFileCount()).toBe(2);
  });

  it('reports a full disk once', async () => {
    const { audio, clock, events, pads } = createPlaybackHarness();
    audio.device.isDiskFull = true;
    pads.configure(buildPadConfiguration());
    pads.setFocused(true);
    await clock.advanceTime(0);
    expect(events).toMatchObject([{ type: 'fileWriteFailed' }]);
  });

  it('writes a purged file again after its player fails', async () => {
    const { audio, clock, events, pads } = await openJam();
    pads.press('c', 100);
    const [player] = audio.getPlayingPlayers();
    audio.fileStore.deleteFile(player.uri);
    player.fail();
    await clock.advanceTime(0);
    pads.press('c', 100);
    await clock.advanceTime(0);
    expect(events).toMatchObject([{ type: 'playerFailed' }]);
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  it.each([true, false])(
    'survives 1,000 random touches on 16 pads when isSustainEnabled is %s',
    async (isSustainEnabled) => {
      const { audio, clock, events, pads, getSoundingNotes } = await openJam({
        pads: SIXTEEN_PADS,
        strumFeel: getStrumFeel('alternate'),
        isSustainEnabled,
      });
      const touchArbitrary = fc.record({
        action: fc.constantFrom('press', 'release', 'cancel'),
        pad: fc.constantFrom(...SIXTEEN_PADS),
        delayMs: fc.nat(80),
      });

      for (const { action, pad, delayMs } of fc.sample(touchArbitrary, 1000)) {
        pads[action](pad.id, 100);
        if (delayMs > 0) await clock.advanceTime(delayMs);
      }
      SIXTEEN_PADS.forEach((pad) => pads.release(pad.id));
      await clock.advanceTime(2100);

      expect(getSoundingNotes()).toEqual([]);
      expect(audio.getPlayingPlayers()).toEqual([]);
      expect(audio.getPeakPlayerCount()).toBe(12);
      expect(events).toEqual([]);
    },
  );
});

describe('triggering a pad with sustain', () => {
  it('ends the chord after one bar', async () => {
    const { pads, clock, getSoundingNotes } = await openJam({ isSustainEnabled: true, tempo: 120 });
    pads.trigger('c', 100);
    await clock.advanceTime(1999);
    expect(getSoundingNotes()).toEqual([60, 64, 67]);
    await clock.advanceTime(20);
    expect(getSoundingNotes()).toEqual([]);
  });

  it('ends the chord on the next press', async () => {
    const { pads, clock, getSoundingNotes } = await openJam({
      isSustainEnabled: true,
      pads: SIXTEEN_PADS,
    });
    pads.trigger('pad-0', 100);
    pads.press('pad-2', 100);
    await clock.advanceTime(100);
    expect(getSoundingNotes()).toEqual([50, 54, 57]);
  });
});
