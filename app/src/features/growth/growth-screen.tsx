import type { WorkOrder } from '@local-seo/core/api/growth';
import { growthProducts, progressOf, sumCounts, type GrowthProduct } from '@local-seo/core/growth';
import Receipt from 'lucide-react-native/icons/receipt';
import { View } from 'react-native';

import { go, useParams, useSetParams } from '../../navigation/go';
import { plural } from '../../platform/format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Segmented } from '../../ui/choices';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Grid, Row } from '../../ui/stack';
import { useLayout } from '../../ui/theme';
import { AuthoritySection } from './authority-section';
import { CitationsSection } from './citations-section';
import { ContentSection } from './content-section';
import { BuyButton, ProductCard } from './product-card';
import { useWorkOrders } from './queries';
import { OrdersCard, ProgressCard } from './progress-card';

const sections = {
  citations: { label: 'Citations', Body: CitationsSection },
  authority: { label: 'Authority', Body: AuthoritySection },
  content: { label: 'Content', Body: ContentSection },
};

const options = growthProducts.map((value) => ({ value, label: sections[value].label }));

const countsOf = (orders: WorkOrder[], product: GrowthProduct) =>
  sumCounts(
    orders.flatMap((order) => (order.isActive && order.product === product ? order.counts : [])),
  );

function Work({ orders, latest }: { orders: WorkOrder[]; latest: GrowthProduct }) {
  const { phone, desktop } = useLayout();
  const asked = useParams('Growth').product;
  const setParams = useSetParams('Growth');
  const product = growthProducts.find((one) => one === asked) ?? latest;
  const show = (other: GrowthProduct) => setParams({ product: other });
  const own = orders.filter((order) => order.product === product);
  const { Body } = sections[product];
  const waiting = (one: GrowthProduct) => progressOf(countsOf(orders, one)).waiting;
  const reminders = [
    { of: 'citations', one: 'listing needs', many: 'listings need' },
    { of: 'content', one: 'draft needs', many: 'drafts need' },
  ] as const;

  return (
    <>
      <Row wrap gap={12} justify="space-between">
        <View style={{ width: phone ? '100%' : 400 }}>
          <Segmented label="Product" options={options} value={product} onChange={show} />
        </View>
        {own.length > 0 && !phone && <BuyButton product={product} />}
      </Row>
      {reminders.map(
        ({ of, one, many }) =>
          waiting(of) > 0 && (
            <Banner
              key={of}
              tone="warning"
              message={`${plural(waiting(of), one, many)} your answer.`}
              action={of === product ? undefined : { label: 'Show', onPress: () => show(of) }}
            />
          ),
      )}
      {own.length === 0 ? (
        <View style={{ maxWidth: 480 }}>
          <ProductCard product={product} />
        </View>
      ) : (
        <>
          <Grid columns={desktop ? 2 : 1} gap={16}>
            {own.some(({ isActive }) => isActive) && (
              <ProgressCard product={product} counts={countsOf(orders, product)} />
            )}
            <OrdersCard orders={own} />
          </Grid>
          {phone && <BuyButton product={product} />}
          <Body orders={own} />
        </>
      )}
    </>
  );
}

export function GrowthScreen() {
  const orders = useWorkOrders();
  const { desktop } = useLayout();
  return (
    <Screen
      title="Growth"
      subtitle="Citations, links and content"
      actions={<Button icon={Receipt} label="Orders" onPress={() => go('Orders')} />}
    >
      <LastUpdated query={orders} />
      <QueryView query={orders}>
        {(data) =>
          data[0] ? (
            <Work orders={data} latest={data[0].product} />
          ) : (
            <Grid columns={desktop ? 3 : 1} gap={16}>
              {growthProducts.map((product) => (
                <ProductCard key={product} product={product} />
              ))}
            </Grid>
          )
        }
      </QueryView>
    </Screen>
  );
}
