import { readFileSync, writeFileSync } from 'node:fs';

import {
  type LicenseText,
  readLicenseId,
  readLicenseText,
  splitParagraphs,
} from './notices/licenseText';
import { listRuntimePackages, type RuntimePackage } from './notices/runtimePackages';
import type { LegalSection } from '../src/screens/legalDocument/legalSection';
import { TRANSITION_CREDITS } from '../src/seed/chordTransitions';
import { groupItems } from '../src/utils/groupItems';

const OUTPUT_PATH = 'src/seed/thirdPartyNotices.json';
const SAMPLE_LICENSE_PATH = 'assets/samples/LICENSE.txt';
/** `@expo/vector-icons` ships the font without its licence. */
const ICON_FONT_LICENSE_PATH = 'scripts/notices/Apache-2.0.txt';

type PackageNotice = RuntimePackage & LicenseText & { license: string };

function groupNotices(
  notices: PackageNotice[],
  getKey: (notice: PackageNotice) => string,
): PackageNotice[][] {
  return [...groupItems(notices, getKey).values()];
}

/** Equal for licence texts that differ only in case, spacing and punctuation. */
function getTermsKey({ license, paragraphs }: PackageNotice): string {
  return license + paragraphs.join('').toLowerCase().replace(/\W/g, '');
}

function formatAttribution(notices: PackageNotice[]): string {
  const names = new Set(notices.map(({ name }) => name));
  return [[...names].join(', '), ...notices[0].copyrightLines].join('\n');
}

/** `notices` share one licence text, which is printed once after their copyright lines. */
function createLicenseSection(notices: PackageNotice[]): LegalSection {
  const { license, paragraphs } = notices[0];
  const attributions = groupNotices(notices, ({ copyrightLines }) => copyrightLines.join()).map(
    formatAttribution,
  );
  return { heading: `Software under ${license}`, paragraphs: [...attributions, ...paragraphs] };
}

/** A package without a licence file gets the terms of the first one with the same `license`. */
function readPackageNotices(): PackageNotice[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const notices = listRuntimePackages(packages).map((runtimePackage) => ({
    ...runtimePackage,
    license: readLicenseId(runtimePackage.directory),
    ...readLicenseText(runtimePackage.directory),
  }));
  return notices.map((notice) => {
    const termsSource = [notice, ...notices].find(
      ({ license, paragraphs }) => license === notice.license && paragraphs.length > 0,
    );
    if (!termsSource) throw new Error(`No ${notice.license} licence text for ${notice.name}`);
    return { ...notice, paragraphs: termsSource.paragraphs };
  });
}

const packageNotices = readPackageNotices();
const sections: LegalSection[] = [
  {
    heading: 'Instrument sounds',
    paragraphs: splitParagraphs(readFileSync(SAMPLE_LICENSE_PATH, 'utf8')),
  },
  {
    heading: 'Chord suggestions',
    paragraphs: [
      'Suggestions use statistics derived from these data sets.',
      ...TRANSITION_CREDITS.map(
        ({ title, authors, license, url }) => `${title}, by ${authors} (${license})\n${url}`,
      ),
    ],
  },
  {
    heading: 'Icons',
    paragraphs: [
      'The icon font is Material Design Icons, by Pictogrammers (Apache-2.0)\nhttps://pictogrammers.com/library/mdi/',
      ...splitParagraphs(readFileSync(ICON_FONT_LICENSE_PATH, 'utf8')),
    ],
  },
  ...groupNotices(packageNotices, getTermsKey)
    .sort((left, right) => right.length - left.length)
    .map(createLicenseSection),
];

writeFileSync(OUTPUT_PATH, `${JSON.stringify(sections, null, 2)}\n`);
console.log(`Wrote the notices of ${packageNotices.length} packages to ${OUTPUT_PATH}`);
