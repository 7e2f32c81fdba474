import { AppError, type FieldErrors } from '@local-seo/core/errors';
import { useForm as useTanStackForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import type { z } from 'zod';

import { messageOf } from '../platform/api';
import { Banner } from './banner';
import { refreshAfterWrite } from './use-write';

interface Options<Values, Output> {
  /** The schema that the server checks too, from core. */
  schema: z.ZodType<Output>;
  initial: Values;
  /** Sends the parsed values. If it throws, the form shows why and keeps what was typed. */
  submit: (output: Output) => Promise<unknown>;
}

function errorsOf(schema: z.ZodType, values: unknown): FieldErrors {
  const issues = schema.safeParse(values).error?.issues ?? [];
  // Reversed, so that a field's first issue is the one that stays.
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]).reverse());
}

/** Errors appear at the first submit, then follow the typing. */
export function useForm<Values extends object, Output>({
  schema,
  initial,
  submit,
}: Options<Values, Output>) {
  type Name = keyof Values & string;
  const [failure, setFailure] = useState<unknown>(null);
  const form = useTanStackForm({
    defaultValues: initial as Record<string, unknown>,
    async onSubmit({ value }) {
      const parsed = schema.safeParse(value);
      if (!parsed.success) return;
      setFailure(null);
      await submit(parsed.data).then(refreshAfterWrite, setFailure);
    },
  });
  const state = useStore(form.store, (current) => current);
  const values = state.values as Values;
  const errors: FieldErrors = {
    ...(failure instanceof AppError && failure.fields),
    ...(state.submissionAttempts > 0 && errorsOf(schema, values)),
  };

  function set<K extends Name>(name: K, value: Values[K]) {
    setFailure(null);
    form.setFieldValue<string>(name, value);
  }

  return {
    values,
    /** By dotted path. */
    errors,
    /** Why the last submit failed. */
    failure,
    dirty: JSON.stringify(values) !== JSON.stringify(initial),
    busy: state.isSubmitting,
    set,
    reset: () => form.reset(),
    submit: () => void (form.state.isSubmitting || form.handleSubmit()),
    /** Props for a `TextField`. */
    text: (name: Name) => ({
      value: (values[name] ?? '') as string,
      onChangeText: (text: string) => set(name, text as Values[Name]),
      error: errors[name],
    }),
    /** Props for a `Select`, `Segmented`, `Switch`, `Checkbox` or `LocationPicker`. */
    choice: <K extends Name>(name: K) => ({
      value: values[name],
      onChange: (value: Values[K]) => set(name, value),
      error: errors[name],
    }),
  };
}

export function FormError({ form }: { form: { failure: unknown; errors: FieldErrors } }) {
  const message = form.failure ? messageOf(form.failure) : form.errors[''];
  return message ? <Banner tone="negative" message={message} /> : null;
}
