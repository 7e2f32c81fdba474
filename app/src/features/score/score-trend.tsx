import type { Score } from '@local-seo/core/api/score';
import { signals } from '@local-seo/core/score';
import { signalLabels } from '@local-seo/core/score-wording';
import { useState } from 'react';
import type { ViewStyle } from 'react-native';

import { Card } from '../../ui/card';
import { LineChart } from '../../ui/chart/line-chart';
import { Select } from '../../ui/select';

const labels = { total: 'Total', ...signalLabels };
const options = (['total', ...signals] as const).map((value) => ({ value, label: labels[value] }));

export function ScoreTrend({ trend, style }: { trend: Score['trend']; style?: ViewStyle }) {
  const [shown, setShown] = useState<keyof typeof labels>('total');
  return (
    <Card
      title="12-week trend"
      action={<Select filter label="Show" options={options} value={shown} onChange={setShown} />}
      style={style}
    >
      <LineChart
        label={`${labels[shown]} score by week`}
        dayTitle="Week of"
        height={240}
        max={100}
        days={trend.map(({ week }) => week)}
        series={[{ label: labels[shown], values: trend.map((point) => point[shown]) }]}
      />
    </Card>
  );
}
