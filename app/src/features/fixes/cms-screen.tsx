import { useQuery } from '@tanstack/react-query';
import Plug from 'lucide-react-native/icons/plug';
import { useEffect, useState } from 'react';

import { useParams, useSetParams } from '../../navigation/go';
import { messageOf } from '../../platform/api';
import { useCan } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/skeleton';
import { useWrite } from '../../ui/use-write';
import { useSite } from '../sites/queries';
import { CmsForm } from './cms-form';
import { ConnectionDetails } from './connection-details';
import { api, useConnection } from './queries';

function Setup(props: { siteId: string; canCancel: boolean; onDone: () => Promise<void> }) {
  const suggestion = useQuery({
    ...api.query('GET /sites/{siteId}/cms/suggestion', { params: { siteId: props.siteId } }),
    meta: { persist: false },
  });
  return (
    <QueryView query={suggestion}>{(data) => <CmsForm {...props} suggestion={data} />}</QueryView>
  );
}

export function CmsScreen() {
  const { siteId, approval } = useParams('Cms');
  const setParams = useSetParams('Cms');
  const site = useSite(siteId).data;
  const query = useConnection(siteId);
  const mayConnect = useCan('manager');
  const [isReplacing, setReplacing] = useState(false);

  async function onDone() {
    await query.refetch();
    setReplacing(false);
    if (finish.error) finish.reset();
  }

  // WordPress's approval page comes back with a ticket, which must not stay in the address.
  const finish = useWrite(
    (ticket: string) =>
      api('POST /sites/{siteId}/cms/approval/finish', { params: { siteId }, body: { ticket } }),
    { onSuccess: onDone, onError: () => {} },
  );
  const { mutate, isPending, variables } = finish;
  useEffect(() => {
    if (!approval || approval === 'declined' || approval === variables) return;
    mutate(approval, { onSettled: () => setParams({ approval: undefined }) });
  }, [approval, variables, mutate, setParams]);

  return (
    <Screen narrow title={site?.label}>
      <LastUpdated query={query} />
      {finish.error && (
        <Banner
          tone="negative"
          title="WordPress was not connected"
          message={messageOf(finish.error)}
        />
      )}
      <QueryView query={query}>
        {({ connection }) => {
          if (isPending) return <SkeletonRows />;
          if (connection && !isReplacing) {
            return (
              <ConnectionDetails
                siteId={siteId}
                connection={connection}
                onReplace={() => setReplacing(true)}
              />
            );
          }
          if (!mayConnect) {
            return (
              <EmptyState
                icon={Plug}
                title="No CMS connected"
                message="A manager or owner can connect one."
              />
            );
          }
          return (
            <>
              {approval === 'declined' && (
                <Banner
                  tone="warning"
                  message="The approval was declined in WordPress, so nothing is connected."
                />
              )}
              <Setup siteId={siteId} canCancel={isReplacing} onDone={onDone} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
