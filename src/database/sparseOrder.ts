import { findLastIndexAtMost } from '../utils/findLastIndexAtMost';

/** Allows 32 insertions at one position before the list is renumbered. */
const ORDER_STEP = 2 ** 32;

/**
 * Returns ascending integer `order` values for a list, keeping as many stored values as possible.
 * `storedOrders` has one entry per item, in the new sequence; it is undefined for a new item.
 */
export function assignOrders(storedOrders: readonly (number | undefined)[]): number[] {
  const anchors = findLongestAscendingSubsequence(storedOrders);
  const orders: number[] = [];
  for (const anchor of anchors) {
    const missingCount = anchor.index - orders.length;
    const step =
      orders.length === 0
        ? ORDER_STEP
        : Math.floor((anchor.order - orders[orders.length - 1]) / (missingCount + 1));
    if (step === 0) {
      return storedOrders.map((_, index) => index * ORDER_STEP);
    }
    for (let distance = missingCount; distance >= 0; distance--) {
      orders.push(anchor.order - distance * step);
    }
  }
  while (orders.length < storedOrders.length) {
    orders.push(orders.length === 0 ? 0 : orders[orders.length - 1] + ORDER_STEP);
  }
  return orders;
}

interface SubsequenceNode {
  index: number;
  order: number;
  previous: SubsequenceNode | undefined;
}

function findLongestAscendingSubsequence(
  orders: readonly (number | undefined)[],
): SubsequenceNode[] {
  // tails[n] ends the subsequence of length n + 1 that has the lowest last order.
  const tails: SubsequenceNode[] = [];
  orders.forEach((order, index) => {
    if (order !== undefined) {
      const tailIndex = findLastIndexAtMost(tails, 'order', order - 1) + 1;
      tails[tailIndex] = { index, order, previous: tails[tailIndex - 1] };
    }
  });

  const subsequence: SubsequenceNode[] = [];
  let node: SubsequenceNode | undefined = tails[tails.length - 1];
  for (; node; node = node.previous) {
    subsequence.push(node);
  }
  return subsequence.reverse();
}
