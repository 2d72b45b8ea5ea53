import { screen } from '@testing-library/react-native';

import { createFakeEntitlement } from '../../../../dev/billing.fake';
import {
  advanceTime,
  launchApp,
  openTab,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  runAndSettle,
  TABLET_WINDOW,
} from '../../../../test/support/app';
import { doubleTapButton } from '../../../../test/support/interactions';
import { buyPlan, queryPaywall } from '../../../../test/support/paywall';
import { launchSettings } from '../../../../test/support/settings';

async function openPaywallFromHarp(launchOptions = {}) {
  const services = await launchApp(launchOptions);
  await pressButton('Strum, Up');
  await pressControl('radio', 'Harp, locked');
  return services;
}

function getHarpOption() {
  return screen.getByRole('radio', { name: 'Harp' });
}

function listPlanLabels() {
  return screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
}

describe('content', () => {
  it('names the locked feature', async () => {
    await openPaywallFromHarp();
    expect(screen.getByRole('heading', { name: 'Unlock every strum feel' })).toBeOnTheScreen();
  });

  it.each([
    ['a phone', PHONE_WINDOW],
    ['a phone at fontScale 2', { ...PHONE_WINDOW, fontScale: 2 }],
    ['a tablet', TABLET_WINDOW],
  ])("lists the plans with the store's prices on %s", async (_device, window) => {
    await openPaywallFromHarp({ window });
    expect(listPlanLabels()).toEqual([
      'Monthly, $4.99 a month',
      'Annual, 7 days free, then $29.99 a year',
      'Lifetime, $69.99 once',
    ]);
  });

  it('promises no trial to an ineligible account', async () => {
    const { billing } = await launchApp();
    jest
      .spyOn(billing, 'getOffers')
      .mockResolvedValue([{ planId: 'annual', displayPrice: '£24.99', isTrialEligible: false }]);
    await openTab('Settings');
    await pressButton('See Pro plans');
    expect(screen.getByRole('button', { name: 'Buy Annual' })).toBeOnTheScreen();
    expect(screen.queryByText(/days free/)).toBeNull();
  });
});

describe('the locked action', () => {
  it('runs after a purchase', async () => {
    await openPaywallFromHarp();
    await buyPlan();
    expect(queryPaywall()).toBeNull();
    expect(getHarpOption()).toBeChecked();
  });

  it('runs after a restore', async () => {
    const { billing } = await openPaywallFromHarp();
    billing.settings.restoresLifetime = true;
    await pressButton('Restore');
    expect(getHarpOption()).toBeChecked();
  });

  it('runs after a pending purchase is approved', async () => {
    const { billing } = await openPaywallFromHarp();
    billing.settings.outcome = 'pending';
    await buyPlan();
    await runAndSettle(() => billing.setPurchase('trial'));
    expect(getHarpOption()).toBeChecked();
  });

  it('runs without a purchase when the account bought Pro on another device', async () => {
    const { billing } = await launchApp();
    jest.spyOn(billing, 'getEntitlement').mockResolvedValue(createFakeEntitlement('lifetime'));
    await pressButton('Strum, Up');
    await pressControl('radio', 'Harp, locked');
    expect(getHarpOption()).toBeChecked();
  });

  it('waits for the terms to close when the approval arrives while they are open', async () => {
    const { billing } = await openPaywallFromHarp();
    await pressButton('Terms of use');
    await runAndSettle(() => billing.setPurchase('trial'));
    await pressButton('Back');
    expect(getHarpOption()).toBeChecked();
  });

  it('is discarded when the Paywall closes without a purchase', async () => {
    await openPaywallFromHarp();
    await pressButton('Close');
    await pressButton('Close');
    await advanceTime(1000);
    await openTab('Settings');
    await pressButton('See Pro plans');
    await buyPlan();
    await openTab('Jam');
    expect(screen.getByRole('button', { name: 'Strum, Up' })).toBeOnTheScreen();
  });
});

describe('buying', () => {
  it.each([
    ['offline', /^Store unavailable, try again$/],
    ['refused', /^The store refused this purchase/],
    ['pending', /^Waiting for approval/],
  ])('stays open with a message after outcome "%s"', async (outcome, expectedMessage) => {
    const { billing } = await openPaywallFromHarp();
    billing.settings.outcome = outcome;
    await buyPlan();
    expect(queryPaywall()).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stays open without a message after outcome "cancelled"', async () => {
    const { billing } = await openPaywallFromHarp();
    billing.settings.outcome = 'cancelled';
    await buyPlan();
    expect(queryPaywall()).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('buys once after a double tap', async () => {
    const { billing } = await openPaywallFromHarp();
    const buy = jest.spyOn(billing, 'buy');

    await doubleTapButton(/^Buy Annual/);
    expect(buy).toHaveBeenCalledTimes(1);
  });

  it('loads the prices on "Try again" after the store was unreachable', async () => {
    const { billing } = await launchApp();
    billing.settings.outcome = 'offline';
    await openTab('Settings');
    await pressButton('See Pro plans');
    billing.settings.outcome = 'success';
    await pressButton('Try again');
    expect(listPlanLabels()).toHaveLength(3);
  });

  it('reports a restore that finds no purchase', async () => {
    await openPaywallFromHarp();
    await pressButton('Restore');
    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  it('reports the result of a restore while the prices are loading', async () => {
    const { billing } = await launchApp();
    jest.spyOn(billing, 'getOffers').mockReturnValue(new Promise(jest.fn()));
    await openTab('Settings');
    await pressButton('See Pro plans');
    await pressButton('Restore');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('for a subscriber', () => {
  beforeEach(async () => {
    await launchSettings({ isPro: true });
    await pressButton('Switch to Lifetime');
  });

  it('offers no second subscription', () => {
    expect(listPlanLabels()).toEqual(['Lifetime, $69.99 once']);
  });

  it('states before the purchase that Lifetime does not end the subscription', () => {
    expect(screen.getByText(/Your subscription carries on until you cancel/)).toBeOnTheScreen();
  });

  it('asks for the subscription to be cancelled after a Lifetime purchase', async () => {
    await buyPlan('Lifetime');
    expect(screen.getByText('Now cancel your subscription')).toBeOnTheScreen();
  });
});
