import { readFile } from 'node:fs/promises';

import { parseSiteAddress } from '@local-seo/core/audit-address';
import { directoryCategories, EVERYWHERE } from '@local-seo/core/directories';
import { AppError, found } from '@local-seo/core/errors';
import { shortAddress } from '@local-seo/core/growth';
import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';

import { assetPath } from '../../platform/assets';
import type { Tx } from '../../platform/database/database';
import { invalidInput } from '../../platform/http/errors';
import { readTable } from '../../platform/spreadsheet';
import { directories } from './schema';

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const isCountry = (code: string) =>
  code === EVERYWHERE || (/^[A-Z]{2}$/.test(code) && regionNames.of(code) !== undefined);

function domainOf(typed: string) {
  const address = parseSiteAddress(typed);
  return address.ok ? shortAddress(address.url) : '';
}

const directorySchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.').max(80, 'Use at most 80 characters.'),
  domain: z
    .string()
    .transform(domainOf)
    .refine(Boolean, 'Enter a domain such as example.com.')
    .refine(
      (domain) => !/(^|\.)(google(\.[a-z]{2,3}){1,2}|g\.page|goo\.gl)(\/|$)/.test(domain),
      'Google’s own listing is never sold as a citation.',
    ),
  countries: z
    .string()
    .transform((text) =>
      text
        .toUpperCase()
        .replace(/\bUK\b/, 'GB')
        .split(/\W+/)
        .filter(Boolean),
    )
    .refine(
      (codes) => codes.length > 0 && codes.every(isCountry),
      `Enter country codes such as “US, CA”, or ${EVERYWHERE}.`,
    ),
  category: z.enum(directoryCategories, 'Choose a category.'),
  isOffered: z.boolean().default(true),
});

async function fillCatalogue(tx: Tx) {
  const rows = await readTable(await readFile(assetPath('server/assets/directories.csv')), {
    columns: {
      name: ['name'],
      domain: ['domain'],
      countries: ['countries'],
      category: ['category'],
    },
  });
  const values = rows.map(({ cells }) => directorySchema.parse(cells));
  await tx.insert(directories).values(values).onConflictDoNothing();
}

const collator = new Intl.Collator('en');

/** The whole catalogue by name. Needs a system transaction. */
export async function listDirectories(tx: Tx) {
  // Directories are withdrawn and never deleted, so the table is empty only at first.
  if ((await tx.$count(directories)) === 0) await fillCatalogue(tx);
  return (await tx.select().from(directories)).sort((a, b) => collator.compare(a.name, b.name));
}

/** Adds a directory or, given its id, changes it. Orders keep the name that they were sold with. */
export async function saveDirectory(
  tx: Tx,
  { id, ...input }: z.input<typeof directorySchema> & { id?: number },
) {
  const { data, error } = directorySchema.safeParse(input);
  if (!data) throw invalidInput(error);
  await listDirectories(tx);
  const isTwin = and(eq(directories.domain, data.domain), ne(directories.id, id ?? 0));
  const [twin] = await tx.select().from(directories).where(isTwin);
  if (twin) {
    const message = `${twin.name} already has this domain.`;
    throw new AppError('conflict', message, { domain: message });
  }
  const [saved] = await (id === undefined
    ? tx.insert(directories).values(data).returning()
    : tx.update(directories).set(data).where(eq(directories.id, id)).returning());
  return found(saved, 'directory');
}
