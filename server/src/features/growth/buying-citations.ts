import type { Selection } from '@local-seo/core/api/common';
import type { CitationQuote } from '@local-seo/core/api/growth';
import { parseSiteAddress } from '@local-seo/core/audit-address';
import { phoneKey } from '@local-seo/core/business-details/phone';
import { directoryCategoriesFor, matchDirectories } from '@local-seo/core/directories';
import { AppError, found } from '@local-seo/core/errors';
import { describeAddress, type ListingDetails } from '@local-seo/core/growth-forms';
import type { Profile } from '@local-seo/core/profile';
import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { locations } from '../locations/schema';
import { isActive, selected } from '../locations/selection';
import { byTitle } from '../locations/service';
import { placeOrder, type CitationsInput } from './buying';
import { listDirectories } from './directories';
import { batches } from './schema';

const offeredDirectories = async ({ db }: Deps) =>
  (await listDirectories(db.system)).filter((directory) => directory.isOffered);

const readLocations = (tx: Tx, where?: SQL) =>
  tx
    .select({ id: locations.id, title: locations.title, profile: locations.profile })
    .from(locations)
    .where(where);

const canBeListed = (profile: Profile | null): profile is Profile =>
  profile !== null && profile.status !== 'closedPermanently';

/** A hidden street address is not stored, so that nobody can publish it. */
function tidy(details: ListingDetails, profile: Profile): ListingDetails {
  const hideAddress = details.hideAddress || profile.serviceAreaOnly;
  const address = hideAddress
    ? { ...details.address, lines: [], postalCode: null }
    : { ...details.address, lines: details.address.lines.filter(Boolean) };
  const website = parseSiteAddress(details.website);
  return { ...details, hideAddress, address, website: website.ok ? website.url : '' };
}

const suggestDetails = (profile: Profile) =>
  tidy(
    {
      name: profile.title,
      address: profile.address ?? { lines: [], town: null, region: null, postalCode: null },
      hideAddress: profile.address === null,
      phone: profile.phone ?? '',
      website: profile.website ?? '',
      hours: profile.hours as ListingDetails['hours'],
    },
    profile,
  );

export async function quoteCitations(
  deps: Deps,
  actor: Actor,
  selection: Selection,
): Promise<CitationQuote> {
  const catalogue = await offeredDirectories(deps);
  const { rows, ordered } = await deps.db.tenant(actor, async (tx) => ({
    rows: await readLocations(tx, await selected(tx, selection)),
    ordered: await tx
      .selectDistinct({ id: batches.locationId })
      .from(batches)
      .where(and(eq(batches.product, 'citations'), isNull(batches.plan))),
  }));
  const orderedIds = new Set(ordered.map(({ id }) => id));
  const lists: number[][] = [];
  const listByKind = new Map<string, number>();
  function listFor({ country, categories }: Profile) {
    const kind = [country, ...categories.map(({ id }) => id)].join();
    if (!listByKind.has(kind)) {
      const matching = matchDirectories(catalogue, country, directoryCategoriesFor(categories));
      listByKind.set(kind, lists.push(matching.map(({ id }) => id)) - 1);
    }
    return listByKind.get(kind)!;
  }

  const quoted = rows.sort(byTitle).flatMap(({ id, profile }) => {
    if (!canBeListed(profile)) return [];
    const facts = { mustHideAddress: profile.serviceAreaOnly, orderedBefore: orderedIds.has(id) };
    return [{ id, list: listFor(profile), details: suggestDetails(profile), ...facts }];
  });
  const used = new Set(lists.flat());
  return {
    directories: catalogue.flatMap(({ id, name, domain }) =>
      used.has(id) ? [{ id, name, domain }] : [],
    ),
    lists,
    locations: quoted,
    leftOut: rows.length - quoted.length,
  };
}

export async function orderCitations(deps: Deps, actor: Actor, input: CitationsInput) {
  const wanted = new Set(input.directoryIds);
  const chosen = (await offeredDirectories(deps)).filter(({ id }) => wanted.has(id));
  const locationIds = input.locations.map(({ locationId }) => locationId);
  if (new Set(locationIds).size < locationIds.length) {
    throw new AppError('invalid_input', 'A location is in the order twice.');
  }

  return deps.db.tenant(actor, async (tx) => {
    const rows = await readLocations(tx, and(isActive, anyOf(locations.id, locationIds)));
    const byId = new Map(rows.map((row) => [row.id, row]));
    const parts = input.locations.map(({ locationId, details }, index) => {
      const { title, profile } = found(byId.get(locationId), 'location');
      const refuse = (problem: string, field = 'name') =>
        new AppError('invalid_input', `${title}: ${problem}`, {
          [`locations.${index}.details.${field}`]: problem,
        });
      if (!canBeListed(profile)) throw refuse('It is closed, or its Google data was removed.');
      const { country, categories } = profile;
      if (country && !phoneKey(details.phone, country)) {
        throw refuse('That is not a whole phone number.', 'phone');
      }
      const plan = matchDirectories(chosen, country, directoryCategoriesFor(categories)).map(
        ({ name, domain }) => ({ title: name, domain }),
      );
      if (plan.length === 0) throw refuse('None of the chosen directories takes it.');
      const frozen = tidy(details, profile);
      return {
        name: frozen.name,
        address: describeAddress(frozen),
        details: frozen,
        locationId,
        country,
        plan,
      };
    });
    const lines = parts.map(({ name, address, plan }) => ({
      description: `${name} · ${address}`,
      quantity: plan.length,
    }));
    const scope = parts.length === 1 ? parts[0]!.name : `${parts.length} locations`;
    const { platform } = input;
    const order = { product: 'citations', platform, scope, locationIds, lines } as const;
    return placeOrder(deps, tx, actor, order, parts);
  });
}
