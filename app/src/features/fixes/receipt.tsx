import type { Fix } from '@local-seo/core/api/fixes';
import type { FixState } from '@local-seo/core/fixes';

import { formatDateTime } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { ExternalLink } from '../../ui/external-link';
import { Grid, Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { FixActions } from './fix-actions';
import { ValueLine } from './value-line';
import { stateLabels } from './wording';

const when = (instant: string | null) => (instant ? formatDateTime(instant) : '');

const progress: Record<FixState, (fix: Fix) => string> = {
  awaitingPayment: () => 'Starts as soon as the order is paid.',
  applying: ({ problem }) =>
    problem ? 'We will try again by ourselves.' : 'Changing the page, then checking it.',
  awaitingPublish: ({ mayPublish }) =>
    mayPublish
      ? 'Saved in Webflow, which publishes one page a minute.'
      : 'Saved in Webflow. Visitors see it once the page is published, from here or there.',
  needsConfirmation: () => 'This has changed since the audit, so we have not touched it.',
  fixed: ({ verifiedAt }) => `Verified on the live page ${when(verifiedAt)}`,
  reopened: ({ verifiedAt }) =>
    `Verified ${when(verifiedAt)}, but a later audit found the issue again.`,
  failed: ({ createdAt }) => `Chosen ${when(createdAt)}`,
  undoing: () => 'Putting the earlier value back, then checking it.',
  undone: ({ undoneAt }) => `Undone ${when(undoneAt)}`,
};

/** One fix: before, after, where it stands and what can be done about it. */
export function Receipt({ siteId, fix, title }: { siteId: string; fix: Fix; title: string }) {
  const { phone } = useLayout();
  const mayAct = useCan('manager');
  const isConflict = fix.state === 'needsConfirmation';
  return (
    <Stack>
      <Stack gap={4}>
        <Row wrap justify="space-between">
          <Text bold heading={2}>
            {title}
          </Text>
          <Badge {...stateLabels[fix.state]} />
        </Row>
        <Text variant="label" tone="muted" aria-live="polite">
          {progress[fix.state](fix)}
        </Text>
      </Stack>
      {fix.problem !== null && (
        <Banner tone={fix.state === 'failed' ? 'negative' : 'warning'} message={fix.problem} />
      )}
      <Grid columns={phone ? 1 : isConflict ? 3 : 2}>
        <ValueLine label={isConflict ? 'At the audit' : 'Before'} value={fix.before} />
        {isConflict && <ValueLine label="Live now" value={fix.liveValue} />}
        <ValueLine label={isConflict ? 'Your fix' : 'After'} value={fix.after} />
      </Grid>
      <Row wrap justify="space-between">
        <ExternalLink url={fix.pageUrl} label="View page" />
        {mayAct && <FixActions siteId={siteId} fix={fix} />}
      </Row>
    </Stack>
  );
}
