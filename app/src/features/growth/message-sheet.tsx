import { messageSchema } from '@local-seo/core/growth-forms';
import { z } from 'zod';

import { Button } from '../../ui/button';
import { TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';

const schema = z.object({ message: messageSchema });

interface Props {
  title: string;
  question?: string | null;
  label: string;
  hint?: string;
  send: (message: string) => Promise<unknown>;
  onClose: () => void;
}

/** A message to staff. */
export function MessageSheet({ title, question, label, hint, send, onClose }: Props) {
  const form = useForm({
    schema,
    initial: { message: '' },
    async submit({ message }) {
      await send(message);
      onClose();
      toast('Sent to our staff');
    },
  });
  return (
    <Sheet
      open
      title={title}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Button write variant="primary" label="Send" busy={form.busy} onPress={form.submit} />
      }
    >
      {!!question && <Text>{question}</Text>}
      <TextField multiline label={label} hint={hint} {...form.text('message')} />
      <FormError form={form} />
    </Sheet>
  );
}
