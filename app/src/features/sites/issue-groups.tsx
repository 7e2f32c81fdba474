import type { IssueGroup, Site } from '@local-seo/core/api/sites';
import { issueTypes } from '@local-seo/core/audit-issues';
import { issueTypeNames } from '@local-seo/core/sites';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { go } from '../../navigation/go';
import { formatNumber, plural } from '../../platform/format';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { FixAllButton } from '../fixes/fix-all-button';
import { useIssueGroups } from './queries';
import { severityBadges, viewNames } from './wording';

const whenEmpty = {
  open: {
    icon: CircleCheck,
    title: 'No open issues',
    message: 'Nothing on the audited pages needs your attention.',
  },
  fixed: {
    title: 'Nothing fixed yet',
    message: 'An issue moves here once your live page no longer has it.',
  },
  ignored: {
    title: 'Nothing ignored',
    message: 'Ignore an issue to leave it out of the counts and the score.',
  },
};

type View = keyof typeof whenEmpty;

export function IssueGroups({ site }: { site: Site }) {
  const [view, setView] = useState<View>('open');
  const query = useIssueGroups(site.id, view);
  const options = (['open', 'fixed', 'ignored'] as const).map((value) => ({
    value,
    label: `${viewNames[value]} (${formatNumber(site[`${value}Issues`])})`,
  }));
  return (
    <>
      <Segmented label="Issues to show" options={options} value={view} onChange={setView} />
      <QueryView query={query}>
        {(groups) =>
          groups.length === 0 ? (
            <Card>
              <EmptyState {...whenEmpty[view]} />
            </Card>
          ) : (
            <GroupsByType siteId={site.id} view={view} groups={groups} />
          )
        }
      </QueryView>
    </>
  );
}

function GroupsByType({
  siteId,
  view,
  groups,
}: {
  siteId: string;
  view: View;
  groups: IssueGroup[];
}) {
  return issueTypes.map((type) => {
    const ofType = groups.filter(({ rule }) => rule.type === type);
    const total = ofType.reduce((sum, { count }) => sum + count, 0);
    if (total === 0) return null;
    return (
      <Card
        key={type}
        flush
        title={issueTypeNames[type]}
        subtitle={plural(total, 'issue')}
        action={view === 'open' && type !== 'other' && <FixAllButton siteId={siteId} type={type} />}
      >
        {ofType.map(({ rule, count }) => (
          <ListRow
            key={rule.id}
            title={rule.title}
            onPress={() => go('Issues', { siteId, view, rule: rule.id })}
            trailing={
              <Row>
                <Badge {...severityBadges[rule.severity]} />
                <Text bold align="right" style={{ minWidth: 24 }}>
                  {formatNumber(count)}
                </Text>
                <Icon icon={ChevronRight} />
              </Row>
            }
          />
        ))}
      </Card>
    );
  });
}
