import { openDataStores, type TestDataStores } from '../../../test/support/dataStores';

const C_MAJOR = { voicingId: 'c-major-close', color: '#112233' };
const A_MINOR = { voicingId: 'a-minor-close', color: '#445566' };

let stores: TestDataStores;
const getState = () => stores.padStore.getState();

beforeEach(async () => {
  stores = await openDataStores();
});

describe('addPad', () => {
  it('takes the first free slot by default', async () => {
    await getState().addPad(C_MAJOR, 1);
    await getState().addPad(A_MINOR);
    expect(getState().pads).toMatchObject([
      { ...A_MINOR, slot: 0 },
      { ...C_MAJOR, slot: 1 },
    ]);
  });

  it('gives concurrent calls different slots', async () => {
    await Promise.all([getState().addPad(C_MAJOR), getState().addPad(A_MINOR)]);
    expect(getState().pads.map((pad) => pad.slot)).toEqual([0, 1]);
  });

  it('rejects an occupied slot', async () => {
    await getState().addPad(C_MAJOR, 3);
    await expect(getState().addPad(A_MINOR, 3)).rejects.toThrow('slot 3 is occupied');
  });

  it('rejects a 17th pad', async () => {
    await getState().setPalette(Array(16).fill(C_MAJOR));
    await expect(getState().addPad(A_MINOR)).rejects.toThrow('All 16 slots are occupied');
  });

  it('rejects an unknown voicing', async () => {
    await expect(getState().addPad({ ...C_MAJOR, voicingId: 'missing' })).rejects.toThrow(
      'FOREIGN KEY',
    );
  });
});

describe('with two pads', () => {
  let firstPadId: string;

  beforeEach(async () => {
    await getState().setPalette([C_MAJOR, A_MINOR]);
    firstPadId = getState().pads[0].id;
  });

  it('replaces the voicing and keeps the color', async () => {
    await getState().replacePadVoicing(firstPadId, 'g-major-close');
    expect(getState().pads[0]).toMatchObject({ voicingId: 'g-major-close', color: '#112233' });
  });

  it('sets the color', async () => {
    await getState().setPadColor(firstPadId, '#abcdef');
    expect(getState().pads[0].color).toBe('#abcdef');
  });

  it('keeps the identity of a pad that an action does not change', async () => {
    const secondPad = getState().pads[1];
    await getState().setPadColor(firstPadId, '#abcdef');
    expect(getState().pads[1]).toBe(secondPad);
  });

  it('moves a pad to a free slot', async () => {
    await getState().movePad(firstPadId, 7);
    expect(getState().pads).toMatchObject([
      { ...A_MINOR, slot: 1 },
      { ...C_MAJOR, slot: 7 },
    ]);
  });

  it('swaps pads when the target slot is occupied', async () => {
    await getState().movePad(firstPadId, 1);
    expect(getState().pads).toMatchObject([
      { ...A_MINOR, slot: 0 },
      { ...C_MAJOR, slot: 1 },
    ]);
  });

  it('removes a pad without moving the others', async () => {
    await getState().removePad(firstPadId);
    expect(getState().pads).toMatchObject([{ ...A_MINOR, slot: 1 }]);
  });

  it('replaces every pad with a palette', async () => {
    await getState().setPalette([A_MINOR]);
    expect(getState().pads).toMatchObject([{ ...A_MINOR, slot: 0 }]);
  });

  it('has the same pads after a restart', async () => {
    await getState().movePad(firstPadId, 1);
    const { padStore } = await openDataStores(stores.sqlite);
    expect(padStore.getState().pads).toEqual(getState().pads);
  });
});
