import type { Site } from '@local-seo/core/api/sites';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings2 from 'lucide-react-native/icons/settings-2';

import { go, useParams } from '../../navigation/go';
import { formatDateTime } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Menu } from '../../ui/select';
import { SkeletonRows } from '../../ui/skeleton';
import { Row, Stack } from '../../ui/stack';
import { useLayout } from '../../ui/theme';
import { useWrite } from '../../ui/use-write';
import { CmsCard } from '../fixes/cms-card';
import { FixAllButton } from '../fixes/fix-all-button';
import { AuditStatus } from './audit-status';
import { HealthCard } from './health-card';
import { IssueGroups } from './issue-groups';
import { useCanManageSites } from './managers-only';
import { api, isAuditing, useIssueGroups, useReport, useSite } from './queries';
import { ChangesCard, CoverageNotice, HistoryCard } from './report-cards';

export function SiteScreen() {
  const { siteId } = useParams('Site');
  return <SiteAudit key={siteId} siteId={siteId} />;
}

export function SiteAudit({ siteId }: { siteId: string }) {
  const query = useSite(siteId);
  const site = query.data;
  const audited = site?.lastCrawlAt && `Last audit ${formatDateTime(site.lastCrawlAt)}`;
  return (
    <Screen
      title={site?.label}
      subtitle={audited ?? (site && 'Not audited yet')}
      actions={site && <SiteActions site={site} onStarted={query.refetch} />}
    >
      <LastUpdated query={query} />
      <QueryView query={query} skeleton={<SkeletonRows height={180} />}>
        {(data) => (
          <>
            <AuditStatus site={data} />
            {data.lastCrawlAt && <AuditResult site={data} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function SiteActions({ site, onStarted }: { site: Site; onStarted: () => Promise<unknown> }) {
  const params = { siteId: site.id };
  const canAudit = useCan('manager');
  const canManage = useCanManageSites();
  const hasFixable = useIssueGroups(site.id, 'open', !!site.lastCrawlAt).data?.some(
    ({ rule }) => rule.type !== 'other',
  );
  // Also after a refusal, which means that someone else has just started one.
  const run = useWrite(() => api('POST /sites/{siteId}/crawl', { params }).finally(onStarted));
  const save = useWrite(() => api.download('GET /sites/{siteId}/issues.csv', { params }), {
    refresh: false,
  });
  return (
    <>
      {hasFixable && <FixAllButton siteId={site.id} />}
      {canAudit && (
        <Button
          write
          label="Run audit"
          icon={RefreshCw}
          busy={run.isPending}
          disabled={isAuditing(site)}
          onPress={() => run.mutate()}
        />
      )}
      {(canManage || !!site.lastCrawlAt) && (
        <Menu
          label="Website actions"
          items={[
            !!site.lastCrawlAt && {
              label: 'Export issues as CSV',
              icon: Download,
              write: true,
              onPress: () => save.mutate(),
            },
            canManage && {
              label: 'Website settings',
              icon: Settings2,
              onPress: () => go('SiteSettings', params),
            },
            canManage && { label: 'Add another website', icon: Plus, onPress: () => go('AddSite') },
          ]}
        />
      )}
    </>
  );
}

function AuditResult({ site }: { site: Site }) {
  const { desktop } = useLayout();
  const query = useReport(site.id);
  const report = query.data;
  const summary = (
    <>
      {report && <CoverageNotice report={report} />}
      <HealthCard site={site} />
    </>
  );
  const changes = report?.changes && <ChangesCard siteId={site.id} changes={report.changes} />;
  const issues = <IssueGroups site={site} />;
  const rest = (
    <>
      <CmsCard siteId={site.id} />
      <QueryView query={query}>{({ history }) => <HistoryCard history={history} />}</QueryView>
    </>
  );
  if (!desktop) {
    return (
      <>
        {summary}
        {changes}
        {issues}
        {rest}
      </>
    );
  }
  return (
    <Row gap={16} align="flex-start">
      <Stack gap={16} grow>
        {summary}
        {issues}
      </Stack>
      <Stack gap={16} style={{ width: '36%' }}>
        {changes}
        {rest}
      </Stack>
    </Row>
  );
}
