import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

import { PROJECT_DIRECTORY } from './nativeProject';

const MODULE_CLASSES_BY_PLATFORM = {
  apple: 'ChordlarkMidiModule',
  android: 'app.chordlark.midi.ChordlarkMidiModule',
};

export function checkAutolinking(): void {
  for (const [platform, moduleClass] of Object.entries(MODULE_CLASSES_BY_PLATFORM)) {
    const json = execFileSync(
      'expo-modules-autolinking',
      ['resolve', '--platform', platform, '--json'],
      {
        cwd: PROJECT_DIRECTORY,
        encoding: 'utf8',
      },
    );
    assert.ok(json.includes(`"${moduleClass}"`), `${moduleClass} is not linked for ${platform}`);
  }
}
