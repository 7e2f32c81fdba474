import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** Google has no read-only scope, so its consent screen sounds broader than what we do. */
export const GoogleAccess = () => (
  <Row gap={12} align="flex-start">
    <Icon icon={ShieldCheck} tone="positive" />
    <Stack gap={4} grow>
      <Text variant="label" bold>
        We never change your listing
      </Text>
      <Text variant="label" tone="muted">
        Google will ask you to let us “see, edit, create and delete your Google business listings”,
        because it offers no read-only choice. We only read. Replying to reviews stays off until you
        allow it here.
      </Text>
    </Stack>
  </Row>
);
