import path from 'node:path';

import { KOTLIN_DIRECTORY, listFiles, MODULE_DIRECTORY, runCommand } from './nativeProject';

/** These import no Android or Expo class, so they compile without the Android SDK. */
const SDK_FREE_FILE_NAMES = ['MidiMessageQueue.kt', 'MidiScheduler.kt'];

export function lintKotlin(): void {
  runCommand('ktlint', ['--relative', 'android/src/**/*.kt', 'test/*.kt'], MODULE_DIRECTORY);
}

export function testKotlin(outputDirectory: string): void {
  const sourcePaths = [
    ...SDK_FREE_FILE_NAMES.map((fileName) => path.join(KOTLIN_DIRECTORY, fileName)),
    ...listFiles(path.join(MODULE_DIRECTORY, 'test'), '.kt'),
  ];
  runCommand(
    'kotlinc',
    [...sourcePaths, '-Werror', '-include-runtime', '-d', 'tests.jar'],
    outputDirectory,
  );
  runCommand('java', ['-jar', 'tests.jar'], outputDirectory);
}
