import type { FixCandidate, FixPreview } from '@local-seo/core/api/fixes';
import { fixKinds } from '@local-seo/core/fixes';
import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';

import { go, redirect, useParams } from '../../navigation/go';
import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import { formatNumber } from '../../platform/format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import { Checkbox } from '../../ui/toggles';
import { useWrite } from '../../ui/use-write';
import { useSite } from '../sites/queries';
import { PreviewFooter } from './preview-footer';
import { PreviewItem } from './preview-item';
import { api, startFixes } from './queries';
import { useChoice } from './use-choice';
import { describeTarget, PUBLISH_WARNING } from './wording';

const SHOWN_AT_ONCE = 25;

function Notices({ siteId, preview }: { siteId: string; preview: FixPreview }) {
  const { connection, items, total } = preview;
  const openCms = () => go('Cms', { siteId });
  return (
    <>
      {!connection && (
        <Banner
          title="Connect your CMS to fix these from here"
          message="Or copy each change into your site yourself, free, and run the audit again."
          action={{ label: 'Connect CMS', variant: 'primary', onPress: openCms }}
        />
      )}
      {!!connection?.problem && (
        <Banner
          tone="warning"
          title="Auto-fix cannot reach your site"
          message={connection.problem}
          action={{ label: 'Open connection', onPress: openCms }}
        />
      )}
      {total > items.length && (
        <Banner
          message={`These are the first ${formatNumber(items.length)} of ${formatNumber(total)}. Come back for the rest.`}
        />
      )}
    </>
  );
}

export function PreviewScreen() {
  const { siteId, issue, ...params } = useParams('FixPreview');
  const type = fixKinds.find((kind) => kind === params.type);
  const preview = useQuery({
    ...api.query('GET /sites/{siteId}/fixes/preview', {
      params: { siteId },
      query: { issue, type },
    }),
    meta: { persist: false },
    gcTime: 0,
  });
  const site = useSite(siteId).data;
  const choice = useChoice(preview.data?.items ?? [], issue && params.value);
  const { fixable, chosen } = choice;
  const [publish, setPublish] = useState(false);
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const [isChecked, setChecked] = useState(false);

  const start = useWrite(() => {
    const items = chosen.map((item) => ({ issueId: item.issueId, value: choice.valueOf(item) }));
    return startFixes(siteId, { items, publish });
  });
  useUnsavedGuard(choice.isEdited && fixable.length > 0 && !start.data);
  // After the render that lifts the guard.
  useEffect(() => {
    if (start.data?.orderId) redirect('Checkout', { orderId: start.data.orderId });
    else if (start.data) redirect('Fixes', { siteId });
  }, [start.data, siteId]);

  function submit() {
    setChecked(true);
    const invalid = chosen.find(choice.problemOf);
    if (!invalid) return start.mutate();
    setShown(Math.max(shown, fixable.indexOf(invalid) + 1));
    toast(`${describeTarget(invalid)}: ${choice.problemOf(invalid)}`, 'negative');
  }

  const row = (item: FixCandidate) => (
    <PreviewItem
      key={item.issueId}
      item={item}
      value={choice.valueOf(item)}
      onEdit={(value) => choice.edit(item, value)}
      isChosen={choice.isChosen(item)}
      onChoose={(isChosen) => choice.choose([item], isChosen)}
      error={isChecked && chosen.includes(item) ? choice.problemOf(item) : undefined}
      showsObstacle={preview.data?.connection?.status === 'ready'}
    />
  );
  const footer = fixable.length > 0 && (
    <PreviewFooter
      count={chosen.length}
      isCovered={!!preview.data?.isCovered}
      busy={start.isPending}
      onFix={submit}
    />
  );

  return (
    <Screen narrow footer={footer} title={site?.label}>
      <QueryView query={preview}>
        {(data) =>
          data.items.length === 0 ? (
            <EmptyState
              icon={CircleCheck}
              title="Nothing left to fix here"
              message="These issues are fixed, being fixed or ignored."
              action={{ label: 'See fixes', onPress: () => redirect('Fixes', { siteId }) }}
            />
          ) : (
            <>
              <Notices siteId={siteId} preview={data} />
              {data.connection?.type === 'webflow' && fixable.length > 0 && (
                <Card>
                  <Checkbox
                    label="Publish the changed pages in Webflow"
                    description={PUBLISH_WARNING}
                    value={publish}
                    onChange={setPublish}
                  />
                </Card>
              )}
              {data.items.length > 1 && fixable.length > 0 && (
                <Checkbox
                  label={`${formatNumber(chosen.length)} of ${formatNumber(fixable.length)} selected`}
                  description={
                    fixable.length < data.items.length
                      ? `Your CMS cannot change ${formatNumber(data.items.length - fixable.length)} more, listed last to copy and paste.`
                      : null
                  }
                  value={chosen.length === fixable.length || (chosen.length > 0 && 'mixed')}
                  onChange={(all) => choice.choose(fixable, all)}
                />
              )}
              {data.items.slice(0, shown).map(row)}
              {data.items.length > shown && (
                <Button
                  label={`Show more (${formatNumber(data.items.length - shown)} left)`}
                  onPress={() => setShown(shown + SHOWN_AT_ONCE)}
                />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
