import { z } from 'zod';

import { SetupError } from './setup-error';

export type Env = Record<string, string | undefined>;

/** Reads settings from the environment. An empty value counts as unset. */
export function readSettings<Shape extends z.ZodRawShape>(shape: Shape, env: Env) {
  const values = Object.keys(shape).map((name) => [name, env[name]?.trim() || undefined]);
  const result = z.object(shape).safeParse(Object.fromEntries(values), {
    error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new SetupError(`Invalid settings:\n  ${lines.join('\n  ')}`);
}

/** For an optional provider: null when none of `keys` is set, else the whole group is checked. */
export function readOptionalSettings<Shape extends z.ZodRawShape>(
  shape: Shape,
  env: Env,
  keys: (keyof Shape & string)[],
) {
  return keys.some((key) => env[key]?.trim()) ? readSettings(shape, env) : null;
}

export const urlSetting = z.url({
  protocol: /^https?$/,
  error: 'must be an http or https address',
});

export const originSetting = urlSetting.pipe(
  z
    .string()
    .refine((url) => new URL(url).pathname === '/', 'must not have a path')
    .transform((url) => new URL(url).origin),
);

export const integerSetting = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

/** Items separated by commas, semicolons or spaces. */
export const listSetting = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item));
