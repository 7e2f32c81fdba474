import { readFileSync } from 'node:fs';

import { sameAddress } from '../src/business-details/address';
import { sameName } from '../src/business-details/name';
import { samePhone } from '../src/business-details/phone';

function isSame(heading: string, theirs: string) {
  const [, country, kind, ours] = /^(\w+) (\w+) (.+)$/.exec(heading)!;
  if (kind === 'name') return sameName(ours, theirs);
  if (kind === 'phone') return samePhone(ours, theirs, country);
  const [lines, town, region, postalCode] = ours.split('|').map((part) => part.trim() || null);
  return sameAddress({ lines: lines!.split('; '), town, region, postalCode }, theirs, country);
}

/** Compares every pair in a file of `pairs/`, and lists those that came out against their label. */
export function judgePairs(set: 'tuning' | 'held-out') {
  const result = { harmless: 0, different: 0, flagged: [] as string[], passed: [] as string[] };
  let heading = '';
  for (const line of readFileSync(new URL(`pairs/${set}.txt`, import.meta.url), 'utf8').split(
    '\n',
  )) {
    if (/^[A-Z]/.test(line)) heading = line;
    if (!/^[=!]/.test(line)) continue;
    const isHarmless = line.startsWith('=');
    result[isHarmless ? 'harmless' : 'different']++;
    if (isSame(heading, line.slice(2)) !== isHarmless) {
      result[isHarmless ? 'flagged' : 'passed'].push(`${heading} ${line}`);
    }
  }
  return result;
}
