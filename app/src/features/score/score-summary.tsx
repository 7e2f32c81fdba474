import type { CurrentScore } from '@local-seo/core/api/score';
import { signals, signalWeights } from '@local-seo/core/score';
import { signalLabels } from '@local-seo/core/score-wording';
import type { ViewStyle } from 'react-native';

import { Card } from '../../ui/card';
import { ProgressBar, Ring } from '../../ui/progress';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { ScoreChange } from './score-change';

export function ScoreSummary({ current, style }: { current: CurrentScore; style?: ViewStyle }) {
  return (
    <Card style={[{ justifyContent: 'space-around' }, style]}>
      <Stack align="center">
        <Ring label="Dominance score" value={current.total} caption="out of 100" />
        {current.change !== null && (
          <Row wrap gap={4} justify="center">
            <ScoreChange change={current.change} />
            <Text variant="label" tone="muted">
              in 4 weeks
            </Text>
          </Row>
        )}
      </Stack>
      <Stack>
        {signals.map((signal) => (
          <Stack key={signal} gap={4}>
            <Row>
              <Text variant="label">{signalLabels[signal]}</Text>
              <Text variant="caption" tone="muted" style={{ flexGrow: 1 }}>
                {signalWeights[signal]}% of the score
              </Text>
              <Text variant="label" bold>
                {current[signal]}
              </Text>
            </Row>
            <ProgressBar label={signalLabels[signal]} value={current[signal]} />
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
