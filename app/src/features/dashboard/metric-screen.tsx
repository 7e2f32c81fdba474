import { metricLabels, metrics, type Metric } from '@local-seo/core/metrics';

import { useParams, useSetParams } from '../../navigation/go';
import { Slot } from '../../navigation/slot';
import { Card } from '../../ui/card';
import { Select } from '../../ui/select';
import { useChartMarkers } from '../answers/use-chart-markers';
import { NotFoundScreen } from '../settings/not-found-screen';
import { dayFacts } from './day-facts';
import { LocationBreakdown } from './location-breakdown';
import { MetricCard } from './metric-card';
import { PerformancePage } from './performance-page';
import { TrendChart } from './trend-chart';

const meanings: Record<Metric, string> = {
  views: 'People who saw your profile on Search or Maps, each counted once a day.',
  searchViews: 'People who saw your profile on Google Search, each counted once a day.',
  mapViews: 'People who saw your profile on Google Maps, each counted once a day.',
  calls: 'Taps on your profile’s call button.',
  websiteClicks: 'Clicks on your profile’s website link.',
  directions: 'Requests for directions to your business.',
};

const options = metrics.map((value) => ({ value, label: metricLabels[value] }));

export function MetricScreen() {
  const { metric } = useParams('Metric');
  const setParams = useSetParams('Metric');
  const markers = useChartMarkers();
  if (!metrics.includes(metric)) return <NotFoundScreen />;

  const show = (other: Metric) => setParams({ metric: other });
  const parts = metric === 'views' ? (['searchViews', 'mapViews'] as const) : [];
  return (
    <PerformancePage
      title={metricLabels[metric]}
      actions={
        <Select filter neutral label="Metric" options={options} value={metric} onChange={show} />
      }
      cards={(performance) => [
        ...[metric, ...parts].map((one) => (
          <MetricCard
            key={one}
            metric={one}
            performance={performance}
            onPress={one === metric ? undefined : () => show(one)}
          />
        )),
        ...(metric === 'views' ? [] : dayFacts(metric, performance)),
      ]}
    >
      {(performance) => (
        <>
          <Card title="Daily trend" subtitle={meanings[metric]}>
            <TrendChart metric={metric} performance={performance} markers={markers} />
          </Card>
          <Slot name="metricDetail" props={{ metric }} />
          {performance.locations.total > 1 && <LocationBreakdown metric={metric} />}
        </>
      )}
    </PerformancePage>
  );
}
