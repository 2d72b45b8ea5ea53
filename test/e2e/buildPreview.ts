import { chromium } from '@playwright/test';

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the preview once, so that Metro's cold bundling does not count towards a test's timeout. */
export default async function buildPreview(config) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  page.setDefaultTimeout(COLD_BUNDLE_TIMEOUT_MS);
  await page.goto(baseURL);
  await page.getByRole('heading').first().waitFor();
  await browser.close();
}
