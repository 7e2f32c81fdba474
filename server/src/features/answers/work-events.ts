import type { WorkEvent } from '@local-seo/core/api/answers';
import type { Selection } from '@local-seo/core/api/common';
import type { DayRange } from '@local-seo/core/days';
import { orderName, productWords } from '@local-seo/core/orders';
import { and, countDistinct, eq, isNotNull, ne, or, sql, type SQLWrapper } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import type { Scope } from '../../platform/database/tenancy';
import { fixes } from '../fixes/schema';
import { selectedIds } from '../locations/selection';
import { orderHistory, orders } from '../orders/schema';
import { selectedSites } from '../sites/lookup';
import { counted } from './attention-entries';

const utcDay = (instant: SQLWrapper) =>
  sql<string>`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD')`;

/** When fixes went live and orders were completed, oldest first. */
export const listWorkEvents = ({ db }: Deps, scope: Scope, query: Selection & Partial<DayRange>) =>
  db.tenant(scope, async (tx) => {
    const siteIds = (await selectedSites(tx, query)).map(({ id }) => id);
    const locationIds = await selectedIds(tx, query);
    const verifiedOn = utcDay(fixes.verifiedAt);
    const fixed = await tx
      .select({ day: verifiedOn, count: countDistinct(fixes.id) })
      .from(fixes)
      .where(
        and(anyOf(fixes.siteId, siteIds), isNotNull(fixes.verifiedAt), ne(fixes.state, 'undone')),
      )
      .groupBy(verifiedOn);
    const completed = await tx
      .select({
        day: utcDay(sql`min(${orderHistory.at})`),
        number: orders.number,
        product: orders.product,
      })
      .from(orders)
      .innerJoin(orderHistory, eq(orderHistory.orderId, orders.id))
      .where(
        and(
          eq(orderHistory.state, 'complete'),
          or(
            anyOf(orders.siteId, siteIds),
            sql`${orders.locationIds} && ${sql.param(locationIds)}`,
          ),
        ),
      )
      .groupBy(orders.id)
      .orderBy(orders.number);

    const events: WorkEvent[] = [
      ...fixed.map(({ day, count }) => ({
        day,
        label: `${counted(count, 'website fix', 'website fixes')} went live`,
      })),
      ...completed.map(({ day, ...order }) => ({
        day,
        label: `${orderName(order)} completed: ${productWords[order.product].name}`,
      })),
    ];
    return {
      events: events
        .filter(({ day }) => day >= (query.from ?? day) && day <= (query.to ?? day))
        .sort((a, b) => a.day.localeCompare(b.day)),
    };
  });
