import { fixStates } from '@local-seo/core/fixes';
import Wrench from 'lucide-react-native/icons/wrench';

import { go, useParams, useSetParams } from '../../navigation/go';
import { platform } from '../../platform/device';
import { formatNumber, plural } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/choices';
import { EmptyState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress';
import { MoreButton } from '../../ui/more-button';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { useWrite } from '../../ui/use-write';
import { useSite } from '../sites/queries';
import { Action, publish, retry } from './fix-actions';
import { api, countOf, useFixes, type Counts } from './queries';
import { Receipt } from './receipt';
import { describeTarget, stateLabels } from './wording';

function Overview({ siteId, counts }: { siteId: string; counts: Counts }) {
  const mayAct = useCan('manager');
  const resume = useWrite(async () => {
    const request = { params: { siteId }, body: { platform } };
    const { orderId } = await api('POST /sites/{siteId}/fixes/resume', request);
    if (orderId) go('Checkout', { orderId });
  });
  const { applying = 0, awaitingPayment = 0, awaitingPublish = 0, failed = 0, fixed = 0 } = counts;
  return (
    <>
      {applying > 0 && (
        <Card
          title={`${plural(applying, 'fix', 'fixes')} to go`}
          subtitle="You can leave; they carry on."
        >
          <ProgressBar label="Fixes verified" value={fixed} max={fixed + applying} />
        </Card>
      )}
      {awaitingPayment > 0 && (
        <Banner
          tone="warning"
          message={`${plural(awaitingPayment, 'fix is', 'fixes are')} waiting for payment. Nothing changes until then.`}
          action={
            mayAct
              ? {
                  label: 'Go to checkout',
                  write: true,
                  busy: resume.isPending,
                  onPress: resume.mutate,
                }
              : undefined
          }
        />
      )}
      {mayAct && (failed > 1 || awaitingPublish > 1) && (
        <Row wrap>
          {failed > 1 && <Action label="Retry all that failed" run={() => retry(siteId)} />}
          {awaitingPublish > 1 && (
            <Action label="Publish all their pages" run={() => publish(siteId)} />
          )}
        </Row>
      )}
    </>
  );
}

export function FixesScreen() {
  const params = useParams('Fixes');
  const setParams = useSetParams('Fixes');
  const { siteId } = params;
  const state = fixStates.find((known) => known === params.state);
  const site = useSite(siteId).data;
  const fixes = useFixes(siteId, { state });
  const toSite = { label: 'See the site’s issues', onPress: () => go('Site', { siteId }) };

  return (
    <Screen narrow title={site?.label}>
      <LastUpdated query={fixes} />
      <QueryView query={fixes}>
        {({ items, counts }) =>
          countOf(counts, ...fixStates) === 0 ? (
            <EmptyState
              icon={Wrench}
              title="No fixes yet"
              message="Each fix leaves a receipt here: before, after, and when we saw it on the live page."
              action={toSite}
            />
          ) : (
            <>
              <Overview siteId={siteId} counts={counts} />
              <Row wrap>
                <Chip
                  label="All"
                  selected={!state}
                  onPress={() => setParams({ state: undefined })}
                />
                {fixStates
                  .filter((each) => counts[each] || each === state)
                  .map((each) => (
                    <Chip
                      key={each}
                      label={`${stateLabels[each].label} (${formatNumber(countOf(counts, each))})`}
                      selected={each === state}
                      onPress={() => setParams({ state: each })}
                    />
                  ))}
              </Row>
              {items.map((fix) => (
                <Card key={fix.id}>
                  <Receipt siteId={siteId} fix={fix} title={describeTarget(fix)} />
                </Card>
              ))}
              <MoreButton label="Show more" query={fixes} />
              <Button variant="quiet" {...toSite} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
