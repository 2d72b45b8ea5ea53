import { getNewCardSettings, getPlayableStrumFeelId } from '../unlockedSettings';

describe('getPlayableStrumFeelId', () => {
  it.each([
    ['harp', false, 'up'],
    ['down', false, 'down'],
    ['harp', true, 'harp'],
  ])('maps %s with isPro %s to %s', (strumFeelId, isPro, expectedId) => {
    expect(getPlayableStrumFeelId(strumFeelId, isPro)).toBe(expectedId);
  });
});

describe('getNewCardSettings', () => {
  const proSettings = { feelMode: 'Arp', strumFeelId: 'harp', velocity: 60 } as const;

  it('is Strum, Up and 90 without a previous card', () => {
    expect(getNewCardSettings(null, true)).toEqual({
      feelMode: 'Strum',
      strumFeelId: 'up',
      velocity: 90,
    });
  });

  it('inherits every setting with Pro', () => {
    expect(getNewCardSettings(proSettings, true)).toEqual(proSettings);
  });

  it('replaces only the locked settings without Pro', () => {
    expect(getNewCardSettings(proSettings, false)).toEqual({
      feelMode: 'Strum',
      strumFeelId: 'up',
      velocity: 60,
    });
  });
});
