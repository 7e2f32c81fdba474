import { go, useParams, useSetParams } from '../../navigation/go';
import { formatRange } from '../../platform/format';
import { LastUpdated } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { PeriodControls } from '../dashboard/period-controls';
import { LocationTableCard, showOptions, useLocationTable } from './location-table';

const openLocation = (location: string) => go('Dashboard', { location });

export function LocationTableScreen() {
  const params = useParams('LocationTable');
  const setParams = useSetParams('LocationTable');
  const state = useLocationTable(showOptions.find(({ value }) => value === params.show)?.value);
  const { data } = state.query;
  return (
    <Screen
      title="Locations table"
      subtitle={
        data ? `${formatRange(data.range)}, against ${formatRange(data.comparisonRange)}` : ' '
      }
    >
      <LastUpdated query={state.query} />
      <PeriodControls shown={data?.range} />
      <LocationTableCard
        state={state}
        onShow={(show) => setParams({ show })}
        onChoose={openLocation}
      />
    </Screen>
  );
}
