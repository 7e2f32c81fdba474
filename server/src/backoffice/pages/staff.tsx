/** @jsxImportSource hono/jsx */
import { AppError, found } from '@local-seo/core/errors';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { orderPlans, staff, staffSessions } from '../schema';
import { Field, Form } from '../ui/form';
import { Layout } from '../ui/layout';
import { Card, Table } from '../ui/parts';
import {
  act,
  fieldError,
  readForm,
  show,
  type Change,
  type Office,
  type Page,
  type Visit,
} from '../visit';

const emailForm = z.object({ email: z.email('Enter an email address.').max(254).toLowerCase() });

const staffPage: Page = async ({ deps, staff: { isAdmin } }) => {
  const added = await deps.db.system.select().from(staff).orderBy(staff.email);
  const admins = deps.config.STAFF_EMAILS.map((email) => ({ email, addedBy: null }));
  return (
    <Layout title="Staff">
      <Card>
        <Table<{ email: string; addedBy: string | null }>
          rows={[...admins, ...added]}
          empty="Nobody."
          columns={[
            ['Email', ({ email }) => email],
            ['Role', ({ addedBy }) => (addedBy ? 'Staff' : 'Administrator')],
            ['Added by', ({ addedBy }) => addedBy ?? 'The STAFF_EMAILS setting'],
            [
              '',
              ({ email, addedBy }) =>
                isAdmin &&
                addedBy && (
                  <Form action="/staff/remove">
                    <button
                      class="danger"
                      name="email"
                      value={email}
                      aria-label={`Remove ${email}`}
                    >
                      Remove
                    </button>
                  </Form>
                ),
            ],
          ]}
        />
      </Card>
      {isAdmin ? (
        <Card title="Add someone">
          <Form action="/staff">
            <Field name="email" label="Their Google account’s email" type="email" required />
            <button class="primary">Add</button>
          </Form>
        </Card>
      ) : (
        <p class="muted">Administrators add and remove staff.</p>
      )}
    </Layout>
  );
};

function emailFromAdmin(visit: Visit, form: FormData) {
  if (!visit.staff.isAdmin) throw new AppError('forbidden', 'Only administrators manage staff.');
  return readForm(form, emailForm).email;
}

const add: Change = async (visit, tx, form) => {
  const email = emailFromAdmin(visit, form);
  const { config, clock } = visit.deps;
  if (config.STAFF_EMAILS.includes(email) || (await tx.$count(staff, eq(staff.email, email)))) {
    throw fieldError('email', 'They are already on the staff.');
  }
  await tx.insert(staff).values({ email, addedBy: visit.staff.email, addedAt: clock.now() });
  return { summary: `Added ${email} to the staff`, next: '/staff' };
};

const remove: Change = async (visit, tx, form) => {
  const email = emailFromAdmin(visit, form);
  found((await tx.delete(staff).where(eq(staff.email, email)).returning())[0], 'person');
  await tx.delete(staffSessions).where(eq(staffSessions.email, email));
  await tx.update(orderPlans).set({ assignee: null }).where(eq(orderPlans.assignee, email));
  return { summary: `Removed ${email} from the staff`, next: '/staff' };
};

export function addStaff(office: Office) {
  office.get('/staff', show(staffPage));
  office.post('/staff', act(staffPage, add));
  office.post('/staff/remove', act(staffPage, remove));
}
