import { cardMetrics, metricLabels, type Metric } from '@local-seo/core/metrics';
import { useState } from 'react';

import { go } from '../../navigation/go';
import { Slot } from '../../navigation/slot';
import { formatNumber } from '../../platform/format';
import { Card } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { Select } from '../../ui/select';
import { useLayout } from '../../ui/theme';
import { MetricCard } from './metric-card';
import { PerformancePage } from './performance-page';
import { TrendChart } from './trend-chart';

const options = cardMetrics.map((value) => ({ value, label: metricLabels[value] }));

export function DashboardScreen() {
  const { phone } = useLayout();
  const [charted, setCharted] = useState<Metric>('views');
  const choice = { label: 'Metric in the chart', options, value: charted, onChange: setCharted };
  return (
    <PerformancePage
      title="Dashboard"
      actions={<Slot name="dashboardAction" />}
      top={<Slot name="dashboardTop" />}
      cards={(performance) =>
        cardMetrics.map((metric) => (
          <MetricCard
            key={metric}
            metric={metric}
            performance={performance}
            onPress={() => go('Metric', { metric })}
          />
        ))
      }
    >
      {(performance) => (
        <>
          <Card
            title="Daily trend"
            subtitle={
              charted === 'views'
                ? `${formatNumber(performance.figures.searchViews.total)} Search · ${formatNumber(performance.figures.mapViews.total)} Maps`
                : `${formatNumber(performance.figures[charted].total)} in this period`
            }
            action={phone ? <Select filter neutral {...choice} /> : <Segmented {...choice} />}
          >
            <TrendChart metric={charted} performance={performance} />
          </Card>
          <Slot name="dashboardBottom" />
        </>
      )}
    </PerformancePage>
  );
}
