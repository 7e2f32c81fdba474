import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { auth, businessprofileperformance } from '@googleapis/businessprofileperformance';
import { mybusinessaccountmanagement } from '@googleapis/mybusinessaccountmanagement';
import { mybusinessbusinessinformation } from '@googleapis/mybusinessbusinessinformation';
import { Ajv } from 'ajv';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { sampleUsers } from '../sample/users';
import { startGoogle } from './server';
import { BUSINESS_SCOPE } from './tokens';

const now = new Date('2027-03-17T09:00:00Z');
const readMask =
  'name,title,storeCode,storefrontAddress,serviceArea,phoneNumbers,websiteUri,categories,regularHours,specialHours,profile,serviceItems,openInfo,metadata';

let google, client, tokens, replies;

async function allPages(list, params) {
  const pages = [];
  do pages.push((await list({ ...params, pageToken: pages.at(-1)?.nextPageToken })).data);
  while (pages.at(-1).nextPageToken);
  return pages;
}

// Everything here is read with Google's own libraries, of which only the addresses are changed.
beforeAll(async () => {
  google = await startGoogle({ now: () => now, users: sampleUsers({ now }) });
  client = new auth.OAuth2({
    clientId: google.clientId,
    clientSecret: google.clientSecret,
    redirectUri: 'https://app.example/callback',
    endpoints: {
      oauth2AuthBaseUrl: `${google.url}/o/oauth2/v2/auth`,
      oauth2TokenUrl: `${google.url}/token`,
      oauth2RevokeUrl: `${google.url}/revoke`,
    },
  });
  const { codeVerifier, codeChallenge } = await client.generateCodeVerifierAsync();
  const authUrl = client.generateAuthUrl({
    scope: ['openid', 'email', BUSINESS_SCOPE],
    access_type: 'offline',
    code_challenge: codeChallenge,
    code_challenge_method: 'S256',
  });
  const callback = new URL(await google.authorize(authUrl, { email: 'agency@demo.example' }));
  ({ tokens } = await client.getToken({ code: callback.searchParams.get('code'), codeVerifier }));
  // With only a refresh token, the first call has to renew the access token.
  client.setCredentials({ refresh_token: tokens.refresh_token });

  const options = () => ({ version: 'v1' as const, auth: client, rootUrl: google.url });
  const management = mybusinessaccountmanagement(options()).accounts;
  const information = mybusinessbusinessinformation(options()).accounts.locations;
  const performance = businessprofileperformance(options()).locations;

  const accounts = await allPages((params) => management.list(params), {});
  const locations = [];
  for (const { name: parent } of accounts.flatMap((page) => page.accounts)) {
    const params = { parent, readMask, pageSize: 100 };
    locations.push(...(await allPages((more) => information.list(more), params)));
  }
  const { name } = locations[1].locations[0];
  const metrics = await performance.fetchMultiDailyMetricsTimeSeries({
    location: name,
    dailyMetrics: ['BUSINESS_IMPRESSIONS_MOBILE_MAPS', 'BUSINESS_BOOKINGS'],
    'dailyRange.startDate.year': 2027,
    'dailyRange.startDate.month': 3,
    'dailyRange.startDate.day': 13,
    'dailyRange.endDate.year': 2027,
    'dailyRange.endDate.month': 3,
    'dailyRange.endDate.day': 16,
  });
  const keywords = await allPages(
    (params) => performance.searchkeywords.impressions.monthly.list(params),
    {
      parent: name,
      pageSize: 15,
      'monthlyRange.startMonth.year': 2027,
      'monthlyRange.startMonth.month': 2,
      'monthlyRange.endMonth.year': 2027,
      'monthlyRange.endMonth.month': 2,
    },
  );
  replies = { accounts, locations, metrics: [metrics.data], keywords };
});
afterAll(() => google.close());

