import type { Order } from '@local-seo/core/api/orders';
import { formatMoney } from '@local-seo/core/money';
import { AUTO_FIX_DAYS, countUnits, productWords, type Product } from '@local-seo/core/orders';
import { useState } from 'react';

import { formatNumber } from '../../platform/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider, Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { OrderBadge } from './order-badge';

const FIRST_LINES = 5;

const terms: Record<Product, string> = {
  autoFix: `Covers every fix on this site for ${AUTO_FIX_DAYS} days. Refunded if none is verified on the live site in that time.`,
  citations: 'We submit your details to each directory, and check every listing that goes live.',
  authority:
    'Paid links are marked sponsored or nofollow, as Google requires. No ranking is promised.',
  content: 'You approve each draft before it is published.',
};

interface AmountProps {
  label: string;
  detail?: string;
  amount: string;
  bold?: boolean;
}

function Amount({ label, detail, amount, bold }: AmountProps) {
  return (
    <Row gap={16} align="flex-start">
      <Stack gap={0} grow>
        <Text bold={bold}>{label}</Text>
        {!!detail && (
          <Text variant="label" tone="muted">
            {detail}
          </Text>
        )}
      </Stack>
      <Text bold={bold} style={{ flexShrink: 0 }}>
        {amount}
      </Text>
    </Row>
  );
}

/** Product, scope and price, the same before paying and on the receipt. */
export function OrderCard({ order }: { order: Order }) {
  const { product, lines, unitCents, refundedCents, refundingCents } = order;
  const [showsAll, setShowsAll] = useState(false);
  const money = (cents: number) => formatMoney(cents, order.currency);
  return (
    <Card
      title={productWords[product].name}
      subtitle={order.scope}
      action={<OrderBadge state={order.state} />}
    >
      <Text variant="label" tone="muted">
        {terms[product]}
      </Text>
      <Divider />
      {(showsAll ? lines : lines.slice(0, FIRST_LINES)).map(({ description, quantity }, index) => (
        <Amount
          key={index}
          label={description}
          detail={`${countUnits(product, quantity)} × ${money(unitCents)}`}
          amount={money(quantity * unitCents)}
        />
      ))}
      {lines.length > FIRST_LINES && (
        <Button
          variant="quiet"
          label={showsAll ? 'Show fewer' : `Show all ${formatNumber(lines.length)}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      <Divider />
      <Amount bold label="Total" amount={money(order.amountCents)} />
      {refundedCents > 0 && <Amount label="Refunded" amount={`−${money(refundedCents)}`} />}
      {refundingCents > 0 && (
        <Amount label="Refund on its way" amount={`−${money(refundingCents)}`} />
      )}
    </Card>
  );
}
