import { readFile } from 'node:fs/promises';

import { pressButton } from './preview';

/** Presses a button that opens the file picker, and picks `file`. */
export async function pickFile(page, buttonName, file) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: file.name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(file.bytes),
  });
}

/** Presses a button that shares a file, and returns the file that the preview downloads. */
export async function downloadFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
