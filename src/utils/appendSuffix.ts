import { truncateText } from './text';

/** Shortens `text` as needed to keep the result within `maxLength` code points. */
export function appendSuffix(text: string, suffix: string, maxLength: number): string {
  return truncateText(text, maxLength - suffix.length) + suffix;
}

export function appendCopySuffix(name: string, maxLength: number): string {
  return appendSuffix(name, ' copy', maxLength);
}
