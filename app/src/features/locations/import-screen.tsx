import type { ProfileListing } from '@local-seo/core/api/locations';
import { describeGoogleProblem } from '@local-seo/core/google-problems';
import { useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState } from 'react';

import { go } from '../../navigation/go';
import { formatNumber, plural } from '../../platform/format';
import { refreshMe, useCan, useMe } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { MultiSelect } from '../../ui/multi-select';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/skeleton';
import { useWrite } from '../../ui/use-write';
import { useAuthFlow } from '../auth/auth-flow';
import { ConnectScreen } from '../auth/connect-screen';
import { describeLocation, statusLabels } from './location-wording';
import { NothingToImport } from './nothing-to-import';
import { api } from './queries';

export function ImportScreen() {
  const { workspace } = useMe();
  const canManage = useCan('manager', { wholeWorkspace: true });
  if (canManage) return workspace.googleConnected ? <ProfileImport /> : <ConnectScreen />;
  return (
    <Screen narrow>
      <EmptyState
        icon={MapPin}
        title={
          workspace.hasLocations
            ? 'Only a manager can add locations'
            : 'No locations are shared with you yet'
        }
        message={`Ask a manager of ${workspace.name} to add yours.`}
        action={{ label: 'Open Settings', variant: 'secondary', onPress: () => go('Settings') }}
      />
    </Screen>
  );
}

function itemsOf(profiles: ProfileListing['profiles']) {
  const severalAccounts = new Set(profiles.map((profile) => profile.accountTitle)).size > 1;
  return profiles
    .filter((profile) => !profile.imported)
    .map((profile) => ({
      id: profile.googleName,
      title: profile.title,
      subtitle: [describeLocation(profile), severalAccounts && `Account: ${profile.accountTitle}`]
        .filter(Boolean)
        .join('\n'),
      badge: statusLabels[profile.status],
    }));
}

function ProfileImport() {
  const first = !useMe().workspace.hasLocations;
  const query = useQuery({
    ...api.query('GET /profiles'),
    staleTime: 0,
    meta: { persist: false },
    refetchInterval: ({ state }) => state.data?.state === 'listing' && 700,
  });
  const profiles = query.data?.profiles;
  const listing = query.data?.state === 'listing';
  const items = useMemo(() => itemsOf(profiles ?? []), [profiles]);
  // Kept this way round, so that profiles that arrive later are selected too.
  const [unticked, setUnticked] = useState(new Set<string>());
  const googleNames = items.map(({ id }) => id).filter((id) => !unticked.has(id));
  const already = (profiles?.length ?? 0) - items.length;

  const lookAgain = useWrite(() => api('POST /profiles/refresh'));
  const importing = useWrite(
    async () => {
      await api('POST /locations/import', { body: { googleNames } });
      await refreshMe();
    },
    { onSuccess: () => go('Dashboard', { location: 'all' }) },
  );

  function choose(ids: string[]) {
    const chosen = new Set(ids);
    setUnticked(new Set(items.map(({ id }) => id).filter((id) => !chosen.has(id))));
  }

  const found =
    profiles && `${plural(profiles.length, 'profile')} found${listing ? ' so far' : ''}`;
  return (
    <Screen
      narrow
      scroll={items.length === 0}
      title={first ? 'Import your locations' : 'Add locations'}
      subtitle={
        found &&
        [found, already > 0 && `${formatNumber(already)} already imported`]
          .filter(Boolean)
          .join(' · ')
      }
      actions={
        <IconButton
          write
          label="Ask Google again"
          icon={RefreshCw}
          busy={listing || lookAgain.isPending}
          onPress={() => lookAgain.mutate()}
        />
      }
      footer={
        items.length > 0 && (
          <Button
            write
            variant="primary"
            label={`Import ${plural(googleNames.length, 'location')}`}
            // Importing early would leave out the profiles that are still on their way.
            disabled={googleNames.length === 0 || (listing && !query.data?.problem)}
            busy={importing.isPending}
            onPress={() => importing.mutate()}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ problem }) => (
          <>
            {problem && <ListingProblem problem={problem} onRetry={() => lookAgain.mutate()} />}
            {items.length > 0 ? (
              <MultiSelect
                fill
                noun="profiles"
                items={items}
                value={googleNames}
                onChange={choose}
              />
            ) : listing ? (
              <SkeletonRows />
            ) : (
              !problem && <NothingToImport allImported={already > 0} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ListingProblem({
  problem,
  onRetry,
}: {
  problem: NonNullable<ProfileListing['problem']>;
  onRetry: () => void;
}) {
  const reconnect = useAuthFlow('google', 'connect');
  const { title, detail } = describeGoogleProblem(problem, 'profiles');
  const action =
    problem === 'reconnect'
      ? { label: 'Reconnect', onPress: () => reconnect.mutate() }
      : { label: 'Try again', onPress: onRetry };
  return (
    <Banner tone="warning" title={title} message={detail} action={{ ...action, write: true }} />
  );
}
