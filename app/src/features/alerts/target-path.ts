import type { AlertTarget } from '@local-seo/core/api/alerts';

/** The screen that an alert is about. */
export function pathOf(target: AlertTarget) {
  switch (target.type) {
    case 'review':
      return `/reviews/${target.reviewId}`;
    case 'reviews':
      return `/reviews?location=${target.locationId}`;
    case 'order':
      return `/orders/${target.orderId}`;
    case 'profile':
      return `/profile-watch?location=${target.locationId}`;
    case 'metric': {
      const { metric, locationId, range } = target;
      return `/metrics/${metric}?location=${locationId}&from=${range.from}&to=${range.to}&compare=previous`;
    }
  }
}
