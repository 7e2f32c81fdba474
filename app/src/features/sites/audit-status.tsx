import type { Site } from '@local-seo/core/api/sites';

import { formatNumber } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { api, isAuditing } from './queries';
import { describeProgress } from './wording';

/** The running audit's progress, or why there is no fresh result. */
export function AuditStatus({ site }: { site: Site }) {
  const { id: siteId, crawl, lastCrawlAt } = site;
  const canCancel = useCan('manager');
  const cancel = useWrite(() => api('DELETE /sites/{siteId}/crawl', { params: { siteId } }), {
    success: 'Audit cancelled',
  });

  if (crawl && isAuditing(site)) {
    const { addressesDone, addressesKnown, storing } = crawl;
    const checked = `${formatNumber(addressesDone)} of ${formatNumber(addressesKnown)} pages and files found so far are checked. `;
    return (
      <Card
        title="Audit running"
        subtitle={describeProgress(crawl)}
        action={
          canCancel &&
          !storing && (
            <Button
              write
              variant="quiet"
              label="Cancel audit"
              busy={cancel.isPending}
              onPress={() => cancel.mutate()}
            />
          )
        }
      >
        <ProgressBar
          label="Audit progress"
          value={addressesDone}
          max={Math.max(1, addressesKnown)}
        />
        <Text variant="label" tone="muted">
          {addressesKnown > 0 && checked}It carries on if you leave this screen.
        </Text>
      </Card>
    );
  }
  if (crawl?.state === 'failed') {
    const kept = lastCrawlAt ? ' The result below is from the audit before.' : '';
    return (
      <Banner
        tone="negative"
        title="The audit did not finish"
        message={`${crawl.message}${kept}`}
      />
    );
  }
  if (lastCrawlAt) return null;
  return (
    <Banner
      title="No result yet"
      message="Run an audit to get a health score and a list of issues."
    />
  );
}
