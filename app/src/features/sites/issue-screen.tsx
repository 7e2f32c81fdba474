import type { IssueDetail } from '@local-seo/core/api/sites';
import { useQuery } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { useParams } from '../../navigation/go';
import { formatDate } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ExternalLink } from '../../ui/external-link';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/skeleton';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { FixPanel } from '../fixes/fix-panel';
import { ProposalCard } from './proposal-card';
import { api, useIgnore } from './queries';
import { Fact, RuleCard } from './rule-card';
import { isAddress, severityBadges, statusBadge } from './wording';

export function IssueScreen() {
  const { issueId } = useParams('Issue');
  const query = useQuery(api.query('GET /issues/{issueId}', { params: { issueId } }));
  return (
    <Screen narrow title={query.data?.rule.title}>
      <LastUpdated query={query} />
      <QueryView query={query} skeleton={<SkeletonRows height={140} />}>
        {(issue) => <IssueView key={issue.id} issue={issue} />}
      </QueryView>
    </Screen>
  );
}

function IssueView({ issue }: { issue: IssueDetail }) {
  const { id, siteId, type, rule, state, ignored, retired, foundAt, fixedAt } = issue;
  const ignore = useIgnore(siteId);
  const isOpen = state !== 'fixed' && !ignored && !retired;
  const canIgnore = useCan('manager') && (ignored || (isOpen && state !== 'fixing'));
  return (
    <>
      <Row wrap>
        <Badge {...statusBadge(issue)} />
        <Badge {...severityBadges[rule.severity]} />
        <Text variant="label" tone="muted">
          {fixedAt ? `Fixed ${formatDate(fixedAt)}` : `Found ${formatDate(foundAt)}`}
        </Text>
      </Row>
      {retired && (
        <Banner message="This page has moved or is gone, so the issue counts as neither open nor fixed." />
      )}
      {ignored && !retired && (
        <Banner message="This issue is left out of the counts and the score." />
      )}
      <Finding issue={issue} />
      {type !== 'other' && isOpen && (
        <ProposalCard key={issue.proposedValue} issue={issue} kind={type} />
      )}
      {type !== 'other' && !isOpen && (
        <FixPanel siteId={siteId} issueId={id} isOpen={false} value="" />
      )}
      <RuleCard rule={rule} />
      {canIgnore && (
        <Button
          write
          label={ignored ? 'Stop ignoring' : 'Ignore this issue'}
          icon={ignored ? Eye : EyeOff}
          busy={ignore.isPending}
          onPress={() => ignore.mutate({ ignored: !ignored, issueIds: [id] })}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </>
  );
}

function LinkFact({ label, url }: { label: string; url: string }) {
  return (
    <Stack gap={0} style={{ marginBottom: -8 }}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <ExternalLink url={url} />
    </Stack>
  );
}

function Finding({ issue }: { issue: IssueDetail }) {
  const { type, state, pageUrl, element, detail, currentValue, autoFixable } = issue;
  const elementLabel = type === 'altText' ? 'Image' : 'Linked address';
  const value = autoFixable ? currentValue : (currentValue ?? element);
  const showsValue = autoFixable || (!!value && !(value === element && isAddress(element)));
  return (
    <Card>
      <LinkFact label="Page" url={pageUrl} />
      {isAddress(element) && <LinkFact label={elementLabel} url={element} />}
      {showsValue && (
        <Fact label={state === 'fixed' ? 'Value before the fix' : 'Current value'}>
          {value || 'None'}
        </Fact>
      )}
      {!!detail && <Fact label="What the audit found">{detail}</Fact>}
    </Card>
  );
}
