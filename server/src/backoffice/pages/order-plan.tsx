/** @jsxImportSource hono/jsx */
import { daySchema } from '@local-seo/core/api/common';
import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';

import { orders, type OrderRow } from '../../features/orders/schema';
import { findOrder } from '../../features/orders/service';
import { staffEmails } from '../access';
import { orderNotes, orderPlans } from '../schema';
import { Field, Form, plainChoices } from '../ui/form';
import { Card, Time } from '../ui/parts';
import { fieldError, idParam, readForm, type Change, type Visit } from '../visit';
import { dueOn } from './queue';

const planForm = z.object({
  assignee: z.string(),
  dueOn: z.union([daySchema, z.literal('')], 'Enter a date.'),
});

const noteForm = z.object({
  text: z.string().min(1, 'Write a note.').max(5000, 'Use at most 5,000 characters.'),
});

export async function planCard({ deps }: Visit, order: OrderRow) {
  const tx = deps.db.system;
  const [plan] = await tx
    .select({ assignee: orderPlans.assignee, dueOn })
    .from(orders)
    .leftJoin(orderPlans, eq(orderPlans.orderId, orders.id))
    .where(eq(orders.id, order.id));
  const notes = await tx
    .select()
    .from(orderNotes)
    .where(eq(orderNotes.orderId, order.id))
    .orderBy(desc(orderNotes.at));
  const assignees = { '': 'Nobody', ...plainChoices(await staffEmails(deps, tx)) };
  return (
    <Card title="Assignment and notes">
      <Form action={`/orders/${order.id}/plan`}>
        <Field name="assignee" label="Assignee" choices={assignees} value={plan?.assignee} />
        <Field name="dueOn" label="Due" type="date" value={plan?.dueOn} />
        <button>Assign</button>
      </Form>
      <Form action={`/orders/${order.id}/notes`}>
        <Field name="text" label="Note for staff only" type="prose" required />
        <button>Add note</button>
      </Form>
      {notes.map(({ email, at, text }) => (
        <div>
          <p class="muted">
            {email}, <Time at={at} />
          </p>
          <p class="prose">{text}</p>
        </div>
      ))}
    </Card>
  );
}

export const savePlan: Change = async (visit, tx, form) => {
  const { id: orderId } = await findOrder(tx, idParam(visit, 'orderId'));
  const input = readForm(form, planForm);
  const set = { assignee: input.assignee || null, dueOn: input.dueOn || null };
  if (set.assignee && !(await staffEmails(visit.deps, tx)).includes(set.assignee)) {
    throw fieldError('assignee', 'They are not on the staff.');
  }
  await tx
    .insert(orderPlans)
    .values({ orderId, ...set })
    .onConflictDoUpdate({ target: orderPlans.orderId, set });
  const summary = `Assigned to ${set.assignee ?? 'nobody'}, due ${set.dueOn ?? 'as usual'}`;
  return { summary, orderId, next: `/orders/${orderId}` };
};

export const addNote: Change = async (visit, tx, form) => {
  const { id: orderId } = await findOrder(tx, idParam(visit, 'orderId'));
  const { text } = readForm(form, noteForm);
  await tx
    .insert(orderNotes)
    .values({ orderId, text, email: visit.staff.email, at: visit.deps.clock.now() });
  return { summary: 'Added a note', orderId, next: `/orders/${orderId}` };
};
