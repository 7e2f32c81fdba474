import { namedSchema } from '@local-seo/core/api/team';

import { Button } from '../../ui/button';
import { TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';

interface Props {
  title: string;
  hint: string;
  submitLabel: string;
  name?: string;
  onSubmit: (body: { name: string }) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ title, hint, submitLabel, name = '', onSubmit, onClose }: Props) {
  const form = useForm({ schema: namedSchema, initial: { name }, submit: onSubmit });
  return (
    <Sheet
      open
      title={title}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Button
          write
          variant="primary"
          label={submitLabel}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <TextField
        label="Name"
        hint={hint}
        autoFocus
        onSubmitEditing={form.submit}
        {...form.text('name')}
      />
      <FormError form={form} />
    </Sheet>
  );
}
