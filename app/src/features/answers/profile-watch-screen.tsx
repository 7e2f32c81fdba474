import { ALERT_DAYS } from '@local-seo/core/alerts';
import { fieldLabels, profileGaps, statusNames } from '@local-seo/core/answers/profile-watch';
import type { ProfileWatch } from '@local-seo/core/api/answers';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useParams, useSetParams } from '../../navigation/go';
import { formatDate, formatNumber, plural } from '../../platform/format';
import { useSelection } from '../../platform/selection';
import { Badge } from '../../ui/badge';
import { ExternalLink } from '../../ui/external-link';
import { ListRow } from '../../ui/list-row';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Select } from '../../ui/select';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { describeLocation } from '../locations/location-wording';
import { api } from './api';
import { ShortList } from './short-list';

type Profile = ProfileWatch['profiles'][number];

const flaws = [
  ...(['suspended', 'unverified'] as const).map((status) => ({
    value: status,
    label: statusNames[status],
    tone: status === 'suspended' ? ('negative' as const) : ('warning' as const),
    isIn: (profile: Profile) => profile.status === status,
  })),
  ...profileGaps.map((gap) => ({
    value: gap,
    label: `No ${gap}`,
    tone: 'muted' as const,
    isIn: (profile: Profile) => profile.lacks.includes(gap),
  })),
];

const advice: Partial<Record<Profile['status'], string>> = {
  suspended: 'Customers cannot see it. Appeal in Google Business Profile.',
  unverified: 'Google gives us no figures or reviews until you verify it there.',
};

const renderProfile = (profile: Profile) => (
  <ListRow key={profile.id} title={profile.title} subtitle={describeLocation(profile)}>
    <Stack gap={8} style={{ marginTop: 8 }}>
      <Row wrap gap={4}>
        {flaws
          .filter(({ isIn }) => isIn(profile))
          .map(({ label, tone }) => (
            <Badge key={label} label={label} tone={tone} />
          ))}
      </Row>
      {!!advice[profile.status] && <Text variant="label">{advice[profile.status]}</Text>}
    </Stack>
  </ListRow>
);

const renderChange = ({ id, title, noticedAt, edits }: ProfileWatch['changes'][number]) => (
  <ListRow key={id} title={title} subtitle={`Noticed ${formatDate(noticedAt)}`}>
    {edits.map(({ field, before, after }) => (
      <Stack key={field} gap={0} style={{ marginTop: 8 }}>
        <Text variant="label" bold>
          {fieldLabels[field]}
        </Text>
        <Text variant="label" tone="muted">
          Before: {before ?? 'none'}
        </Text>
        <Text variant="label">After: {after ?? 'none'}</Text>
      </Stack>
    ))}
  </ListRow>
);

function Gaps({ profiles, checked }: ProfileWatch) {
  const { show } = useParams('ProfileWatch');
  const setParams = useSetParams('ProfileWatch');
  const found = flaws
    .map((flaw) => ({ ...flaw, count: profiles.filter(flaw.isIn).length }))
    .filter(({ count }) => count > 0);
  const chosen = found.find(({ value }) => value === show);
  const options = [
    { value: undefined, label: 'Everything' },
    ...found.map(({ value, label, count }) => ({
      value,
      label: `${label} (${formatNumber(count)})`,
    })),
  ];
  return (
    <ShortList
      title="To complete"
      subtitle={
        checked > 1
          ? `${formatNumber(profiles.length)} of ${plural(checked, 'profile')}`
          : 'Hours, description, categories and website'
      }
      action={
        profiles.length > 1 && (
          <Select
            filter
            label="Show"
            options={options}
            value={chosen?.value}
            onChange={(value) => setParams({ show: value })}
          />
        )
      }
      items={chosen ? profiles.filter(chosen.isIn) : profiles}
      renderItem={renderProfile}
      none={checked > 0 ? 'Nothing is missing' : 'We hold no profile for this selection'}
    />
  );
}

export function ProfileWatchScreen() {
  const query = useQuery(api.query('GET /answers/profiles', { query: useSelection() }));
  const [openedFiltered] = useState(!!useParams('ProfileWatch').show);
  const changesOf = ({ changes }: ProfileWatch) => (
    <ShortList
      title="Recent changes"
      subtitle="Anyone can suggest an edit to a listing. Check that these were yours."
      items={changes}
      renderItem={renderChange}
      none={`No change noticed in the last ${ALERT_DAYS} days`}
    />
  );
  return (
    <Screen
      narrow
      title="Profile watch"
      subtitle="We check Google daily, and never change a listing."
      actions={<ExternalLink url="https://business.google.com/locations" label="Edit on Google" />}
    >
      <LastUpdated query={query} />
      <QueryView query={query}>
        {(watch) => {
          // An alert leads to its change, and a filter to its profiles.
          const changesLead = watch.changes.length > 0 && !openedFiltered;
          return (
            <>
              {changesLead && changesOf(watch)}
              <Gaps {...watch} />
              {!changesLead && changesOf(watch)}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
