import { idSchema } from '@local-seo/core/api/common';
import { AppError, found } from '@local-seo/core/errors';
import type { Context, Hono } from 'hono';
import { setCookie } from 'hono/cookie';
import type { Child } from 'hono/jsx';
import type { z } from 'zod';

import type { Deps } from '../deps';
import type { Tx } from '../platform/database/database';
import { toAppError } from '../platform/http/errors';
import type { StaffMember } from './access';
import { auditTrail } from './schema';

export const BASE = '/backoffice';

/** A form that was refused, to be shown again as it was typed. */
export interface Refusal {
  values: FormData;
  error: AppError;
}

export interface OfficeEnv {
  Variables: { deps: Deps; staff?: StaffMember; refusal?: Refusal };
}

export type Office = Hono<OfficeEnv>;
export type Http = Context<OfficeEnv>;

/** One request of a signed-in member of staff. */
export interface Visit {
  deps: Deps;
  staff: StaffMember;
  http: Http;
}

export type Page = (visit: Visit) => Promise<Child>;

export const visitOf = (http: Http): Visit => ({
  deps: http.var.deps,
  staff: http.var.staff!,
  http,
});

export const idParam = ({ http }: Visit, name: string) =>
  found(idSchema.safeParse(http.req.param(name)).data, 'page');

export const cookieOptions = ({ publicUrl }: Deps) =>
  ({
    path: BASE,
    httpOnly: true,
    sameSite: 'Lax',
    secure: publicUrl.startsWith('https:'),
  }) as const;

export const show = (page: Page) => async (http: Http) =>
  http.render(await (page(visitOf(http)) as Promise<string>));

export const textOf = (form: FormData, name: string) => {
  const value = form.get(name);
  return typeof value === 'string' ? value.replaceAll('\r\n', '\n').trim() : '';
};

export const fieldError = (name: string, message: string) =>
  new AppError('invalid_input', message, { [name]: message });

/** The form's fields, by a schema whose messages are written for people. */
export function readForm<Schema extends z.ZodObject>(form: FormData, schema: Schema) {
  const values = Object.keys(schema.shape).map((name) => [name, textOf(form, name)]);
  const result = schema.safeParse(Object.fromEntries(values));
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw fieldError(String(path[0]), message);
}

/** Runs `attempt`. If that is refused, shows `page` with the reason and all that was typed. */
export async function orShowAgain(
  http: Http,
  page: Page,
  attempt: (form: FormData) => Promise<Response>,
) {
  const values = await http.req.formData().catch(() => {
    throw new AppError('invalid_input', 'The form could not be read, or is too large.');
  });
  try {
    return await attempt(values);
  } catch (thrown) {
    const error = toAppError(thrown);
    if (error.status >= 500) throw thrown;
    http.set('refusal', { values, error });
    http.status(error.status);
    return show(page)(http);
  }
}

export interface Done {
  /** For the audit trail, and shown as confirmation: "Added pat@example.com to the staff". */
  summary: string;
  /** For the audit trail alone, such as values before and after. */
  detail?: string;
  orderId?: string;
  /** The page to go on to, under the back office's address. */
  next: string;
}

export type Change = (visit: Visit, tx: Tx, form: FormData) => Promise<Done>;

/** Every change goes through here, so none is made without its entry in the audit trail. */
export const act = (page: Page, change: Change) => (http: Http) =>
  orShowAgain(http, page, async (form) => {
    const visit = visitOf(http);
    const { deps, staff } = visit;
    const { summary, next } = await deps.db.system.transaction(async (tx) => {
      const done = await change(visit, tx, form);
      const { next: _next, ...entry } = done;
      await tx.insert(auditTrail).values({ ...entry, email: staff.email, at: deps.clock.now() });
      return done;
    });
    const notice = Array.from(summary).slice(0, 200).join('');
    setCookie(http, 'staff_notice', notice, { ...cookieOptions(deps), maxAge: 60 });
    return http.redirect(BASE + next, 303);
  });
