import { launchApp, openTab } from './app';

export async function launchSettings(options = {}) {
  const services = await launchApp(options);
  await openTab('Settings');
  return services;
}
