import { invitationInputSchema, type Access } from '@local-seo/core/api/team';
import { useState } from 'react';

import { Button } from '../../ui/button';
import { TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { AccessFields } from './access-fields';
import { api } from './queries';
import { ShownOnce } from './shown-once';

const access: Access = { role: 'responder', groupIds: null };

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const [url, setUrl] = useState<string>();
  const form = useForm({
    schema: invitationInputSchema,
    initial: { name: '', access },
    submit: async (body) => setUrl((await api('POST /invitations', { body })).url),
  });

  if (url) {
    return (
      <Sheet open title={`Send this to ${form.values.name.trim()}`} onClose={onClose}>
        <ShownOnce
          label="Link"
          value={url}
          hint="It lets one person join, within 7 days. It is not shown again."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      open
      title="Invite someone"
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Button
          write
          variant="primary"
          label="Make a link"
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <TextField
        label="Who is it for?"
        hint="Only you and other owners see this."
        autoFocus
        {...form.text('name')}
      />
      <AccessFields {...form.choice('access')} error={form.errors['access.groupIds']} />
      <FormError form={form} />
    </Sheet>
  );
}
