// What the three buying screens share.
import type { FieldErrors } from '@local-seo/core/errors';
import type { GrowthProduct } from '@local-seo/core/growth';
import { formatMoney } from '@local-seo/core/money';

import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';

import { go } from '../../navigation/go';
import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import { messageOf } from '../../platform/api';
import { useSelection } from '../../platform/selection';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useForm } from '../../ui/form';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useOffer } from '../orders/queries';
import { useSites } from '../sites/queries';
import { useBuyRefusal } from './product-card';
import { countWork } from './progress-card';

/** A form that makes an order and opens Checkout. It stays beneath, to come back to. */
export function useOrderForm<Values extends object, Output>(options: {
  schema: z.ZodType<Output>;
  initial: Values;
  order: (output: Output) => Promise<{ orderId: string }>;
}) {
  const [initial] = useState(options.initial);
  const [isOrdered, setOrdered] = useState(false);
  const form = useForm({
    schema: options.schema,
    initial,
    async submit(output) {
      const order = await options.order(output);
      setOrdered(true);
      go('Checkout', order);
    },
  });
  useUnsavedGuard(form.dirty && !isOrdered);
  return form;
}

interface Props {
  product: GrowthProduct;
  quantity: number;
  form: { submit: () => void; busy: boolean; failure: unknown; errors: FieldErrors };
  children: ReactNode;
}

export function OrderScreen({ product, quantity, form, children }: Props) {
  const offer = useOffer(product);
  const refusal = useBuyRefusal(product);
  // The field at fault may be scrolled out of view.
  const problem = form.failure ? messageOf(form.failure) : Object.values(form.errors).at(-1);
  const footer = (
    <>
      {!!problem && <Banner tone="negative" message={problem} />}
      <Row wrap gap={12} justify="space-between">
        {!!offer?.unitCents && (
          <Stack gap={0}>
            <Text variant="section">{formatMoney(quantity * offer.unitCents, offer.currency)}</Text>
            <Text variant="label" tone="muted">
              {countWork(product, quantity)} × {formatMoney(offer.unitCents, offer.currency)}
            </Text>
          </Stack>
        )}
        <Button
          write
          variant="primary"
          label="Go to checkout"
          busy={form.busy}
          onPress={form.submit}
        />
      </Row>
    </>
  );
  return (
    <Screen narrow footer={!refusal && footer}>
      {refusal ? <EmptyState title="Not available" message={refusal} /> : children}
    </Screen>
  );
}

export interface SiteChoice {
  sites: { id: string; url: string; label: string }[];
  /** The selection's only site. With several, the buyer chooses. */
  siteId: string;
}

/** Links and content are for a website, so this asks for one first. */
export function WithSites({ children }: { children: (choice: SiteChoice) => ReactNode }) {
  const all = useSites();
  const selected = useSites(useSelection());
  const only = [selected.data, all.data].find((sites) => sites?.length === 1)?.[0];
  if (all.data?.length && selected.data)
    return children({ sites: all.data, siteId: only?.id ?? '' });
  return (
    <Screen narrow>
      <QueryView query={all.data ? selected : all}>
        {() => (
          <EmptyState
            icon={Globe}
            title="Add your website"
            message="This work is done for a website, and there is none here yet."
            action={{ label: 'Add your website', onPress: () => go('AddSite') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export const siteOptions = ({ sites }: SiteChoice) =>
  sites.map(({ id, label }) => ({ value: id, label }));
