import type { SqlDatabase } from '../src/database/sqlDatabase';
import { openExpoDatabase } from '../src/services/expoDatabase';

const POLL_INTERVAL_MS = 200;
const NOTICE_DELAY_MS = 2000;

let unlockPromise: Promise<void> | undefined;

export function openBrowserDatabase(): Promise<SqlDatabase> {
  // Only the first call waits, because this page's own worker holds the locks afterwards.
  unlockPromise ??= waitForFileLocks();
  return unlockPromise.then(openExpoDatabase);
}

/**
 * In a browser, expo-sqlite's worker locks its files, and a worker that finds them locked fails
 * until the page is reloaded. So this waits for the worker of the previous page or of another tab.
 */
async function waitForFileLocks(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  const notice = createLockNotice();
  for (let waitedMs = 0; await hasLockedFile(rootDirectory); waitedMs += POLL_INTERVAL_MS) {
    if (waitedMs === NOTICE_DELAY_MS) document.body.append(notice);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  notice.remove();
}

async function hasLockedFile(directory: FileSystemDirectoryHandle): Promise<boolean> {
  for await (const entry of directory.values()) {
    if (entry instanceof FileSystemDirectoryHandle && (await hasLockedFile(entry))) return true;
    if (entry instanceof FileSystemFileHandle && (await isFileLocked(entry))) return true;
  }
  return false;
}

async function isFileLocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    // Aborting the stream leaves the file unchanged.
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

function createLockNotice(): HTMLElement {
  const notice = document.createElement('div');
  notice.textContent = 'The preview is open in another tab. Close that tab to continue here.';
  notice.style.cssText = `position: fixed; inset: 0; display: grid; place-content: center;
    padding: 32px; background: #0b0b0c; color: #f4f4f5; font: 17px system-ui; text-align: center`;
  return notice;
}
