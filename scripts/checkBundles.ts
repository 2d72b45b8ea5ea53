/** Exports the production bundles and checks, through their source maps, which modules they hold. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_PATH_PATTERN = /^\/(dev|test|scripts)\/|\/__tests__\//;
const REQUIRED_PATHS = [
  '/index.ts',
  '/src/services/audio/expoAudioOutput.ts',
  '/src/services/billing/expoIapBilling.ts',
  '/src/services/midi/nativeMidiOut.ts',
];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJsonFile<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(outputDirectory: string, platform: string): void {
  const metadata = readJsonFile<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  const projectPaths = sources.filter((sourcePath) => !sourcePath.includes('node_modules/'));

  const missingPaths = REQUIRED_PATHS.filter((sourcePath) => !projectPaths.includes(sourcePath));
  assert.deepEqual(missingPaths, [], `The ${platform} bundle lacks ${missingPaths.join(', ')}`);
  const forbiddenPaths = projectPaths.filter((sourcePath) =>
    FORBIDDEN_PATH_PATTERN.test(sourcePath),
  );
  assert.deepEqual(
    forbiddenPaths,
    [],
    `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
  );
  console.log(`${platform}: ${projectPaths.length} project modules, none from dev/ or test/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chordlark-export-'));
try {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
    stdio: 'inherit',
  });
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
