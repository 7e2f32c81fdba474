import type { Selection } from '@local-seo/core/api/common';
import { linkInputSchema } from '@local-seo/core/api/reports';
import { linkLifetimes } from '@local-seo/core/reports';
import { useState } from 'react';

import { formatRange } from '../../platform/format';
import { useCompare, usePeriod } from '../../platform/selection';
import { Button } from '../../ui/button';
import { ExternalLink } from '../../ui/external-link';
import { TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { Select } from '../../ui/select';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ShownOnce } from '../team/shown-once';
import { api } from './queries';

const lifetimes = linkLifetimes.map((days) => ({ value: days as number, label: `${days} days` }));

interface Props {
  name: string;
  selection: Selection;
  onClose: () => void;
}

export function LinkSheet({ name, selection, onClose }: Props) {
  const period = usePeriod();
  const compare = useCompare() ?? undefined;
  const [url, setUrl] = useState<string | null>(null);
  const form = useForm({
    schema: linkInputSchema,
    initial: { ...selection, ...period, compare, name: '', expiresInDays: 90 },
    submit: async (body) => setUrl((await api('POST /report-links', { body })).url),
  });

  if (url) {
    return (
      <Sheet open title="Your client link" onClose={onClose}>
        <ShownOnce label="Link" value={url} hint="Anyone who has it can read this report." />
        <ExternalLink url={url} label="See what they will see" />
      </Sheet>
    );
  }
  const shown = 'days' in period ? `the latest ${period.days} days` : formatRange(period);
  const make = { label: 'Make the link', busy: form.busy, onPress: form.submit };
  return (
    <Sheet
      open
      title="New client link"
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button write variant="primary" {...make} />}
    >
      <Text>
        It shows {name}, always for {shown}.
      </Text>
      <TextField
        label="Who is it for?"
        hint="They do not see this."
        autoFocus
        {...form.text('name')}
      />
      <Select label="Expires after" options={lifetimes} {...form.choice('expiresInDays')} />
      <FormError form={form} />
    </Sheet>
  );
}
