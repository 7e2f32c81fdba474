import { emailInputSchema } from '@local-seo/core/api/reports';
import { emailKindNames, emailKinds, type EmailKind } from '@local-seo/core/reports';

import { useCan, useMe } from '../../platform/session';
import { Button } from '../../ui/button';
import { Segmented } from '../../ui/choices';
import { TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { api, useClient } from './queries';

const kinds = emailKinds.map((value) => ({ value, label: emailKindNames[value] }));

const contents: Record<EmailKind, string> = {
  monthly: 'On the 5th: last month’s figures and PDF',
  weekly: 'On Mondays: the latest seven days',
};

export function EmailSheet({ onClose }: { onClose: () => void }) {
  const chosen = useClient();
  const isManager = useCan('manager');
  const own = useMe().user.email ?? '';
  const form = useForm({
    schema: emailInputSchema,
    initial: { ...chosen?.selection, kind: 'monthly' as EmailKind, address: own },
    async submit(body) {
      await api('POST /report-emails', { body });
      toast('Email scheduled');
      onClose();
    },
  });
  const hint = !isManager
    ? 'A manager can send it to others.'
    : chosen
      ? 'Yours, or a client’s who asked for it. They can unsubscribe.'
      : 'To email a client, first choose their group or location.';
  const schedule = { label: 'Schedule email', busy: form.busy, onPress: form.submit };

  return (
    <Sheet
      open
      title="Schedule an email"
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button write variant="primary" {...schedule} />}
    >
      <Segmented label="Kind of email" options={kinds} {...form.choice('kind')} />
      <Text>
        {contents[form.values.kind]} for {chosen?.name ?? 'all locations'}.
      </Text>
      <TextField
        label="Send to"
        hint={hint}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={!isManager || !chosen}
        {...form.text('address')}
      />
      <FormError form={form} />
    </Sheet>
  );
}
