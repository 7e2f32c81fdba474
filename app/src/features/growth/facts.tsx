import { shortAddress } from '@local-seo/core/growth';
import { describeAddress, type ListingDetails } from '@local-seo/core/growth-forms';
import { formatHours } from '@local-seo/core/opening-hours';

import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';

interface Props {
  label: string;
  value: string;
  /** The least width. Facts share what is left of their row. */
  width?: number;
  tone?: Tone;
}

export const Fact = ({ label, value, width = 120, tone }: Props) => (
  <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: width, minWidth: 0 }}>
    <Text variant="caption" tone="muted">
      {label}
    </Text>
    <Text variant="label" tone={tone} selectable>
      {value}
    </Text>
  </Stack>
);

export const DetailFacts = ({ details }: { details: ListingDetails }) => (
  <Row wrap gap={12} align="flex-start">
    <Fact label="Address" width={260} value={describeAddress(details)} />
    <Fact label="Phone" value={details.phone || 'Missing'} />
    <Fact label="Website" value={shortAddress(details.website) || 'None'} />
    <Fact label="Hours" width={260} value={formatHours(details.hours)} />
  </Row>
);
