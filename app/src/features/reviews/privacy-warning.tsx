import type { Concern } from '@local-seo/core/reviews/privacy';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { describeConcerns } from './wording';

interface Props {
  concerns: Concern[];
  neutral: string;
  onUse: (text: string) => void;
}

export const PrivacyWarning = ({ concerns, neutral, onUse }: Props) => (
  <Banner tone="warning" title="This may give away private details">
    {describeConcerns(concerns).map((line) => (
      <Text key={line} variant="label">
        {line}
      </Text>
    ))}
    <Stack gap={8} align="flex-start" style={{ marginTop: 8 }}>
      <Text variant="label" numberOfLines={8}>
        Instead: “{neutral}”
      </Text>
      <Button label="Use neutral wording" onPress={() => onUse(neutral)} />
      <Text variant="caption" tone="muted">
        This check can miss things, and is not legal advice.
      </Text>
    </Stack>
  </Banner>
);
