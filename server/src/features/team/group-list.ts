import { MAX_LOCATIONS } from '@local-seo/core/api/common';
import type { GroupMatch } from '@local-seo/core/api/team';
import { AppError } from '@local-seo/core/errors';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { looseKey, readTable } from '../../platform/spreadsheet';
import { listLocations } from '../locations/service';

type Location = Awaited<ReturnType<typeof listLocations>>[number];

const MAX_FITS_SHOWN = 5;

const shape = {
  columns: {
    code: ['Store code', 'Store codes', 'Code', 'Store number', 'Store ID', 'Shop code'],
    name: ['Business name', 'Name', 'Names', 'Location', 'Locations', 'Location name', 'Title'],
  },
  withoutHeader: 'code',
} as const;

/** From exact to loose. Spreadsheets drop a code's leading zeros, and people its punctuation. */
const spellings = [
  (text: string) => text.trim().toLowerCase(),
  (text: string) =>
    looseKey(text.normalize('NFKD').replaceAll('&', 'and')).replace(/^0+(?=\d+$)/, ''),
];

/** Finds the locations that a text names, by the strictest spelling that fits any. */
function finder(locations: Location[], textOf: (location: Location) => string | null) {
  const indexes = spellings.map((spell) => {
    const index = new Map<string, Location[]>();
    for (const location of locations) {
      const key = spell(textOf(location) ?? '');
      if (key)
        index
          .set(key, index.get(key) ?? [])
          .get(key)!
          .push(location);
    }
    return (text: string) => index.get(spell(text));
  });
  return (text = '') => indexes.map((find) => find(text)).find(Boolean);
}

export async function matchList(
  deps: Deps,
  actor: Actor,
  list: { text: string } | { file: string },
): Promise<GroupMatch> {
  const locations = (await listLocations(deps, actor)).filter(({ archived }) => !archived);
  const byCode = finder(locations, ({ storeCode }) => storeCode);
  const byName = finder(locations, ({ title }) => title);
  const find = (text?: string) => byCode(text) ?? byName(text);

  const rows = await readTable(
    'text' in list ? list.text : Buffer.from(list.file, 'base64'),
    shape,
  );

  // A bare line may be one name with a comma in it, or several codes.
  const entries = rows.flatMap<(typeof rows)[number]['cells']>(({ cells, bare }) => {
    if (bare === undefined) return cells;
    return find(bare)
      ? { code: bare }
      : bare.split(/[,;\t|]/).flatMap((part) => (part.trim() ? { code: part.trim() } : []));
  });
  if (entries.length === 0)
    throw new AppError('invalid_input', 'The list has no store codes or names.');
  if (entries.length > MAX_LOCATIONS) {
    throw new AppError(
      'too_large',
      `A list can name at most ${MAX_LOCATIONS.toLocaleString('en')} locations.`,
    );
  }

  const lines = entries.map(({ code, name }) => {
    const fits = (code ? find(code) : find(name)) ?? [];
    // Store codes are unique only within one Google account.
    const sameName = new Set(code && fits.length > 1 ? byName(name) : []);
    const named = sameName.size > 0 ? fits.filter((location) => sameName.has(location)) : [];
    return { text: code || name || '', fits: named.length > 0 ? named : fits };
  });

  return {
    locationIds: [...new Set(lines.flatMap(({ fits }) => (fits.length === 1 ? fits[0]!.id : [])))],
    lines: lines.map(({ text, fits }) => ({
      text,
      fits: fits.slice(0, MAX_FITS_SHOWN).map(({ title }) => title),
    })),
  };
}
