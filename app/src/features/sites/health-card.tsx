import type { Site } from '@local-seo/core/api/sites';

import { formatNumber, plural } from '../../platform/format';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Ring } from '../../ui/progress';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { healthOf } from './wording';

export function HealthCard({ site }: { site: Site }) {
  const { phone } = useLayout();
  const { healthScore, pagesCrawled, totalIssues, fixedIssues, openIssues } = site;
  const health = healthOf(healthScore);
  const counts = { 'Total issues': totalIssues, Fixed: fixedIssues, Open: openIssues };
  return (
    <Card>
      <Row wrap gap={16} style={{ columnGap: 32 }}>
        <Row wrap gap={16} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 270 }}>
          <Ring
            label="Health score"
            value={healthScore}
            tone={health.tone}
            size={phone ? 104 : 120}
          />
          <Stack gap={8} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 }}>
            <Text variant="section" heading={2}>
              Health score
            </Text>
            <Badge {...health} />
            <Text variant="label" tone="muted">
              {plural(pagesCrawled, 'page')} audited
            </Text>
          </Stack>
        </Row>
        <Row wrap gap={16} justify="space-between" style={{ flexGrow: 1, flexShrink: 1 }}>
          {Object.entries(counts).map(([label, count]) => (
            <Stack
              key={label}
              gap={0}
              accessible
              role="group"
              aria-label={`${label}: ${formatNumber(count)}`}
              style={{ flexGrow: 1 }}
            >
              <Text variant="label" tone="muted">
                {label}
              </Text>
              <Text variant="metric">{formatNumber(count)}</Text>
            </Stack>
          ))}
        </Row>
      </Row>
    </Card>
  );
}
