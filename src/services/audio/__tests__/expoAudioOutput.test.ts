import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { setImmediate } from 'node:timers/promises';

import { expoAudioOutput } from '../expoAudioOutput';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function createPlayer() {
  const nativePlayer = {
    paused: true,
    isBuffering: false,
    isLoaded: false,
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(nativePlayer);
  const eventTypes: string[] = [];
  const player = expoAudioOutput.createClipPlayer({
    uri: 'file:///song.wav',
    isLooping: false,
    statusIntervalMs: 250,
    onEvent: ({ type }) => eventTypes.push(type),
  });
  const emitStatus: (status: Partial<AudioStatus>) => void =
    nativePlayer.addListener.mock.calls[0][1];
  return { player, nativePlayer, eventTypes, emitStatus };
}

function createPlayingPlayer() {
  const fixture = createPlayer();
  fixture.player.play();
  fixture.emitStatus({ playing: true });
  return fixture;
}

describe('expoAudioOutput', () => {
  it.each([
    [{ playing: false, currentTime: 3, duration: 8 }, 'interrupted'],
    [{ playing: false, currentTime: 8, duration: 8 }, 'finished'],
    [{ playing: false, didJustFinish: true }, 'finished'],
    [{ playing: false, error: 'Source error' }, 'failed'],
  ])('reports the status %j as %s', (status, expectedType) => {
    const { eventTypes, emitStatus } = createPlayingPlayer();
    emitStatus(status);
    expect(eventTypes).toEqual(['playing', expectedType]);
  });

  it('reports no interruption while the player is still loading', () => {
    const { player, eventTypes, emitStatus } = createPlayer();
    player.play();
    emitStatus({ playing: false });
    expect(eventTypes).toEqual([]);
  });

  it('reports no interruption for a requested pause', () => {
    const { player, eventTypes, emitStatus } = createPlayingPlayer();
    player.pause();
    emitStatus({ playing: false });
    expect(eventTypes).toEqual(['playing']);
  });

  it.each([{ paused: false }, { isBuffering: true }])(
    'reports no interruption when the native player has %j',
    (nativeState) => {
      const { nativePlayer, eventTypes, emitStatus } = createPlayingPlayer();
      Object.assign(nativePlayer, nativeState);
      emitStatus({ playing: false });
      expect(eventTypes).toEqual(['playing']);
    },
  );

  it('resolves waitUntilLoaded on the first loaded status', async () => {
    const { player, emitStatus } = createPlayer();
    const onLoaded = jest.fn();
    void player.waitUntilLoaded().then(onLoaded);
    emitStatus({ isLoaded: false });
    await setImmediate();
    expect(onLoaded).not.toHaveBeenCalled();
    emitStatus({ isLoaded: true });
    await setImmediate();
    expect(onLoaded).toHaveBeenCalled();
  });

  it('seeks in seconds with zero tolerance', async () => {
    const { player, nativePlayer } = createPlayer();
    await player.seekTo(1500);
    expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
  });

  it('pauses, unregisters and frees a playing player on release', () => {
    const { player, nativePlayer } = createPlayingPlayer();
    player.release();
    expect(nativePlayer.pause).toHaveBeenCalled();
    expect(nativePlayer.remove).toHaveBeenCalled();
    expect(nativePlayer.release).toHaveBeenCalled();
  });

  it.each([
    ['mixed', 'mixWithOthers'],
    ['exclusive', 'doNotMix'],
  ] as const)(
    'keeps silent-mode and background playback on in %s mode',
    async (mode, interruptionMode) => {
      await expoAudioOutput.setSessionMode(mode);
      expect(setAudioModeAsync).toHaveBeenLastCalledWith({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode,
      });
    },
  );
});
