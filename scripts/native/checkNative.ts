// Checks the native code without the platform SDKs. Needs ktlint, kotlinc and java on PATH.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './checkAutolinking';
import { lintKotlin, testKotlin } from './checkKotlin';
import { checkModuleInterface } from './checkModuleInterface';
import { checkAndroidManifest, checkInfoPlist, runPrebuild } from './checkPrebuild';
import { checkSwiftSyntax } from './checkSwift';

const STEPS: [title: string, runStep: (outputDirectory: string) => void | Promise<void>][] = [
  ['Parsing Swift', checkSwiftSyntax],
  ['Comparing Swift, Kotlin and TypeScript names', checkModuleInterface],
  ['Linting Kotlin', lintKotlin],
  ['Testing the Kotlin queue and scheduler', testKotlin],
  ['Checking autolinking', checkAutolinking],
  ['Running expo prebuild', runPrebuild],
  ['Checking Info.plist', checkInfoPlist],
  ['Checking AndroidManifest.xml and the backup rules', checkAndroidManifest],
];

async function checkNative(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chordlark-native-'));
  try {
    for (const [title, runStep] of STEPS) {
      console.log(title);
      await runStep(outputDirectory);
    }
    console.log('Native checks passed');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkNative().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
