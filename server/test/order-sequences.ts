// Seeded random sequences of payments, webhooks, timeouts, refunds and restarts. Each has a site
// with one real fix waiting, and is judged by Square's books and by what the site received.
import { randomUUID } from 'node:crypto';

import { AppError } from '@local-seo/core/errors';
import { listen } from '@local-seo/standins/http';
import { random } from '@local-seo/standins/sample/random';
import { WEBHOOK_SECRET, webhookReceiver } from '@local-seo/standins/website/webhook';
import { Hono } from 'hono';
import pLimit from 'p-limit';

import { connect } from '../src/features/fixes/connection';
import { fulfil } from '../src/features/fixes/payment';
import { startFixes } from '../src/features/fixes/start';
import { checkOrder, payOrder } from '../src/features/orders/checkout';
import { refundOrder } from '../src/features/orders/refunds';
import { issues, pages, sites } from '../src/features/sites/schema';
import { HOUR, MINUTE } from '../src/platform/clock';
import { startTestServer } from './server';

/** Any step can come in any round after the first, but these are added to the draw. */
const likelier = [
  [],
  [...Array(8).fill('pay'), ...Array(4).fill('authorise')],
  ['retryAndPay', 'retryAndPay', 'capture', 'refund', 'refund'],
  ['retryAndPay', 'capture', 'refund', 'refund', 'refund'],
  ['capture', 'refund', 'refund', 'refund', 'refund'],
];
const ROUNDS = likelier.length;
const limit = pLimit(6);
const inParallel = (items, work) => Promise.all(items.map((item) => limit(() => work(item))));

/** Our own refusals, and Square being down, are part of the game. */
const shrug = (error) => {
  if (!(error instanceof AppError)) throw error;
};

async function startSites(paths, now) {
  const webhook = webhookReceiver(paths, now);
  const app = new Hono().post('/hook', webhook.handle).get('*', (http) => {
    const title = webhook.shownOn(http.req.path)('metaTitle', 'Old');
    return http.html(
      `<!doctype html><html><head><title>${title}</title></head><body></body></html>`,
    );
  });
  return { ...(await listen(app)), received: webhook.received };
}

/** A site as an audit would leave it, with its one fix chosen and so its order pending. */
async function openSequence({ t, actor, host }, seed) {
  const { deps } = t;
  const { workspaceId } = actor;
  const [siteId, pageId, issueId, crawlId] = Array.from({ length: 4 }, () => randomUUID());
  const url = `${host.url}/${seed}/`;
  const now = t.clock.now();
  const settings = { maxPages: 1, checkExternal: false, weekly: false };
  const db = deps.db.system;
  await db
    .insert(sites)
    .values({ id: siteId, workspaceId, url, label: `site-${seed}`, createdAt: now, ...settings });
  await db.insert(pages).values({ id: pageId, workspaceId, siteId, url, crawlId });
  await db.insert(issues).values({
    id: issueId,
    workspaceId,
    siteId,
    pageId,
    pageUrl: url,
    foundAt: now,
    type: 'metaTitle',
    rule: 'title-short',
    weight: 4,
    currentValue: 'Old',
    state: 'open',
    change: 'new',
    changedIn: crawlId,
  });
  await connect(deps, actor, siteId, {
    type: 'other',
    endpoint: `${host.url}/hook`,
    secret: WEBHOOK_SECRET,
  });
  const choice = { items: [{ issueId, value: 'A better title' }], publish: false, platform: 'web' };
  const { orderId } = await startFixes(deps, actor, siteId, choice);
  return { seed, url, orderId, dice: random(seed), links: [], steps: [] };
}

const paymentsOf = ({ square }, { links }) =>
  square.seller.payments.filter(({ order_id }) => links.some((link) => link.orderId === order_id));

const isGood = (t, sequence) => (payment) =>
  payment.status === 'COMPLETED' && payment.amount_money.amount === sequence.links[0].total.amount;

function stepsOf({ t, actor }, sequence) {
  const { square } = t;
  const { orderId, dice, links } = sequence;
  const payable = links.filter((link) => !link.isDeleted);
  const charge = (oddities) => payable.length > 0 && square.charge(dice.pick(payable), oddities);
  const withStatus = (status) =>
    paymentsOf(t, sequence).find((payment) => payment.status === status);

  async function tapPay() {
    const link = square.linkAt((await payOrder(t.deps, actor, orderId, 'web')).url);
    if (!links.includes(link)) links.push(link);
  }
  return {
    doubleTap: () => Promise.all([tapPay().catch(shrug), tapPay().catch(shrug)]),
    pay: () => charge(),
    retryAndPay: () => tapPay().then(() => square.charge(links.at(-1))),
    decline: () => charge({ status: 'FAILED' }),
    authorise: () => charge({ status: 'APPROVED' }),
    capture: () =>
      withStatus('APPROVED') && square.setPaymentStatus(withStatus('APPROVED'), 'COMPLETED'),
    underpay: () => charge({ amount_money: { amount: 1, currency: 'USD' } }),
    comeBack: () => checkOrder(t.deps, actor, orderId),
    repeatFulfilment: () => fulfil(t.deps, { ...actor, orderId, product: 'autoFix' }),
    refund: () =>
      t.deps.db.system.transaction((tx) =>
        refundOrder(t.deps, tx, orderId, {
          amountCents: dice.pick([undefined, 1000, 3000]),
          reason: 'Test',
        }),
      ),
    forge() {
      const payment = { id: 'FORGED', order_id: links[0]?.orderId, status: 'COMPLETED' };
      return square.deliver(JSON.stringify({ data: { object: { payment } } }), 'another key');
    },
  };
}

