import { orderStateNames, orderStateTones, type OrderState } from '@local-seo/core/orders';

import { Badge } from '../../ui/badge';

export const OrderBadge = ({ state }: { state: OrderState }) => (
  <Badge label={orderStateNames[state]} tone={orderStateTones[state]} />
);
