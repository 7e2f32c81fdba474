/** @jsxImportSource hono/jsx */
import { daySchema } from '@local-seo/core/api/common';
import { dayOf } from '@local-seo/core/days';
import { found } from '@local-seo/core/errors';
import { z } from 'zod';

import { addRating, listRatings, removeRating } from '../../features/growth/ratings';
import type { OrderRow } from '../../features/orders/schema';
import { findOrder } from '../../features/orders/service';
import { Field, Form } from '../ui/form';
import { Card, Table } from '../ui/parts';
import { idParam, readForm, type Change, type Visit } from '../visit';

const ratingForm = z.object({ rating: z.string(), provider: z.string(), day: z.string() });
const removalForm = z.object({ provider: z.string(), day: daySchema });

export async function ratingsCard({ deps }: Visit, { id, siteId, scope }: OrderRow) {
  const ratings = await listRatings(deps.db.system, siteId!);
  return (
    <Card title={`Domain rating of ${scope}`}>
      <Form action={`/orders/${id}/ratings`}>
        <Field name="rating" label="Rating" inputmode="decimal" required />
        <Field name="provider" label="Provider" value={ratings[0]?.provider} required />
        <Field name="day" label="Measured on" type="date" value={dayOf(deps.clock.now())} />
        <button>Add rating</button>
      </Form>
      <Table
        rows={ratings}
        empty="No ratings yet. The customer sees them as a trend."
        columns={[
          ['Measured on', ({ day }) => day],
          ['Rating', ({ rating }) => rating],
          ['Provider', ({ provider }) => provider],
          [
            '',
            ({ day, provider }) => (
              <Form action={`/orders/${id}/ratings/remove`}>
                <input type="hidden" name="provider" value={provider} />
                <button class="quiet" name="day" value={day}>
                  Remove
                </button>
              </Form>
            ),
          ],
        ]}
      />
    </Card>
  );
}

export const changeRatings =
  (action: 'add' | 'remove'): Change =>
  async (visit, tx, form) => {
    const order = await findOrder(tx, idParam(visit, 'orderId'));
    const siteId = found(order.siteId, 'site');
    const done = { orderId: order.id, next: `/orders/${order.id}` };
    if (action === 'remove') {
      const { provider, day } = readForm(form, removalForm);
      await removeRating(tx, { siteId, provider, day });
      return { ...done, summary: `Removed the ${provider} rating of ${day}` };
    }
    const { rating, provider, day } = await addRating(visit.deps, tx, {
      siteId,
      ...readForm(form, ratingForm),
    });
    return { ...done, summary: `Recorded a ${provider} rating of ${rating} for ${day}` };
  };
