import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createSourceFile,
  isInterfaceDeclaration,
  isMethodSignature,
  ScriptTarget,
  type TypeElement,
} from 'typescript';

import { KOTLIN_DIRECTORY, PROJECT_DIRECTORY, SWIFT_DIRECTORY } from './nativeProject';
import { MIDI_MODULE_NAME } from '../../src/services/midi/midiModule';

const INTERFACE_PATH = path.join(PROJECT_DIRECTORY, 'src/services/midi/midiModule.ts');

const PLATFORMS = [
  {
    modulePath: path.join(SWIFT_DIRECTORY, 'ChordlarkMidiModule.swift'),
    moduleInterfaces: ['SharedMidiModule', 'IosMidiModule'],
    eventInterfaces: ['SharedMidiEvents'],
  },
  {
    modulePath: path.join(KOTLIN_DIRECTORY, 'ChordlarkMidiModule.kt'),
    moduleInterfaces: ['SharedMidiModule', 'AndroidMidiModule'],
    eventInterfaces: ['SharedMidiEvents', 'AndroidMidiEvents'],
  },
];

function readInterfaceMembers(interfaceNames: string[]): TypeElement[] {
  const source = readFileSync(INTERFACE_PATH, 'utf8');
  return createSourceFile(INTERFACE_PATH, source, ScriptTarget.Latest, true)
    .statements.filter(isInterfaceDeclaration)
    .filter((declaration) => interfaceNames.includes(declaration.name.text))
    .flatMap((declaration) => [...declaration.members]);
}

/** Returns the text that declares `member` in a module definition, such as `Function("x")`. */
function formatDefinition(member: TypeElement): string {
  const name = member.name?.getText();
  if (!isMethodSignature(member)) return `Constant("${name}")`;
  const isAsync = member.type?.getText().startsWith('Promise<');
  return isAsync ? `AsyncFunction("${name}")` : `Function("${name}")`;
}

export function checkModuleInterface(): void {
  for (const { modulePath, moduleInterfaces, eventInterfaces } of PLATFORMS) {
    const source = readFileSync(modulePath, 'utf8');

    const definitions = source.match(/\b(Name|Constant|Function|AsyncFunction)\("\w+"\)/g);
    const expectedDefinitions = readInterfaceMembers(moduleInterfaces).map(formatDefinition);
    assert.deepEqual(
      new Set(definitions),
      new Set([`Name("${MIDI_MODULE_NAME}")`, ...expectedDefinitions]),
    );

    const declaredEvents = source.match(/(?<=\bEvents\([^)]*")\w+(?=")/g);
    const sentEvents = source.match(/(?<=\bsendEvent\(")\w+/g);
    const expectedEvents = readInterfaceMembers(eventInterfaces).map(({ name }) => name?.getText());
    assert.deepEqual(new Set(declaredEvents), new Set(expectedEvents));
    assert.deepEqual(new Set(sentEvents), new Set(expectedEvents));
  }
}
