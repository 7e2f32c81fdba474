import type { AuditReport } from '@local-seo/core/api/sites';
import { dayOf } from '@local-seo/core/days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import { go } from '../../navigation/go';
import { formatDateTime, formatNumber, plural } from '../../platform/format';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { LineChart } from '../../ui/chart/line-chart';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { pageName, viewNames } from './wording';

const changeLooks = [
  { view: 'new', icon: CirclePlus, iconTone: 'negative' },
  { view: 'reopened', icon: RotateCcw, iconTone: 'warning' },
  { view: 'newlyFixed', icon: CircleCheck, iconTone: 'positive' },
  { view: 'retired', icon: FileX, iconTone: 'muted' },
] as const;

export function ChangesCard({
  siteId,
  changes,
}: {
  siteId: string;
  changes: NonNullable<AuditReport['changes']>;
}) {
  const rows = changeLooks.filter(({ view }) => changes[view] > 0);
  const since = `the audit of ${formatDateTime(changes.since)}`;
  return (
    <Card
      flush
      title="What changed"
      subtitle={rows.length > 0 ? `Since ${since}` : `Nothing since ${since}`}
    >
      {rows.map(({ view, ...look }) => (
        <ListRow
          key={view}
          {...look}
          title={viewNames[view]}
          trailing={<Text bold>{formatNumber(changes[view])}</Text>}
          onPress={() => go('Issues', { siteId, view })}
        />
      ))}
    </Card>
  );
}

/** The date on the device's calendar, as the last audit's time is shown. */
function localDay(at: string) {
  const instant = new Date(at);
  return dayOf(new Date(instant.getTime() - instant.getTimezoneOffset() * 60_000));
}

export function HistoryCard({ history }: Pick<AuditReport, 'history'>) {
  if (history.length < 2)
    return <Card title="Score history" subtitle="The trend appears after the second audit." />;
  return (
    <Card title="Score history" subtitle={`At each of the last ${history.length} audits`}>
      <LineChart
        label="Health score by audit"
        dayTitle="Audit"
        days={history.map(({ at }) => localDay(at))}
        series={[{ label: 'Health score', values: history.map(({ healthScore }) => healthScore) }]}
        max={100}
        height={180}
      />
    </Card>
  );
}

/** Says so when the score does not cover the whole site. */
export function CoverageNotice({ report: { capped, unread } }: { report: AuditReport }) {
  const [open, setOpen] = useState(false);
  if (!capped && unread.count === 0) return null;
  const missed = unread.count > 0 && `${plural(unread.count, 'page')} could not be read.`;
  const more = unread.count - unread.pages.length;
  return (
    <>
      <Banner
        tone="warning"
        title="The score covers part of the site"
        message={[capped, missed].filter(Boolean).join(' ')}
        action={missed ? { label: 'See pages', onPress: () => setOpen(true) } : undefined}
      />
      <Sheet flush open={open} onClose={() => setOpen(false)} title="Pages not read">
        {unread.pages.map(({ url, problem }) => (
          <ListRow key={url} title={pageName(url)} subtitle={problem} />
        ))}
        {more > 0 && <ListRow title={`And ${formatNumber(more)} more`} />}
      </Sheet>
    </>
  );
}
