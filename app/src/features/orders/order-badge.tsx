import { orderStateNames, type OrderState } from '@local-seo/core/orders';

import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/tokens';

const tones: Record<OrderState, Tone> = {
  pending: 'warning',
  paid: 'accent',
  inProgress: 'accent',
  complete: 'positive',
  failed: 'negative',
  refunded: 'muted',
};

export const OrderBadge = ({ state }: { state: OrderState }) => (
  <Badge label={orderStateNames[state]} tone={tones[state]} />
);
