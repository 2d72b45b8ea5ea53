import thirdPartyNotices from '../../../src/seed/thirdPartyNotices.json';
import { listRuntimePackages } from '../runtimePackages';

const packageNames = listRuntimePackages().map(({ name }) => name);

describe('listRuntimePackages', () => {
  it('includes direct and transitive production dependencies', () => {
    expect(packageNames).toEqual(expect.arrayContaining(['saxes', 'xmlchars']));
  });

  it.each(['jest', '@expo/cli'])('excludes the build tool %s', (name) => {
    expect(packageNames).not.toContain(name);
  });
});

describe('the output of npm run generate:notices', () => {
  it('names every runtime package', () => {
    const text = thirdPartyNotices.flatMap(({ paragraphs }) => paragraphs).join('\n');
    expect(text.split(/, |\n/)).toEqual(expect.arrayContaining(packageNames));
  });
});
