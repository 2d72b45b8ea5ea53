import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';

const CANVAS_SIZE = 1024;
const BACKGROUND_COLOR = '#0b0b0c';

/** A lark whose wing is three bars in the chord colours of C, G and A. */
const LOGO_SHAPES = `
  <g stroke-width="78" stroke-linecap="round">
    <path d="M 528 520 L 392 218" stroke="#cb63ee"/>
    <path d="M 462 566 L 250 330" stroke="#6386ee"/>
    <path d="M 420 632 L 168 490" stroke="#63cbee"/>
  </g>
  <path fill="#f4f4f5" stroke="${BACKGROUND_COLOR}" stroke-width="36" stroke-linejoin="round"
    paint-order="stroke" fill-rule="evenodd"
    d="M 150 806 C 300 740 430 630 560 520 C 590 494 596 470 604 430 C 610 400 624 376 644 358
       L 606 286 L 712 326 C 764 324 804 352 820 394 L 912 424 L 822 462
       C 822 660 700 790 500 790 C 380 790 270 790 150 806 Z
       M 742 390 a 20 20 0 1 0 0.01 0 Z"/>`;

function renderIcon(logoScale: number, background?: string): Buffer {
  const offset = (CANVAS_SIZE * (1 - logoScale)) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
      <g transform="translate(${offset} ${offset}) scale(${logoScale})">${LOGO_SHAPES}</g>
    </svg>`;
  return new Resvg(svg, { background }).render().asPng();
}

writeFileSync('assets/icon.png', renderIcon(0.9, BACKGROUND_COLOR));
// Android masks adaptive and splash icons to a circle of about 60% of the canvas.
writeFileSync('assets/adaptive-icon.png', renderIcon(0.6));
writeFileSync('assets/splash-icon.png', renderIcon(0.8));