/** Each webhook is lost, kept for later, delivered or delivered twice, in any order. */
async function scatterWebhooks({ square }, dice) {
  const waiting = square.held.splice(0).map((body) => ({ body, turn: dice.between(0, 1) }));
  const sent = waiting
    .sort((a, b) => a.turn - b.turn)
    .flatMap(({ body }) => {
      const fate = dice.pick(['lost', 'late', 'once', 'twice']);
      if (fate === 'late') square.held.push(body);
      return { once: [body], twice: [body, body] }[fate] ?? [];
    });
  await inParallel(sent, square.deliver);
}

async function judge({ t, host }, sequence) {
  const { orderId, url } = sequence;
  const [order] = await t.query('select * from orders where id = $1', [orderId]);
  const history = await t.query('select * from order_history where order_id = $1 order by id', [
    orderId,
  ]);
  const times = history.filter(({ note }) => /^\$\S+ paid$/.test(note)).length;
  const wasLate = history
    .map(({ state }) => state)
    .join()
    .includes('failed,paid');
  const payments = paymentsOf(t, sequence);
  const isPaid = payments.some(isGood(t, sequence));
  const writes = host.received.filter(({ pageUrl }) => pageUrl === url).length;
  const keptAtSquare = payments
    .filter(({ status }) => status === 'COMPLETED')
    .reduce(
      (sum, payment) => sum + payment.amount_money.amount - t.square.seller.refundedOf(payment),
      0,
    );
  const kept = order.payment_ref ? order.amount_cents - order.refunded_cents : 0;
  const faults = {
    lost: isPaid && (!order.payment_ref || (order.state !== 'refunded' && writes === 0)),
    twice: writes > 1 || times > 1,
    unpaid: sequence.ranUnpaid || (!isPaid && order.state !== 'failed'),
    money: keptAtSquare !== kept || order.refunding_cents > 0,
  };
  const found = Object.keys(faults).filter((name) => faults[name]);
  return { seed: sequence.seed, steps: sequence.steps, state: order.state, wasLate, faults: found };
}

/** The sequences of a wave share its clock, outages and restarts. */
async function runWave(world, seeds) {
  const { t, host } = world;
  const dice = random(-1, seeds[0]);
  const sequences = await inParallel(seeds, (seed) => openSequence(world, seed));
  async function passTime(milliseconds) {
    t.clock.advance(milliseconds);
    await t.sweep('sweep-checkouts', 'sweep-fixes');
    for (const sequence of sequences) {
      const hasRun = host.received.some(({ pageUrl }) => pageUrl === sequence.url);
      sequence.ranUnpaid ||= hasRun && !paymentsOf(t, sequence).some(isGood(t, sequence));
    }
  }

  const [restartIn, timeoutIn] = [dice.whole(1, ROUNDS - 1), dice.whole(1, ROUNDS - 1)];
  for (let round = 0; round < ROUNDS; round++) {
    t.square.behave();
    const trouble =
      round > 0 && dice.pick(['isDown', 'losesReplies', 'refusesDeletes', false, false]);
    t.square.behave({ holdsWebhooks: true, ...(trouble && { [trouble]: true }) });
    await inParallel(sequences, async (sequence) => {
      const steps = stepsOf(world, sequence);
      const choices = [...Object.keys(steps), ...likelier[round]];
      const name = round === 0 ? 'doubleTap' : sequence.dice.pick(choices);
      sequence.steps.push(name);
      await Promise.resolve(steps[name]()).catch(shrug);
    });
    await scatterWebhooks(t, dice);
    // Jobs are still queued when the server stops, and webhooks find nobody there.
    if (round === restartIn) await t.restart(() => scatterWebhooks(t, dice));
    await passTime(round === timeoutIn ? 31 * MINUTE : 0);
  }

  // Square recovers, and orders whose payment is only authorised fail.
  t.square.behave();
  t.square.behave({ holdsWebhooks: true });
  await passTime(31 * MINUTE);
  // Those payments then complete late, and whatever Square has not yet delivered is lost.
  for (const sequence of sequences) await stepsOf(world, sequence).capture();
  t.square.held.length = 0;
  t.square.behave();
  await passTime(7 * HOUR);
  await t.hurry();
  const verdicts = await inParallel(sequences, (sequence) => judge(world, sequence));
  // Later waves need not wait for these to go quiet.
  await t.query('update checkouts set due_at = null');
  return verdicts;
}

export async function runSequences({ count, waveSize, template }) {
  const seeds = Array.from({ length: count }, (_, index) => index + 1);
  let t;
  const host = await startSites(
    seeds.map((seed) => `/${seed}/`),
    () => t.clock.now(),
  );
  t = await startTestServer({ template, origins: [host.url], env: { LOG_LEVEL: 'silent' } });
  try {
    const { userId, workspaceId } = await t.onboard('empty@demo.example');
    const world = { t, host, actor: { userId, workspaceId, role: 'owner', sessionId: null } };
    const verdicts = [];
    while (seeds.length > 0) verdicts.push(...(await runWave(world, seeds.splice(0, waveSize))));
    return verdicts;
  } finally {
    await t.close();
    await host.close();
  }
}
