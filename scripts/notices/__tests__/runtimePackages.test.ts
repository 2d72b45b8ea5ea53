import { dependencies } from '../../../package.json';
import thirdPartyNotices from '../../../src/seed/thirdPartyNotices.json';
import { listRuntimePackages } from '../runtimePackages';

function listDirectories(lockEntries) {
  return listRuntimePackages(lockEntries).map(({ directory }) => directory);
}

describe('listRuntimePackages', () => {
  it('includes a transitive dependency', () => {
    const directories = listDirectories({
      '': { dependencies: { parser: '1' } },
      'node_modules/parser': { dependencies: { lexer: '1' } },
      'node_modules/lexer': {},
    });
    expect(directories).toEqual(['node_modules/lexer', 'node_modules/parser']);
  });

  it('prefers a nested version to the top-level one', () => {
    const directories = listDirectories({
      '': { dependencies: { parser: '1' } },
      'node_modules/parser': { dependencies: { lexer: '2' } },
      'node_modules/parser/node_modules/lexer': {},
      'node_modules/lexer': {},
    });
    expect(directories).toEqual(['node_modules/parser/node_modules/lexer', 'node_modules/parser']);
  });

  it('excludes a build tool', () => {
    const directories = listDirectories({
      '': { dependencies: { expo: '57' } },
      'node_modules/expo': { dependencies: { '@expo/cli': '57' } },
      'node_modules/@expo/cli': {},
    });
    expect(directories).toEqual(['node_modules/expo']);
  });
});

describe('the output of npm run generate:notices', () => {
  const text = thirdPartyNotices.flatMap(({ paragraphs }) => paragraphs).join('\n');

  it('names every direct dependency', () => {
    expect(text.split(/, |\n/)).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  });

  it("includes the icon font's licence", () => {
    expect(text).toMatch(/Material Design Icons.*\n.*\nApache License Version 2\.0/);
  });
});
