import { replySettingsSchema, type ReplySettings } from '@local-seo/core/api/reviews';
import { bundledSuggestion } from '@local-seo/core/reviews/suggester';
import { useQuery } from '@tanstack/react-query';

import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import { queryClient } from '../../platform/query-cache';
import { useCan } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { Field, TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import { Switch } from '../../ui/toggles';
import { api, settingsQuery, useTeam } from './queries';

const toneOptions = [
  { value: 'warm', label: 'Warm' },
  { value: 'professional', label: 'Professional' },
  { value: 'brief', label: 'Brief' },
] as const;

const sample = {
  business: { name: '', phone: null, website: null, isHealth: false },
  rating: 5,
  text: 'Friendly staff.',
  translation: null,
  author: null,
  signOff: '',
  avoid: [],
};

function SettingsForm({ saved }: { saved: ReplySettings }) {
  const hasTeam = useTeam().length > 0;
  const form = useForm({
    schema: replySettingsSchema,
    initial: saved,
    async submit(body) {
      queryClient.setQueryData(
        settingsQuery.queryKey,
        await api('PATCH /reply-settings', { body }),
      );
      toast('Reply settings saved');
    },
  });
  useUnsavedGuard(form.dirty);
  return (
    <>
      <Field
        label="Tone of suggestions"
        hint={`For example: “${bundledSuggestion({ ...sample, tone: form.values.tone })}”`}
      >
        <Segmented label="Tone of suggestions" options={toneOptions} {...form.choice('tone')} />
      </Field>
      <TextField
        label="Sign-off"
        hint="Ends every suggestion, such as “Kit and the team”."
        onSubmitEditing={form.submit}
        {...form.text('signOff')}
      />
      {(hasTeam || saved.requireApproval) && (
        <Switch
          label="Require approval"
          description="A responder’s reply waits for a manager before it goes to Google"
          {...form.choice('requireApproval')}
        />
      )}
      <FormError form={form} />
      {form.dirty && (
        <Button
          write
          variant="primary"
          label="Save reply settings"
          busy={form.busy}
          onPress={form.submit}
        />
      )}
    </>
  );
}

export function ReplySettingsScreen() {
  const query = useQuery(settingsQuery);
  const canChange = useCan('manager', { wholeWorkspace: true });
  return (
    <Screen narrow>
      {canChange ? (
        <QueryView query={query}>
          {(saved) => (
            <Card>
              <SettingsForm key={JSON.stringify(saved)} saved={saved} />
            </Card>
          )}
        </QueryView>
      ) : (
        <Banner message="Only a manager of every location can change these settings." />
      )}
    </Screen>
  );
}
