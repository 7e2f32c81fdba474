import type { Location } from '@local-seo/core/api/locations';
import { newSiteSchema, type Site } from '@local-seo/core/api/sites';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState } from 'react';

import { redirect } from '../../navigation/go';
import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import { plural } from '../../platform/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Field, TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { LocationPicker } from '../locations/location-picker';
import { useLocations, useSelected } from '../locations/queries';
import { ManagersOnly } from './managers-only';
import { api, useSites } from './queries';
import { labelOf, suggestSites } from './suggestions';

const SUGGESTIONS_SHOWN = 4;

export const LINK_HINT =
  'The audit checks the site’s phone numbers and addresses against these profiles.';

export function AddSiteScreen() {
  const [sites, locations] = [useSites(), useLocations()];
  return (
    <ManagersOnly>
      <QueryView query={locations}>
        {(all) => (
          <QueryView query={sites}>
            {(added) => <AddSite locations={all} sites={added} />}
          </QueryView>
        )}
      </QueryView>
    </ManagersOnly>
  );
}

function AddSite({ locations, sites }: { locations: Location[]; sites: Site[] }) {
  const selected = useSelected().locations ?? locations;
  const onProfiles = useMemo(() => suggestSites(locations), [locations]);
  const [suggestions] = useState(() => {
    const linked = new Set(sites.flatMap(({ locationIds }) => locationIds));
    return suggestSites(selected.filter(({ id }) => !linked.has(id)));
  });

  /** Those whose profiles link to it or, if none does, the one that is selected. */
  function locationsFor(url: string) {
    const label = labelOf(url);
    const listed = onProfiles.find((site) => site.label === label)?.locations;
    return (listed ?? (selected.length === 1 ? selected : [])).map(({ id }) => id);
  }

  const [initial] = useState(() => {
    const url = suggestions[0]?.url ?? '';
    return { url, locationIds: locationsFor(url) };
  });
  const form = useForm({
    schema: newSiteSchema,
    initial,
    async submit(body) {
      const { id } = await api('POST /sites', { body });
      redirect('Site', { siteId: id });
    },
  });
  useUnsavedGuard(form.dirty && !form.busy);
  const [picked, setPicked] = useState(false);

  function setUrl(url: string) {
    form.set('url', url);
    if (!picked) form.set('locationIds', locationsFor(url));
  }

  const typed = labelOf(form.values.url);
  const others = suggestions.filter(({ label }) => label !== typed).slice(0, SUGGESTIONS_SHOWN);
  return (
    <Screen
      narrow
      footer={
        <Button
          write
          variant="primary"
          label="Add and run audit"
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <TextField
        {...form.text('url')}
        onChangeText={setUrl}
        onSubmitEditing={form.submit}
        label="Website address"
        placeholder="example.com"
        hint="The audit is free. It reads your public pages and changes nothing."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {!form.errors.url && <FormError form={form} />}
      {others.length > 0 && (
        <Field label="On your Google profiles">
          <Card flush>
            {others.map(({ label, url, locations: [first, ...rest] }) => (
              <ListRow
                key={label}
                icon={Globe}
                title={label}
                subtitle={rest.length > 0 ? plural(rest.length + 1, 'location') : first?.title}
                trailing={null}
                onPress={() => setUrl(url)}
              />
            ))}
          </Card>
        </Field>
      )}
      <Field label="Locations" hint={LINK_HINT}>
        <LocationPicker
          value={form.values.locationIds}
          onChange={(ids) => {
            setPicked(true);
            form.set('locationIds', ids);
          }}
        />
      </Field>
    </Screen>
  );
}
