import { writeFileSync } from 'node:fs';

import { renderRules, RULES_FILE } from './render';

writeFileSync(RULES_FILE, renderRules());
console.log(`Wrote ${RULES_FILE}`);
