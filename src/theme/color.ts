/** Red, green and blue, each 0-255. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

export function formatHexColor(channels: readonly number[]): string {
  const hexPairs = channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${hexPairs.join('')}`;
}

/** Returns the opaque colour of `foreground` at `opacity` (0-1) over `background`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseHexColor(background);
  return formatHexColor(
    parseHexColor(foreground).map(
      (channel, index) => channel * opacity + backgroundChannels[index] * (1 - opacity),
    ),
  );
}
