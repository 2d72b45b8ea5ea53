import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { listFiles, SWIFT_DIRECTORY } from './nativeProject';

/** The parser represents unexpected text as an ERROR node and a missing token as an empty one. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findSyntaxErrors);
}

export function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift: swiftLanguage });
  const errorLocations = listFiles(SWIFT_DIRECTORY, '.swift').flatMap((filePath) => {
    const root = parse('swift', readFileSync(filePath, 'utf8')).root();
    return findSyntaxErrors(root).map((node) => `${filePath}:${node.range().start.line + 1}`);
  });
  assert.deepEqual(errorLocations, []);
}
