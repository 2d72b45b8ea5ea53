import type { Entitlement } from '../../../types/entitlement';
import { getProStatus } from '../proStatus';

const NOW = new Date('2027-03-10T12:00:00Z');
const MONTHLY: Entitlement = {
  pro: true,
  source: 'monthly',
  expiresAt: '2027-04-01T12:00:00.000Z',
  checkedAt: '2027-03-01T12:00:00.000Z',
};

describe('getProStatus', () => {
  it('shows the source and expiry date of a subscription', () => {
    expect(getProStatus(MONTHLY, true, NOW)).toEqual({
      title: 'Pro · Monthly',
      description: expect.stringMatching(/^Current period ends .*2027/),
    });
  });

  it('shows the end date of a trial', () => {
    expect(getProStatus({ ...MONTHLY, source: 'trial' }, true, NOW).description).toMatch(
      /^Free until .*2027/,
    );
  });

  it('omits an estimated date', () => {
    expect(getProStatus({ ...MONTHLY, isExpiryEstimated: true }, true, NOW).description).toBe(
      'Your store account shows the renewal date.',
    );
  });

  it('asks for a connection during the grace period', () => {
    expect(getProStatus(MONTHLY, true, new Date('2027-04-03')).description).toMatch(
      /^Go online soon/,
    );
  });

  it('explains how to regain Pro after the grace period', () => {
    expect(getProStatus(MONTHLY, false, new Date('2027-05-01'))).toEqual({
      title: 'Free plan',
      description: 'Still subscribed? Go online and tap Restore purchases.',
    });
  });
});
