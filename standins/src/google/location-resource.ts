import { isVerified } from './directory';
import { invalidArgument } from './errors';
import { unlessEmpty } from './paging';
import type { Category, Location, OpeningHours } from './types';

const WEEK = ['MONDAY', 'TUESDAY', 'WEDNESDAY', 'THURSDAY', 'FRIDAY', 'SATURDAY', 'SUNDAY'];

/** Fields that a mask may name, although only `resource` fills them. */
const OTHER_FIELDS = [
  'adWordsLocationExtensions',
  'labels',
  'latlng',
  'moreHours',
  'relationshipData',
  'serviceItems',
  'specialHours',
];

const openStatuses: Partial<Record<Location['status'], string>> = {
  closedTemporarily: 'CLOSED_TEMPORARILY',
  closedPermanently: 'CLOSED_PERMANENTLY',
};

// Zeros are left out, so midnight is an empty object.
function timeOfDay(time: string) {
  const [hours, minutes] = time.split(':').map((part) => Number(part) || undefined);
  return { hours, minutes };
}

const period = ({ day, opens, closes }: OpeningHours) => ({
  openDay: day,
  openTime: timeOfDay(opens),
  closeDay: closes > opens ? day : WEEK[(WEEK.indexOf(day) + 1) % 7],
  closeTime: timeOfDay(closes),
});

const category = ({ id, name }: Category) => ({ name: `categories/gcid:${id}`, displayName: name });

function fieldsOf(location: Location): Record<string, unknown> {
  const { id, address, country, phone, description, hours } = location;
  const [primaryCategory, ...additional] = location.categories.map(category);
  const placeId = `sample-place-${id}`;
  return {
    name: `locations/${id}`,
    languageCode: 'en',
    title: location.title,
    storeCode: location.storeCode,
    storefrontAddress: address && {
      regionCode: country,
      languageCode: 'en',
      postalCode: address.postalCode,
      administrativeArea: address.region,
      locality: address.town,
      addressLines: address.lines,
    },
    serviceArea: address ? null : { businessType: 'CUSTOMER_LOCATION_ONLY', regionCode: country },
    phoneNumbers: phone ? { primaryPhone: phone } : {},
    websiteUri: location.website,
    categories: { primaryCategory, additionalCategories: unlessEmpty(additional) },
    regularHours: hours.length > 0 ? { periods: hours.map(period) } : null,
    profile: description && { description },
    openInfo: { status: openStatuses[location.status] ?? 'OPEN', canReopen: true },
    metadata: {
      canDelete: true,
      ...(isVerified(location) && {
        hasVoiceOfMerchant: true,
        placeId,
        mapsUri: `https://maps.example/place?cid=${id}`,
        newReviewUri: `https://maps.example/writereview?placeid=${placeId}`,
      }),
    },
    ...location.resource,
  };
}

/** Google's Location resource, cut down to the top-level fields that the mask names. */
export function locationResource(location: Location, readMask: string) {
  const fields = fieldsOf(location);
  const names = readMask.split(',').map((path) => path.replace(/\..*/, ''));
  if (!names.every((name) => name in fields || OTHER_FIELDS.includes(name))) {
    throw invalidArgument('read_mask', 'Invalid field mask provided');
  }
  return Object.fromEntries(names.map((name) => [name, fields[name] ?? undefined]));
}
