import type { WorkLine, WorkOrder } from '@local-seo/core/api/growth';
import { lineStateNames, type LineState } from '@local-seo/core/growth';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { formatDate, formatNumber, formatRelative } from '../../platform/format';
import { Badge } from '../../ui/badge';
import { Icon, type IconShape } from '../../ui/icon';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';

const tones: Partial<Record<LineState, Tone>> = {
  submitted: 'accent',
  approved: 'accent',
  needsYou: 'warning',
  draft: 'warning',
  live: 'positive',
  published: 'positive',
  mismatch: 'negative',
  lost: 'negative',
};

interface BadgeProps {
  state: LineState;
  count?: number;
  /** Its order was refunded, so work and checks have stopped. */
  isStopped?: boolean;
}

export function StateBadge({ state, count, isStopped }: BadgeProps) {
  if (isStopped) return <Badge label="Refunded" />;
  const label = lineStateNames[state] + (count === undefined ? '' : ` ${formatNumber(count)}`);
  return <Badge label={label} tone={tones[state]} />;
}

export const isRefunded = (orders: WorkOrder[], { orderId }: { orderId: string }) =>
  orders.some(({ id, isActive }) => id === orderId && !isActive);

function describeProof({
  url,
  proof,
  attestedAt,
  state,
}: WorkLine): [IconShape, Tone, string] | null {
  const byHand = attestedAt && `Checked by our staff on ${formatDate(attestedAt)}.`;
  if (!proof) {
    if (byHand) return [ShieldCheck, 'positive', byHand];
    const isWaiting = url && ['submitted', 'planned', 'approved'].includes(state);
    return isWaiting ? [Clock, 'muted', 'Delivered. The first check is on its way.'] : null;
  }
  const when = formatRelative(proof.at);
  if (proof.result === 'missing') {
    const next = state === 'lost' ? 'It is back with our staff.' : 'We keep checking.';
    return [TriangleAlert, 'warning', `Not found ${when}. ${proof.reason} ${next}`];
  }
  const failed = proof.result === 'unchecked' && `Could not check ${when}. ${proof.reason}`;
  if (byHand) return [ShieldCheck, 'positive', `${byHand} ${failed || ''}`.trim()];
  if (failed) return [CircleHelp, 'muted', failed];
  return proof.result === 'differs'
    ? [TriangleAlert, 'negative', `Checked ${when}. Our staff will have it corrected.`]
    : [ShieldCheck, 'positive', `Checked ${when}`];
}

/** The last check of a line, and what staff said about it. */
export function LineNotes({ line, isStopped }: { line: WorkLine; isStopped: boolean }) {
  const proof = isStopped ? null : describeProof(line);
  // A question that was answered is of no more interest once the work is delivered.
  const isSettled = !!line.reply && line.state === 'live';
  return (
    <>
      {!!line.note && !isSettled && <Text variant="label">Our staff: {line.note}</Text>}
      {proof && (
        <Row gap={4} align="flex-start">
          <Icon icon={proof[0]} tone={proof[1]} size={16} />
          <Text variant="caption" tone="muted">
            {proof[2]}
          </Text>
        </Row>
      )}
    </>
  );
}
