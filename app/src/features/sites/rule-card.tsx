import type { Rule } from '@local-seo/core/api/sites';

import { Card } from '../../ui/card';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

export function Fact({ label, children }: { label: string; children: string }) {
  return (
    <Stack gap={4}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text selectable>{children}</Text>
    </Stack>
  );
}

export function RuleCard({ rule }: { rule: Rule }) {
  return (
    <Card>
      <Fact label="Why it matters">{rule.why}</Fact>
      <Fact label="How to fix it">{rule.fix}</Fact>
    </Card>
  );
}
