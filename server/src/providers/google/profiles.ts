import type { Profile, ProfileStatus } from '@local-seo/core/profile';
import { z } from 'zod';

import { pages, type GoogleClient } from './client';
import { GoogleError } from './errors';

const text = z.string().optional();
const time = z
  .object({ hours: z.number().default(0), minutes: z.number().default(0) })
  .prefault({});
const category = z.object({ name: z.string(), displayName: text });

// Google leaves out whatever is false, zero or empty.
const locationSchema = z.object({
  name: z.string().regex(/^locations\/[\w-]+$/),
  title: text,
  storeCode: text,
  storefrontAddress: z
    .object({
      regionCode: text,
      addressLines: z.array(z.string()).default([]),
      locality: text,
      administrativeArea: text,
      postalCode: text,
    })
    .optional(),
  serviceArea: z.object({ businessType: text, regionCode: text }).optional(),
  phoneNumbers: z.object({ primaryPhone: text }).optional(),
  websiteUri: text,
  categories: z
    .object({
      primaryCategory: category.optional(),
      additionalCategories: z.array(category).default([]),
    })
    .prefault({}),
  regularHours: z
    .object({
      periods: z
        .array(z.object({ openDay: z.string(), openTime: time, closeTime: time }))
        .default([]),
    })
    .prefault({}),
  profile: z.object({ description: text }).optional(),
  openInfo: z.object({ status: text }).optional(),
  metadata: z
    .object({ hasVoiceOfMerchant: z.boolean().default(false), mapsUri: text, newReviewUri: text })
    .prefault({}),
});
type GoogleLocation = z.output<typeof locationSchema>;

const accountsPage = z.object({
  accounts: z.array(z.object({ name: z.string(), accountName: text })).default([]),
  nextPageToken: text,
});
const locationsPage = z.object({
  locations: z.array(locationSchema).default([]),
  nextPageToken: text,
});
const voiceSchema = z.object({ complyWithGuidelines: z.object({}).optional() });

const clockTime = ({ hours, minutes }: z.output<typeof time>) =>
  [hours, minutes].map((part) => String(part).padStart(2, '0')).join(':');

async function statusOf(google: GoogleClient, location: GoogleLocation): Promise<ProfileStatus> {
  if (location.openInfo?.status === 'CLOSED_PERMANENTLY') return 'closedPermanently';
  if (location.metadata.hasVoiceOfMerchant) {
    return location.openInfo?.status === 'CLOSED_TEMPORARILY' ? 'closedTemporarily' : 'open';
  }
  try {
    const voice = await google('getVoiceOfMerchant', { name: location.name }, voiceSchema);
    return voice.complyWithGuidelines ? 'suspended' : 'unverified';
  } catch (error) {
    // The reason is a nicety, and comes from an API that the operator may not have enabled.
    if (error instanceof GoogleError) return 'unverified';
    throw error;
  }
}

function toProfile(location: GoogleLocation, status: ProfileStatus): Profile {
  const { storefrontAddress: address, serviceArea, categories, metadata } = location;
  const serviceAreaOnly = serviceArea?.businessType === 'CUSTOMER_LOCATION_ONLY';
  return {
    title: location.title || 'Unnamed location',
    storeCode: location.storeCode ?? null,
    address:
      address && !serviceAreaOnly
        ? {
            lines: address.addressLines,
            town: address.locality ?? null,
            region: address.administrativeArea ?? null,
            postalCode: address.postalCode ?? null,
          }
        : null,
    country: address?.regionCode ?? serviceArea?.regionCode ?? null,
    serviceAreaOnly,
    phone: location.phoneNumbers?.primaryPhone ?? null,
    website: location.websiteUri ?? null,
    categories: [categories.primaryCategory ?? [], categories.additionalCategories]
      .flat()
      .map(({ name, displayName }) => {
        const id = name.replace(/^(categories\/)?(gcid:)?/, '');
        return { id, name: displayName ?? id };
      }),
    hours: location.regularHours.periods.map(({ openDay, openTime, closeTime }) => ({
      day: openDay,
      opens: clockTime(openTime),
      closes: clockTime(closeTime),
    })),
    description: location.profile?.description ?? null,
    status,
    mapsUrl: metadata.mapsUri ?? null,
    reviewUrl: metadata.newReviewUri ?? null,
  };
}

export async function listAccounts(google: GoogleClient) {
  const accounts: { name: string; title: string }[] = [];
  const fetchPage = (pageToken?: string) =>
    google('listAccounts', { query: { pageToken } }, accountsPage);
  for await (const page of pages(fetchPage)) {
    accounts.push(
      ...page.accounts.map(({ name, accountName }) => ({ name, title: accountName ?? name })),
    );
  }
  return accounts;
}

/** An account's profiles, a page at a time. Accounts' listings can overlap. */
export async function* listProfiles(google: GoogleClient, accountName: string) {
  const readMask = Object.keys(locationSchema.shape).join(',');
  const fetchPage = (pageToken?: string) =>
    google(
      'listLocations',
      { name: accountName, query: { readMask, pageSize: 100, pageToken } },
      locationsPage,
    );
  for await (const { locations } of pages(fetchPage)) {
    yield await Promise.all(
      locations.map(async (location) => ({
        googleName: location.name,
        profile: toProfile(location, await statusOf(google, location)),
      })),
    );
  }
}
