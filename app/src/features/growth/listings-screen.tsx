import { useParams } from '../../navigation/go';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Grid } from '../../ui/stack';
import { useLayout } from '../../ui/theme';
import { Listings } from './listings';
import { OrdersCard, ProgressCard } from './progress-card';
import { useCitationSet } from './queries';

export function ListingsScreen() {
  const set = useCitationSet(useParams('Listings').setId);
  const { desktop } = useLayout();
  return (
    <Screen title={set.data?.details.name}>
      <LastUpdated query={set} />
      <QueryView query={set}>
        {(data) => (
          <>
            <Grid columns={desktop ? 2 : 1} gap={16}>
              <ProgressCard product="citations" counts={data.order.counts} />
              <OrdersCard orders={[data.order]} />
            </Grid>
            <Listings {...data} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
