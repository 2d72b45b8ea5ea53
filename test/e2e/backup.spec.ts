import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { downloadFile, pickFile } from './files';
import { getControl, openPreview, openTab, test } from './preview';

const BACKUP_BYTES = readFileSync(path.join(__dirname, '../fixtures/backup-v1.json'));

test('backs up the same records that it restored', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Settings');

  await pickFile(page, 'Restore from backup', { name: 'Backup.json', bytes: BACKUP_BYTES });
  await expect(getControl(page, 'heading', 'Backup restored')).toBeVisible();

  await page.reload();
  await openTab(page, 'Settings');
  const backup = await downloadFile(page, 'Back up');
  expect(JSON.parse(backup.bytes.toString())).toEqual(JSON.parse(BACKUP_BYTES.toString()));
});
