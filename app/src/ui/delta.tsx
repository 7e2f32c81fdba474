import { formatDelta, type Delta as DeltaValue } from '@local-seo/core/delta';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

interface Props {
  delta: DeltaValue;
  /** In place of the percentage: "+3 points". */
  label?: string;
  /** Under a number in a table. */
  small?: boolean;
}

export function Delta({ delta, label = formatDelta(delta), small }: Props) {
  const sign = delta === 'new' ? 1 : typeof delta === 'number' ? Math.sign(delta) : 0;
  const tone = sign > 0 ? 'positive' : sign < 0 ? 'negative' : 'muted';
  // Tables hold hundreds of these, where the sign and a plain text will do.
  if (small)
    return (
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    );
  return (
    <Row gap={0}>
      {sign !== 0 && <Icon icon={sign > 0 ? ArrowUp : ArrowDown} tone={tone} size={14} />}
      <Text variant="label" bold={sign !== 0} tone={tone} style={sign !== 0 && { marginLeft: 2 }}>
        {label}
      </Text>
    </Row>
  );
}

/** Sorts "new" above every rise, and "no data" last. */
export const deltaRank = (delta: DeltaValue) =>
  typeof delta === 'number' ? delta : { new: Infinity, noChange: 0, noData: null }[delta];
