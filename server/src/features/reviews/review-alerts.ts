import type { Deps } from '../../deps';
import { DAY, later } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { raiseAlerts } from '../alerts/raise';
import type { reviews } from './schema';

/** After a long outage, what was missed is history too. */
const NEWS_FOR = 7 * DAY;
const MOST_REMOVALS_NAMED = 5;

interface Location {
  workspaceId: string;
  locationId: string;
  title: string;
  importedAt: Date;
}

type Row = Pick<typeof reviews.$inferSelect, 'id' | 'rating' | 'createdAt'>;

const starred = (rating: number | null) => (rating ? `${rating}★ review` : 'review');

/** Alerts reach lock screens, so they hold neither the reviewer's name nor their words. */
const about = ({ workspaceId, locationId, title }: Location) =>
  ({ workspaceId, locationId, kind: 'review', body: title }) as const;

export function alertOfNew(deps: Deps, tx: Tx, location: Location, unseen: Row[]) {
  const since = Math.max(+location.importedAt, +later(deps.clock.now(), -NEWS_FOR));
  const alerts = unseen
    .filter(({ createdAt }) => +createdAt >= since)
    .map(({ id, rating }) => ({
      ...about(location),
      key: `review:${id}`,
      title: `New ${starred(rating)}`,
      target: { type: 'review', reviewId: id } as const,
    }));
  return raiseAlerts(deps, tx, alerts);
}

export function alertOfRemoved(deps: Deps, tx: Tx, location: Location, removed: Row[]) {
  const alerts = removed.map(({ id, rating }) => ({
    ...about(location),
    key: `review-removed:${id}`,
    title: `A ${starred(rating)} has disappeared from Google`,
    target: { type: 'review', reviewId: id } as const,
  }));
  if (alerts.length <= MOST_REMOVALS_NAMED) return raiseAlerts(deps, tx, alerts);
  const title = `${alerts.length} reviews have disappeared from Google`;
  const target = { type: 'reviews', locationId: location.locationId } as const;
  return raiseAlerts(deps, tx, [{ ...alerts[0]!, title, target }]);
}
