import { Hono } from 'hono';
import type { Context } from 'hono';
import { locationIdsOf } from './directory';
import type { Directory } from './directory';
import { invalidArgument } from './errors';
import { accountOf, managedLocation } from './gate';
import type { SignedIn } from './gate';
import { locationResource } from './location-resource';
import { pageOf, unlessEmpty } from './paging';
import type { Location } from './types';

const missingVoice: Partial<Record<Location['status'], object>> = {
  unverified: { verify: {} },
  suspended: { complyWithGuidelines: { recommendationReason: 'BUSINESS_LOCATION_SUSPENDED' } },
};

function readMaskOf(c: Context) {
  const mask = c.req.query('readMask') ?? c.req.query('read_mask');
  if (!mask) throw invalidArgument('read_mask', 'Field is required');
  return mask;
}

/** Account management, business information and verifications. */
export const businessRoutes = (directory: Directory) =>
  new Hono<SignedIn>()
    .get('/v1/accounts', (c) => {
      const { items, nextPageToken } = pageOf(c.var.user.accounts, c.req.query(), {
        usual: 20,
        most: 20,
      });
      const accounts = items.map(({ id, name, type }) => ({
        name: `accounts/${id}`,
        accountName: name,
        type,
        role: type === 'PERSONAL' ? undefined : 'MANAGER',
      }));
      return c.json({ accounts, nextPageToken });
    })
    .get('/v1/accounts/:account/locations', (c) => {
      const mask = readMaskOf(c);
      const account = c.req.param('account');
      const ids =
        account === '-' ? locationIdsOf(c.var.user) : accountOf(c.var.user, account).locationIds;
      const { items, nextPageToken } = pageOf(ids, c.req.query(), { usual: 10, most: 100 });
      const locations = items.map((id) => locationResource(directory.location(id), mask));
      return c.json({ locations: unlessEmpty(locations), nextPageToken });
    })
    .get('/v1/locations/:id{\\d+}', (c) => {
      const location = managedLocation(directory, c.var.user, c.req.param('id'));
      return c.json(locationResource(location, readMaskOf(c)));
    })
    .get('/v1/locations/:id/VoiceOfMerchantState', (c) => {
      const { status } = managedLocation(directory, c.var.user, c.req.param('id'));
      return c.json(
        missingVoice[status] ?? { hasVoiceOfMerchant: true, hasBusinessAuthority: true },
      );
    });
