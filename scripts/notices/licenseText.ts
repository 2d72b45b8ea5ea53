import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_LINE_PATTERN = /^\s*Copyright (?!and )/;
const TITLE_LINE_PATTERN = /^\W*(The )?(MIT|ISC|BSD)\b.{0,25}$/;

export interface LicenseText {
  copyrightLines: string[];
  /** The terms without their title and copyright lines. Empty when the package has no file. */
  paragraphs: string[];
}

/** Prose must wrap at the screen's width. A list of copyright holders keeps its line breaks. */
function joinWrappedLines(paragraph: string): string {
  return paragraph.includes('©') ? paragraph : paragraph.replace(/\s+/g, ' ');
}

export function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => joinWrappedLines(paragraph).trim())
    .filter((paragraph) => /\w/.test(paragraph));
}

/** Returns an SPDX expression. */
export function readLicenseId(packageDirectory: string): string {
  const { license } = JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
  if (typeof license !== 'string') throw new Error(`${packageDirectory} has no "license" field`);
  return license;
}

export function readLicenseText(packageDirectory: string): LicenseText {
  const fileName = readdirSync(packageDirectory).find((name) => LICENSE_FILE_PATTERN.test(name));
  if (!fileName) return { copyrightLines: [], paragraphs: [] };
  const lines = readFileSync(path.join(packageDirectory, fileName), 'utf8').split(/\r?\n/);
  const copyrightLines = lines.filter((line) => COPYRIGHT_LINE_PATTERN.test(line));
  const termLines = lines.filter(
    (line) => !copyrightLines.includes(line) && !TITLE_LINE_PATTERN.test(line),
  );
  return {
    copyrightLines: copyrightLines.map((line) => line.trim()),
    paragraphs: splitParagraphs(termLines.join('\n')),
  };
}
