import { getCardVoicing } from '../music/song/songQueries';
import { formatMeter } from '../music/timing';
import type { Meter, Section, Song } from '../types/song';
import type { VoicingsById } from '../types/voicing';

const BARS_PER_LINE = 4;
const HELD_BEAT_SYMBOL = '/';
const NO_CHORD_SYMBOL = 'N.C.';

/** Plain text in slash notation, one symbol per beat: `| C / / / | Am / G / |`. */
export function formatChordSheet(song: Song, voicingsById: VoicingsById): string {
  const sectionBlocks = song.sections
    .filter((section) => section.cards.length > 0 || section.lyrics !== '')
    .map((section) => formatSection(section, song, voicingsById));
  return `${[formatHeader(song), ...sectionBlocks].join('\n\n')}\n`;
}

function formatHeader(song: Song): string {
  const beatUnit = song.timeSigDen === 8 ? ' (eighth notes)' : '';
  return `${song.name}\n${song.tempo} BPM${beatUnit}, ${formatMeter(song)}`;
}

function formatSection(section: Section, meter: Meter, voicingsById: VoicingsById): string {
  const bars = formatBars(section, meter, voicingsById);
  const lines = [`[${section.label}]`];
  for (let barIndex = 0; barIndex < bars.length; barIndex += BARS_PER_LINE) {
    lines.push(`| ${bars.slice(barIndex, barIndex + BARS_PER_LINE).join(' | ')} |`);
  }
  if (section.lyrics !== '') lines.push(section.lyrics);
  return lines.join('\n');
}

/** A chord held over a bar line is named again, so that every bar reads on its own. */
function formatBars(section: Section, meter: Meter, voicingsById: VoicingsById): string[] {
  const bars: string[] = [];
  let startBeat = 0;
  for (const card of section.cards) {
    const chordName = getCardVoicing(card, voicingsById)?.name ?? NO_CHORD_SYMBOL;
    for (let beatIndex = 0; beatIndex < card.beats; beatIndex += 1) {
      if ((startBeat + beatIndex) % meter.timeSigNum === 0) {
        bars.push(chordName);
      } else {
        bars[bars.length - 1] += ` ${beatIndex === 0 ? chordName : HELD_BEAT_SYMBOL}`;
      }
    }
    startBeat += card.beats;
  }
  return bars;
}