describe('Google’s generated clients', () => {
  it('page through 25 accounts and 500 overlapping locations', () => {
    expect(replies.accounts.map((page) => page.accounts.length)).toEqual([20, 5]);
    expect(replies.accounts[0].accounts[0].type).toBe('PERSONAL');
    const locations = replies.locations.flatMap((page) => page.locations);
    expect([locations.length, new Set(locations.map(({ name }) => name)).size]).toEqual([502, 500]);
    expect(locations.some((one) => one.serviceArea && !one.storefrontAddress)).toBe(true);
    expect(locations.some((one) => !one.metadata.hasVoiceOfMerchant)).toBe(true);
    expect(new Set(locations.map((one) => one.openInfo.status)).size).toBe(3);
  });

  it('read counts as strings, with zeros and unreported days left out alike', () => {
    const [maps, bookings] = replies.metrics[0].multiDailyMetricTimeSeries[0].dailyMetricTimeSeries;
    const on = (day) => ({ date: { year: 2027, month: 3, day } });
    const value = expect.stringMatching(/^\d+$/);
    expect(maps.timeSeries.datedValues).toEqual([
      { ...on(13), value },
      { ...on(14), value },
      on(15),
      on(16),
    ]);
    expect(bookings.timeSeries.datedValues).toEqual([13, 14, 15, 16].map(on));
  });

  it('read keywords, the rare ones as thresholds', () => {
    const counts = replies.keywords.flatMap((page) => page.searchKeywordsCounts);
    expect(replies.keywords).toHaveLength(2);
    expect(Number(counts[0].insightsValue.value)).toBeGreaterThan(15);
    expect(counts.at(-1).insightsValue).toEqual({ threshold: '15' });
  });

  it('verify the ID token, and revoke the whole grant', async () => {
    const { keys } = await (await fetch(`${google.url}/oauth2/v3/certs`)).json();
    const certs = { [keys[0].kid]: { key: keys[0], format: 'jwk' } };
    const ticket = await client.verifySignedJwtWithCertsAsync(
      tokens.id_token,
      certs,
      google.clientId,
      ['https://accounts.google.com'],
    );
    expect(ticket.getPayload()).toMatchObject({ email: 'agency@demo.example' });

    await client.revokeToken(tokens.access_token);
    await expect(client.refreshAccessToken()).rejects.toThrow('invalid_grant');
  });
});

/** A discovery document's type as JSON Schema, which allows no field that Google does not name. */
function strict({ $ref, type, format, items, properties, enum: values }, schemas) {
  if ($ref) return strict(schemas[$ref], schemas);
  if (type === 'array') return { type, minItems: 1, items: strict(items, schemas) };
  if (format === 'int64') return { type, pattern: '^\\d+$' };
  if (type !== 'object') return { type, ...(values && { enum: values }) };
  const fields = Object.entries(properties ?? {}).map(([key, one]) => [key, strict(one, schemas)]);
  return { type, properties: Object.fromEntries(fields), additionalProperties: false };
}

const specs = process.env.CONTRACT_SPECS;

describe.skipIf(!specs)('the discovery documents (needs CONTRACT_SPECS)', () => {
  it.each([
    ['accounts', 'mybusinessaccountmanagement', 'ListAccountsResponse'],
    ['locations', 'mybusinessbusinessinformation', 'ListLocationsResponse'],
    ['metrics', 'businessprofileperformance', 'FetchMultiDailyMetricsTimeSeriesResponse'],
    ['keywords', 'businessprofileperformance', 'ListSearchKeywordImpressionsMonthlyResponse'],
  ])('describe the %s replies', (kind, api, $ref) => {
    const { schemas } = JSON.parse(readFileSync(join(specs, `${api}.v1.json`), 'utf8'));
    const fits = new Ajv().compile(strict({ $ref }, schemas));
    for (const reply of replies[kind]) expect(fits(reply) || fits.errors).toBe(true);
    expect(fits({ ...replies[kind][0], invented: 1 })).toBe(false);
  });
});
