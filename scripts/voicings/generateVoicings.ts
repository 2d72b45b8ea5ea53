import { writeFileSync } from 'node:fs';

import { buildVoicings } from './buildVoicings';

const OUTPUT_PATH = 'src/seed/voicings.json';

// One record per line keeps diffs readable.
const lines = buildVoicings().map((voicing) => `  ${JSON.stringify(voicing)}`);
writeFileSync(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${lines.length} voicings to ${OUTPUT_PATH}`);
