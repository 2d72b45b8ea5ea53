import { createFakeAudio } from '../../../../test/audio.fake';
import { createFakeClock } from '../../../../test/clock.fake';

describe('Synth.noteOff', () => {
  it.each([
    [60, 0],
    [62, 1],
  ])('for note %d leaves %d players sounding note 60', async (note, expectedPlayerCount) => {
    const clock = createFakeClock();
    const audio = createFakeAudio(clock);
    void audio.synth.noteOn(60, 100);
    await clock.advanceTime(100);
    audio.synth.noteOff(note);
    await clock.advanceTime(100);
    expect(audio.getPlayingPlayers()).toHaveLength(expectedPlayerCount);
  });
});
