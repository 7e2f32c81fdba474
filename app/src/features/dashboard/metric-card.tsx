import type { Performance } from '@local-seo/core/api/performance';
import type { DayRange } from '@local-seo/core/days';
import { metricLabels, type Metric } from '@local-seo/core/metrics';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWindowDimensions } from 'react-native';

import { formatDay, formatNumber } from '../../platform/format';
import { useCompare } from '../../platform/selection';
import { Card } from '../../ui/card';
import { Delta } from '../../ui/delta';
import { Icon } from '../../ui/icon';
import { Divider, Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { typeScale } from '../../ui/tokens';

interface Props {
  metric: Metric;
  performance: Performance;
  onPress?: () => void;
}

const Line = ({ label, value }: { label: string; value: number | null }) => (
  <Row gap={4} align="flex-start">
    <Text variant="caption" tone="muted" style={{ flex: 1 }}>
      {label}
    </Text>
    <Text variant="caption" bold>
      {formatNumber(value)}
    </Text>
  </Row>
);

/** The largest type in which the longest figure fits half of the screen on one line. */
function useFigureSize(longest: number | null) {
  const { width, fontScale } = useWindowDimensions();
  const room = (width / 2 - 56) / Math.min(fontScale, 1.3);
  const ems = 0.54 * formatNumber(longest).length;
  return (
    (['metric', 'title'] as const).find((size) => ems * typeScale[size].fontSize <= room) ??
    'section'
  );
}

export function MetricCard({
  metric,
  performance: { figures, compared, locations },
  onPress,
}: Props) {
  const compare = useCompare();
  const variant = useFigureSize(figures.views.total);
  const { total, current, previous, delta } = figures[metric];
  const nameOf = ({ from, to }: DayRange) =>
    `${formatDay(from, 'short')} – ${formatDay(to, compare === 'year' ? 'medium' : 'short')}`;
  return (
    <Card testID={`metric-${metric}`} onPress={onPress} style={{ flexGrow: 1, gap: 4 }}>
      <Row justify="space-between">
        <Text variant="label" tone="muted">
          {metricLabels[metric]}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={16} />}
      </Row>
      <Text variant={variant}>{formatNumber(total)}</Text>
      <Delta delta={delta} />
      {compare && compared && (
        <Stack gap={4} style={{ marginTop: 8 }}>
          <Divider />
          {locations.compared > 0 && locations.compared < locations.total && (
            <Text variant="caption" tone="muted">
              {formatNumber(locations.compared)} of {formatNumber(locations.total)} locations
            </Text>
          )}
          <Line label={nameOf(compared.current)} value={current} />
          <Line label={nameOf(compared.previous)} value={previous} />
        </Stack>
      )}
    </Card>
  );
}
