import type { GrowthProduct } from '@local-seo/core/growth';
import { formatMoney } from '@local-seo/core/money';
import { productWords } from '@local-seo/core/orders';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';

import { go } from '../../navigation/go';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useOffer } from '../orders/queries';

export const PAID_LINKS =
  'Google’s spam policy requires paid links to be marked “sponsored” or “nofollow”, so we promise no ranking.';

const pitches = {
  citations: {
    icon: MapPin,
    buy: 'Buy citations',
    screen: 'BuyCitations',
    summary: 'The same name, address and phone in the directories that fit your business.',
    points: [
      'See your matching directories before you pay',
      'Our staff submit each listing',
      'We compare each one with your details every week',
    ],
  },
  authority: {
    icon: Link,
    buy: 'Buy links',
    screen: 'BuyLinks',
    summary: `Guest posts on real sites. ${PAID_LINKS}`,
    points: ['You choose the pages that they link to', 'Checked every week, and redone if lost'],
  },
  content: {
    icon: FileText,
    buy: 'Buy content',
    screen: 'BuyContent',
    summary: 'Blog posts and landing pages, written to your brief and published on your site.',
    points: [
      'Approve each draft, or ask for changes',
      'Nothing is published before you approve',
      'Track every page in one list',
    ],
  },
} as const;

/** Why the user cannot buy the product, if so. */
export function useBuyRefusal(product: GrowthProduct) {
  const unavailable = useOffer(product)?.unavailable;
  return useCan('manager') ? unavailable : 'Only an owner or a manager can buy.';
}

export function BuyButton({ product }: { product: GrowthProduct }) {
  const { buy, screen } = pitches[product];
  const refusal = useBuyRefusal(product);
  return refusal ? (
    <Text variant="label" tone="muted">
      {refusal}
    </Text>
  ) : (
    <Button write variant="primary" label={buy} onPress={() => go(screen)} />
  );
}

export function ProductCard({ product }: { product: GrowthProduct }) {
  const { icon, summary, points } = pitches[product];
  const { name, unit } = productWords[product];
  const offer = useOffer(product);
  return (
    <Card style={{ flexGrow: 1 }}>
      <Row>
        <Icon icon={icon} tone="accent" size={24} />
        <Text variant="section" heading={2}>
          {name}
        </Text>
      </Row>
      <Text variant="label" tone="muted">
        {summary}
      </Text>
      <Stack gap={8} style={{ flexGrow: 1 }}>
        {points.map((point) => (
          <Row key={point} align="flex-start">
            <Icon icon={Check} tone="positive" />
            <Text variant="label">{point}</Text>
          </Row>
        ))}
      </Stack>
      {!!offer?.unitCents && !offer.unavailable && (
        <Row wrap align="baseline">
          <Text variant="title">{formatMoney(offer.unitCents, offer.currency)}</Text>
          <Text variant="label" tone="muted">
            per {unit}, paid once
          </Text>
        </Row>
      )}
      <BuyButton product={product} />
    </Card>
  );
}
