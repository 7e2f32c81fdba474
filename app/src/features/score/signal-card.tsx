import type { CurrentScore } from '@local-seo/core/api/score';
import { signalInputs, type Signal } from '@local-seo/core/score';
import {
  explainSignal,
  inputLabels,
  signalLabels,
  summariseInput,
} from '@local-seo/core/score-wording';

import { goToPath } from '../../navigation/go';
import { plural } from '../../platform/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider, Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { nextSteps } from './next-steps';

const meanings: Record<Signal, string> = {
  discovery: 'How often people see you',
  engagement: 'How they take an interest',
  conversion: 'How often they call or visit',
};

export function SignalCard({ signal, current }: { signal: Signal; current: CurrentScore }) {
  const weakest = explainSignal(signal, current.inputs);
  const step = nextSteps[weakest.input];
  return (
    <Card
      title={signalLabels[signal]}
      subtitle={meanings[signal]}
      action={<Text variant="metric">{current[signal]}</Text>}
      style={{ flexGrow: 1 }}
    >
      <Stack style={{ flexGrow: 1 }}>
        {signalInputs[signal].map((input) => {
          const { score, judged } = current.inputs[input];
          return (
            <Row key={input}>
              <Stack gap={0} grow>
                <Text variant="label">{inputLabels[input]}</Text>
                <Text variant="caption" tone="muted">
                  {summariseInput(input, current.inputs[input])}
                  {judged > 0 &&
                    judged < current.scored &&
                    `, at the ${plural(judged, 'location')} with enough to judge`}
                </Text>
              </Stack>
              {score === null ? (
                <Text variant="caption" tone="muted">
                  Too few to judge
                </Text>
              ) : (
                <Text variant="label" bold>
                  {Math.round(score)}
                </Text>
              )}
            </Row>
          );
        })}
      </Stack>
      <Divider />
      <Stack gap={4}>
        <Text variant="label" bold>
          {weakest.text}
        </Text>
        {!weakest.isAtBest && (
          <Text variant="label" tone="muted">
            {step.advice}
          </Text>
        )}
      </Stack>
      {!weakest.isAtBest && <Button label={step.label} onPress={() => goToPath(step.path)} />}
    </Card>
  );
}
