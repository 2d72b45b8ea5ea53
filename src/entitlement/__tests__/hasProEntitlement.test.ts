import type { Entitlement } from '../../types/entitlement';
import { hasProEntitlement } from '../hasProEntitlement';

const SUBSCRIPTION: Entitlement = {
  pro: true,
  source: 'monthly',
  expiresAt: '2026-03-01T12:00:00.000Z',
  checkedAt: '2026-02-01T12:00:00.000Z',
};
const BEFORE_EXPIRY = new Date('2026-02-02T00:00:00.000Z');

describe('hasProEntitlement', () => {
  it('is false without a cache', () => {
    expect(hasProEntitlement(null, BEFORE_EXPIRY)).toBe(false);
  });

  it('is false when the store reported no Pro, whatever the expiry', () => {
    expect(hasProEntitlement({ ...SUBSCRIPTION, pro: false }, BEFORE_EXPIRY)).toBe(false);
  });

  it('is false for an unparsable expiry', () => {
    expect(hasProEntitlement({ ...SUBSCRIPTION, expiresAt: 'never' }, BEFORE_EXPIRY)).toBe(false);
  });

  it('never expires a lifetime purchase', () => {
    const lifetime: Entitlement = { ...SUBSCRIPTION, source: 'lifetime', expiresAt: null };
    expect(hasProEntitlement(lifetime, new Date('2099-01-01'))).toBe(true);
  });

  it.each([
    ['2026-02-08T12:00:00.000Z', true],
    ['2026-02-08T12:00:00.001Z', false],
  ])('counts from checkedAt without an expiry: at %s it is %s', (now, expected) => {
    expect(hasProEntitlement({ ...SUBSCRIPTION, expiresAt: null }, new Date(now))).toBe(expected);
  });

  describe.each(['trial', 'monthly', 'annual'] as const)('for source %s', (source) => {
    const entitlement = { ...SUBSCRIPTION, source };

    it('is true exactly 7 days past expiresAt', () => {
      expect(hasProEntitlement(entitlement, new Date('2026-03-08T12:00:00.000Z'))).toBe(true);
    });

    it('is false 7 days and 1 ms past expiresAt', () => {
      expect(hasProEntitlement(entitlement, new Date('2026-03-08T12:00:00.001Z'))).toBe(false);
    });
  });
});
