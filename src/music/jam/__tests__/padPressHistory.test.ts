import { buildSection, buildSong } from '../../../../test/support/songBuilders';
import type { PadPress } from '../../../types/jam';
import { listIndexes } from '../../../utils/numbers';
import { addPadPressesToSong, appendPadPress, convertPadPressesToCards } from '../padPressHistory';

const TIMING = { tempo: 120, timeSigNum: 4 };

function buildPadPress(timestampMs: number): PadPress {
  return { voicingId: 'c-major-close', velocity: 90, timestampMs };
}

function getCardBeats(timestampsMs: number[], timing = TIMING): number[] {
  return convertPadPressesToCards(timestampsMs.map(buildPadPress), timing).map(
    ({ beats }) => beats,
  );
}

describe('appendPadPress', () => {
  it('drops the oldest press after 16', () => {
    const presses = listIndexes(17).map(buildPadPress);
    expect(appendPadPress(presses.slice(0, 16), presses[16])).toEqual(presses.slice(1));
  });
});

describe('convertPadPressesToCards', () => {
  it('keeps the played voicing and velocity', () => {
    const padPress = { voicingId: 'a-minor-close', velocity: 57, timestampMs: 1234 };
    expect(convertPadPressesToCards([padPress], TIMING)).toEqual([
      { voicingId: 'a-minor-close', velocity: 57, beats: 4 },
    ]);
  });

  it('counts beats at the given tempo and meter', () => {
    expect(getCardBeats([0, 2000, 3000], { tempo: 60, timeSigNum: 3 })).toEqual([2, 1, 3]);
  });

  it('does not accumulate the drift of slightly slow playing', () => {
    expect(getCardBeats([0, 2200, 4400, 6600])).toEqual([4, 4, 4, 4]);
  });

  it('gives a very short press one beat', () => {
    expect(getCardBeats([0, 40])[0]).toBe(1);
  });

  it('ends the last card on a bar line', () => {
    expect(getCardBeats([0, 1500])).toEqual([3, 1]);
  });

  it('ends a card on the bar line before a long pause', () => {
    expect(getCardBeats([0, 1000, 60_000])).toEqual([2, 2, 4]);
  });
});

describe('addPadPressesToSong', () => {
  const history = [buildPadPress(0)];
  const jamSettings = { tempo: 120, strumFeelId: 'down' };

  it('fills an empty last section', () => {
    const song = buildSong({ sections: [buildSection({ cards: [] })] });
    const { sections } = addPadPressesToSong(song, history, jamSettings);
    expect(sections).toMatchObject([
      { cards: [{ voicingId: 'c-major-close', strumFeelId: 'down' }] },
    ]);
  });

  it('appends a section of the first unused kind', () => {
    const song = buildSong({
      sections: [buildSection({ kind: 'A' }), buildSection({ kind: 'B' })],
    });
    const { sections } = addPadPressesToSong(song, history, jamSettings);
    expect(sections.map(({ label }) => label)).toEqual(['A', 'B', 'Chorus']);
  });

  it("ends on a bar line of the song's meter", () => {
    const { sections } = addPadPressesToSong(buildSong({ timeSigNum: 3 }), history, jamSettings);
    expect(sections[1].cards[0].beats).toBe(3);
  });
});
