/** @jsxImportSource hono/jsx */
import {
  orderName,
  orderStateNames,
  orderStateTones,
  type OrderState,
} from '@local-seo/core/orders';
import type { Child, PropsWithChildren } from 'hono/jsx';

import { BASE } from '../visit';

export const Card = ({
  title,
  actions,
  children,
}: PropsWithChildren<{ title?: string; actions?: Child }>) => (
  <section class="card" aria-label={title}>
    {title && (
      <div class="row">
        <h2>{title}</h2>
        {actions}
      </div>
    )}
    {children}
  </section>
);

/** Facts that are missing are left out. */
export const Facts = ({ facts }: { facts: Record<string, Child> }) => (
  <dl>
    {Object.entries(facts)
      .filter(([, value]) => Boolean(value))
      .map(([name, value]) => (
        <>
          <dt>{name}</dt>
          <dd class="prose">{value}</dd>
        </>
      ))}
  </dl>
);

export type Column<Row> = [heading: Child, cell: (row: Row) => Child];

export function Table<Row>(props: { rows: Row[]; columns: Column<Row>[]; empty: string }) {
  const { rows, columns, empty } = props;
  if (rows.length === 0) return <p class="muted">{empty}</p>;
  return (
    <div class="table" tabindex={0}>
      <table>
        <thead>
          <tr>
            {columns.map(([heading]) => (
              <th scope="col">{heading || <span class="unseen">Actions</span>}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr>
              {columns.map(([, cell]) => (
                <td>{cell(row)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export const Time = ({ at }: { at: Date }) => (
  <time datetime={at.toISOString()}>{at.toISOString().slice(0, 16).replace('T', ' ')} UTC</time>
);

export type Tone = 'muted' | 'accent' | 'positive' | 'warning' | 'negative';

export const Badge = ({ tone, children }: PropsWithChildren<{ tone: Tone }>) => (
  <span class={`badge ${tone}`}>{children}</span>
);

export const OrderBadge = ({ state }: { state: OrderState }) => (
  <Badge tone={orderStateTones[state]}>{orderStateNames[state]}</Badge>
);

export const OrderLink = ({ order }: { order: { id: string; number: number } | null }) =>
  order && (
    <a class="whole" href={`${BASE}/orders/${order.id}`}>
      {orderName(order)}
    </a>
  );

export const shorten = (text: string, length = 120) =>
  text.length > length ? `${text.slice(0, length)}…` : text;

/** Anything but an http(s) address stays plain text. */
export function MaybeLink({ text, length = Infinity }: { text: string; length?: number }) {
  if (!/^https?:\/\/\S+$/i.test(text)) return <>{shorten(text, length)}</>;
  return (
    <a href={text} target="_blank" rel="noopener noreferrer">
      {shorten(text.replace(/^https?:\/\//i, ''), length)}
    </a>
  );
}
