import * as fc from 'fast-check';

import { assignOrders } from '../sparseOrder';

describe('assignOrders', () => {
  it('keeps ascending stored orders', () => {
    expect(assignOrders([-5, 0, 70])).toEqual([-5, 0, 70]);
  });

  it('spaces new items evenly between their neighbors', () => {
    expect(assignOrders([0, undefined, undefined, 30])).toEqual([0, 10, 20, 30]);
  });

  it('changes only the order of a moved item', () => {
    expect(assignOrders([0, 40, 10, 20, 30])).toEqual([0, 5, 10, 20, 30]);
  });

  it('renumbers the list when a gap is too small', () => {
    expect(assignOrders([7, undefined, 8])).toEqual([0, 2 ** 32, 2 ** 33]);
  });

  it('returns one strictly ascending order per item', () => {
    fc.assert(
      fc.property(fc.array(fc.option(fc.nat(20), { nil: undefined })), (storedOrders) => {
        const orders = assignOrders(storedOrders);
        expect(orders).toHaveLength(storedOrders.length);
        expect(orders).toEqual([...new Set(orders)].sort((first, second) => first - second));
      }),
    );
  });
});
