import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl, restartApp } from '../../../../test/support/app';
import { buyPlan } from '../../../../test/support/paywall';
import { launchSettings } from '../../../../test/support/settings';

describe('plan', () => {
  it.each([
    ['Monthly', 'Pro · Monthly'],
    ['Annual', 'Pro · Free trial'],
    ['Lifetime', 'Pro · Lifetime'],
  ] as const)('after buying %s, shows "%s"', async (planName, expectedStatus) => {
    await launchSettings();
    await pressButton('See Pro plans');
    await buyPlan(planName);
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it("opens the store's subscription settings", async () => {
    const { billing } = await launchSettings({ isPro: true });
    const openSubscriptionSettings = jest.spyOn(billing, 'openSubscriptionSettings');
    await pressButton('Manage subscription');
    expect(openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a restore that finds no purchase', async () => {
    await launchSettings();
    await pressButton('Restore purchases');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('keeps Pro when a restore fails', async () => {
    const { billing } = await launchSettings({ isPro: true });
    billing.settings.outcome = 'offline';
    await pressButton('Restore purchases');
    expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
    expect(screen.getByText('Pro · Monthly')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('keeps the selected theme after a restart', async () => {
    const services = await launchSettings();
    await pressControl('radio', 'Ocean');
    await restartApp(services);
    await openTab('Settings');
    expect(screen.getByRole('radio', { name: 'Ocean' })).toBeChecked();
  });

  it('keeps haptics off after a restart', async () => {
    const services = await launchSettings();
    await pressControl('switch', 'Haptics');
    await restartApp(services);
    await openTab('Settings');
    expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
  });
});

describe('about', () => {
  it('shows the app version', async () => {
    await launchSettings();
    expect(screen.getByText('1.0.0')).toBeOnTheScreen();
  });

  it.each([
    ['Privacy statement', /collects no personal data/],
    ['Terms of use', /renew automatically/],
    ['Third-party notices', /ChoCo, the Chord Corpus/],
  ])('opens "%s"', async (title, expectedText) => {
    await launchSettings();
    await pressButton(title);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
