import { siteSettingsSchema, type Site } from '@local-seo/core/api/sites';
import { auditLimits } from '@local-seo/core/audit-issues';

import { go, goBack, useParams } from '../../navigation/go';
import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import { plural } from '../../platform/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { Field } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Select } from '../../ui/select';
import { toast } from '../../ui/toast';
import { Switch } from '../../ui/toggles';
import { useWrite } from '../../ui/use-write';
import { LocationPicker } from '../locations/location-picker';
import { LINK_HINT } from './add-site-screen';
import { ManagersOnly } from './managers-only';
import { api, useSite } from './queries';

const pageLimits = [100, 1000, auditLimits.defaultPages, 20_000, auditLimits.maxPages];

export function SiteSettingsScreen() {
  const site = useSite(useParams('SiteSettings').siteId);
  return (
    <ManagersOnly>
      <QueryView query={site}>{(data) => <SiteSettings site={data} />}</QueryView>
    </ManagersOnly>
  );
}

function SiteSettings({ site }: { site: Site }) {
  const { id: siteId, label, locationIds, weekly, checkExternal, maxPages } = site;
  const params = { siteId };
  const form = useForm({
    schema: siteSettingsSchema,
    initial: { locationIds, weekly, checkExternal, maxPages },
    async submit(body) {
      await api('PATCH /sites/{siteId}', { params, body });
      toast('Saved. The next audit uses these settings.');
      goBack();
    },
  });
  const remove = useWrite(() => api('DELETE /sites/{siteId}', { params }), {
    success: 'Website removed',
    onSuccess: () => go('Seo'),
  });
  useUnsavedGuard(form.dirty && !form.busy && !remove.isPending);

  async function askToRemove() {
    const isSure = await confirm({
      title: `Remove ${label}?`,
      message:
        'Its audits, issues and CMS connection are deleted. Fixes stay on the website but can no longer be undone here. Its auto-fix order ends, and is refunded only if it was never used.',
      confirmLabel: 'Remove website',
      danger: true,
    });
    if (isSure) remove.mutate();
  }

  const limits = [...new Set([...pageLimits, maxPages])].sort((a, b) => a - b);
  return (
    <Screen
      narrow
      title={label}
      footer={
        <>
          <FormError form={form} />
          <Button
            write
            variant="primary"
            label="Save"
            busy={form.busy}
            disabled={!form.dirty}
            onPress={form.submit}
          />
        </>
      }
    >
      <Card title="Audits">
        <Switch
          {...form.choice('weekly')}
          label="Audit every week"
          description="Keeps the score and its history up to date."
        />
        <Switch
          {...form.choice('checkExternal')}
          label="Check links to other websites"
          description="Audits take longer, and contact the sites that you link to."
        />
        <Select
          {...form.choice('maxPages')}
          label="Page limit"
          options={limits.map((value) => ({ value, label: plural(value, 'page') }))}
        />
      </Card>
      <Field
        label="Locations"
        hint={`${LINK_HINT} Members who are limited to some groups see only their locations’ websites.`}
      >
        <LocationPicker {...form.choice('locationIds')} />
      </Field>
      <Button
        write
        variant="danger"
        label="Remove website"
        busy={remove.isPending}
        onPress={askToRemove}
        style={{ alignSelf: 'flex-start' }}
      />
    </Screen>
  );
}
