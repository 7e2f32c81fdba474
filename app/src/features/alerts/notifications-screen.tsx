import { alertKinds, type AlertKind } from '@local-seo/core/alerts';
import { thresholdFormSchema, type AlertSettings } from '@local-seo/core/api/alerts';
import { useQuery } from '@tanstack/react-query';

import { queryClient } from '../../platform/query-cache';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { toast } from '../../ui/toast';
import { Switch } from '../../ui/toggles';
import { useWrite } from '../../ui/use-write';
import { PushStatus } from './push-permission';
import { api } from './queries';

const settingsQuery = api.query('GET /alert-settings');

const wording: Record<AlertKind, { label: string; description: string }> = {
  review: { label: 'Reviews', description: 'A review arrives or disappears' },
  swing: { label: 'Performance swings', description: 'A week differs sharply from the one before' },
  order: { label: 'Orders', description: 'Payments, deliveries and refunds' },
  profile: { label: 'Profile changes', description: 'Name, address, phone, website or hours' },
};

async function save(body: Partial<AlertSettings>) {
  await api('PATCH /alert-settings', { body });
  queryClient.setQueryData(settingsQuery.queryKey, (saved) => saved && { ...saved, ...body });
}

interface ToggleProps {
  name: AlertKind | 'onlyUnusualSwings';
  settings: AlertSettings;
  label: string;
  description: string;
}

function Toggle({ name, settings, ...words }: ToggleProps) {
  const change = useWrite((value: boolean) => save({ [name]: value }), { refresh: false });
  const value = change.isPending ? change.variables : settings[name];
  return (
    <Switch
      write
      {...words}
      value={value}
      onChange={(next) => change.isPending || change.mutate(next)}
    />
  );
}

function Threshold({ saved }: { saved: number }) {
  const form = useForm({
    schema: thresholdFormSchema,
    initial: { swingThresholdPct: String(saved) },
    submit: (body) => save(body).then(() => toast('Threshold saved')),
  });
  return (
    <Stack gap={8} align="flex-start">
      <TextField
        label="Swing threshold (%)"
        hint="How far a metric’s last 7 days must be from the 7 before. It applies from the next sync."
        inputMode="numeric"
        onSubmitEditing={form.submit}
        style={{ maxWidth: 120 }}
        {...form.text('swingThresholdPct')}
      />
      <FormError form={form} />
      {form.dirty && (
        <Button
          write
          variant="primary"
          label="Save threshold"
          busy={form.busy}
          onPress={form.submit}
        />
      )}
    </Stack>
  );
}

export function NotificationsScreen() {
  const query = useQuery(settingsQuery);
  return (
    <Screen narrow>
      <PushStatus />
      <QueryView query={query}>
        {(settings) => (
          <>
            <Card title="Tell me about">
              {alertKinds.map((kind) => (
                <Toggle key={kind} name={kind} settings={settings} {...wording[kind]} />
              ))}
            </Card>
            {settings.swing && (
              <Card title="What counts as a swing">
                <Threshold key={settings.swingThresholdPct} saved={settings.swingThresholdPct} />
                <Toggle
                  name="onlyUnusualSwings"
                  settings={settings}
                  label="Only unusual swings"
                  description="Leave out those that chance alone could explain, as is common with small numbers"
                />
              </Card>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
