import { savedReplyInputSchema } from '@local-seo/core/api/reviews';

import { Button } from '../../ui/button';
import { TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { toast } from '../../ui/toast';
import { api } from './queries';

/** Without an id, it is a new one. */
export interface SavedReplyDraft {
  id?: string;
  name: string;
  text: string;
}

export function SavedReplySheet({
  saved: { id, name, text },
  onClose,
}: {
  saved: SavedReplyDraft;
  onClose: () => void;
}) {
  const form = useForm({
    schema: savedReplyInputSchema,
    initial: { name, text },
    async submit(body) {
      if (id)
        await api('PUT /saved-replies/{savedReplyId}', { params: { savedReplyId: id }, body });
      else await api('POST /saved-replies', { body });
      toast('Reply saved');
      onClose();
    },
  });
  return (
    <Sheet
      open
      title={id ? 'Edit saved reply' : 'New saved reply'}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Button write variant="primary" label="Save" busy={form.busy} onPress={form.submit} />
      }
    >
      <TextField label="Name" {...form.text('name')} />
      <TextField
        multiline
        label="Text"
        hint="{location} and {phone} become the location’s name and number."
        {...form.text('text')}
      />
      {!form.errors.name && <FormError form={form} />}
    </Sheet>
  );
}
