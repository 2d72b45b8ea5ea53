import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'native/midi');
export const SWIFT_DIRECTORY = path.join(MODULE_DIRECTORY, 'ios');
export const KOTLIN_DIRECTORY = path.join(
  MODULE_DIRECTORY,
  'android/src/main/java/app/chordlark/midi',
);

export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}

/** Throws when `command` is not on PATH or exits with a non-zero status. */
export function runCommand(command: string, commandArguments: string[], cwd: string): void {
  execFileSync(command, commandArguments, {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}
