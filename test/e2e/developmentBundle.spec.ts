import { expect, test } from '@playwright/test';

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

test('the development server includes the NativeWind styles in a phone bundle', async ({
  request,
}) => {
  test.setTimeout(COLD_BUNDLE_TIMEOUT_MS);
  const manifestResponse = await request.get('/', {
    headers: { 'expo-platform': 'ios', accept: 'application/json' },
  });
  const { pathname, search } = new URL((await manifestResponse.json()).launchAsset.url);

  const bundleResponse = await request.get(pathname + search, { timeout: COLD_BUNDLE_TIMEOUT_MS });

  expect((await bundleResponse.text()).includes('"rounded-control":')).toBe(true);
});
