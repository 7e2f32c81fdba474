import type { Issue, IssueGroup } from '@local-seo/core/api/sites';
import { issueViews, type IssueView } from '@local-seo/core/sites';
import { useQuery } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { go, goBack, useParams, useSetParams } from '../../navigation/go';
import { formatNumber, plural } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Badge } from '../../ui/badge';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { api, useIgnore, useIssueGroups, useSite } from './queries';
import { RuleCard } from './rule-card';
import { isAddress, pageName, shortAddress, statusBadge, viewNames } from './wording';

const PAGE_SIZE = 25;

/** One rule's issues or, without a rule, all of a view's. */
export function IssuesScreen() {
  const { siteId, rule, ...params } = useParams('Issues');
  const setParams = useSetParams('Issues');
  const view = issueViews.find((name) => name === params.view) ?? 'open';
  const site = useSite(siteId).data;
  const groups = useIssueGroups(siteId, view).data ?? [];
  const group = groups.find((one) => one.rule.id === rule);

  const total = (rule ? [group] : groups).reduce((sum, one) => sum + (one?.count ?? 0), 0);
  const lastPage = Math.max(1, Math.ceil(total / PAGE_SIZE));
  const page = Math.min(lastPage, Math.max(1, Math.floor(Number(params.page)) || 1));
  const offset = (page - 1) * PAGE_SIZE;
  const query = useQuery(
    api.query('GET /sites/{siteId}/issues', {
      params: { siteId },
      query: { view, rule, offset, limit: PAGE_SIZE },
    }),
  );
  const turnTo = (next: number) => setParams({ page: String(next) });
  const titleOf = (issue: Issue) => groups.find((one) => one.rule.id === issue.rule)?.rule.title;

  return (
    <Screen
      key={page}
      narrow
      title={group?.rule.title ?? `${viewNames[view]} issues`}
      subtitle={[site?.label, group && viewNames[view], total > 0 && plural(total, 'issue')]
        .filter(Boolean)
        .join(' · ')}
      footer={
        lastPage > 1 && (
          <Row justify="space-between">
            <IconButton
              label="Previous page"
              icon={ChevronLeft}
              disabled={page === 1}
              onPress={() => turnTo(page - 1)}
            />
            <Text variant="label" tone="muted" align="center">
              {formatNumber(offset + 1)}–{formatNumber(Math.min(total, offset + PAGE_SIZE))} of{' '}
              {formatNumber(total)}
            </Text>
            <IconButton
              label="Next page"
              icon={ChevronRight}
              disabled={page === lastPage}
              onPress={() => turnTo(page + 1)}
            />
          </Row>
        )
      }
    >
      <LastUpdated query={query} />
      {group && page === 1 && <RuleCard rule={group.rule} />}
      {group && <GroupActions siteId={siteId} view={view} group={group} />}
      <QueryView query={query}>
        {({ issues }) => (
          <Card flush>
            {issues.length === 0 && (
              <EmptyState
                icon={CircleCheck}
                title="No issues here"
                action={{ label: 'Back to the audit', onPress: goBack }}
              />
            )}
            {issues.map((issue) => (
              <IssueRow
                key={issue.id}
                issue={issue}
                ruleTitle={rule ? undefined : titleOf(issue)}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

function IssueRow({ issue, ruleTitle }: { issue: Issue; ruleTitle?: string }) {
  const { id: issueId, siteId, pageUrl, element, detail, currentValue, proposedValue } = issue;
  const status = statusBadge(issue);
  const finding = [
    ruleTitle,
    isAddress(element) ? shortAddress(element, pageUrl) : (currentValue ?? element),
    detail,
  ].filter(Boolean);
  return (
    <ListRow
      title={pageName(pageUrl)}
      subtitle={finding.join('\n')}
      trailing={status.label === 'Open' ? undefined : <Badge {...status} />}
      onPress={() => go('Issue', { siteId, issueId })}
    >
      {issue.autoFixable && status.label === 'Open' && (
        <Text variant="label" tone={proposedValue ? 'positive' : 'warning'} numberOfLines={2}>
          {proposedValue ? `Proposed: ${proposedValue}` : 'Needs your words'}
        </Text>
      )}
    </ListRow>
  );
}

function GroupActions({
  siteId,
  view,
  group,
}: {
  siteId: string;
  view: IssueView;
  group: IssueGroup;
}) {
  const ignore = useIgnore(siteId);
  if (!useCan('manager') || (view !== 'open' && view !== 'ignored')) return null;
  const ignored = view === 'open';

  async function change() {
    const question = {
      title: `Ignore ${plural(group.count, 'issue')}?`,
      message: 'They leave the counts and the score. You can bring them back from Ignored.',
      confirmLabel: 'Ignore',
    };
    if (ignored && !(await confirm(question))) return;
    await ignore.mutateAsync({ ignored, rule: group.rule.id }).then(goBack, () => {});
  }

  return (
    <Row>
      <Button
        write
        label={ignored ? 'Ignore all' : 'Stop ignoring all'}
        busy={ignore.isPending}
        onPress={change}
      />
    </Row>
  );
}
