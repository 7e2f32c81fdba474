import { formatMoney } from '@local-seo/core/money';

import { plural } from '../../platform/format';
import { Button } from '../../ui/button';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useOffer } from '../orders/queries';

interface Props {
  count: number;
  isCovered: boolean;
  busy: boolean;
  onFix: () => void;
}

export function PreviewFooter({ count, isCovered, busy, onFix }: Props) {
  const offer = useOffer('autoFix');
  const price = offer?.unitCents ? formatMoney(offer.unitCents, offer.currency) : 'One payment';
  const unavailable = isCovered ? null : offer?.unavailable;
  const terms = isCovered
    ? 'Covered by your auto-fix order. Every fix can be undone.'
    : `${price} covers this site for 30 days, and is refunded if no fix works.`;
  return (
    <Row wrap gap={12} justify="space-between">
      <Text variant="label" tone="muted" style={{ flexGrow: 1, flexBasis: 160 }}>
        {unavailable ?? terms}
      </Text>
      <Button
        write
        variant="primary"
        label={`Fix ${plural(count, 'value')}`}
        disabled={count === 0 || !!unavailable}
        busy={busy}
        onPress={onFix}
      />
    </Row>
  );
}
