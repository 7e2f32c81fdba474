import { randomUUID } from 'node:crypto';

import { unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { fixer } from '../../../test/fixes';
import { orderCitations, paidWork } from '../../../test/growth';
import { canReadPdfs, pdfText, sampleLogo } from '../../../test/reports';
import { startTestServer } from '../../../test/server';
import { addAuditedSite } from '../../../test/sites';
import { DAY } from '../../platform/clock';
import { createMail } from '../../providers/mail/mail';

let t;
beforeAll(async () => {
  // The Saturday before a Monday that is also the 5th.
  t = await startTestServer({ now: '2027-04-03T09:00:00Z' });
});
afterAll(() => t.close());

const march = { from: '2027-03-01', to: '2027-03-31' };
const address = () => `${randomUUID()}@example.test`;
const steady = (title, calls, reviews = []) => ({
  title,
  reviews,
  metrics: (day) => ({ searchMobile: 100, calls: day < march.from ? calls / 2 : calls }),
});

async function agency() {
  const email = address();
  const review = { rating: 4, createTime: '2027-03-10T12:00:00Z', reply: 'Thanks' };
  const locations = [
    steady('Harbour <b>Bakery', 2, [review]),
    steady('Пекарня 北京 מאפייה', 4),
    steady('Rival Dentist', 100),
  ];
  t.google.addUser({ email, locations });
  const { api, locations: imported } = await t.onboard(email);
  const group = async (name, isRival) => {
    const own = imported.filter(({ title }) => title.startsWith('Rival') === isRival);
    return (await api('POST /groups', { body: { name, locationIds: own.map(({ id }) => id) } })).id;
  };
  return {
    api,
    email,
    group,
    bakeries: await group('Bakeries', false),
    rival: await group('Rival', true),
  };
}

const setAccess = (api, { userId }, access) =>
  api('PUT /members/{userId}', { params: { userId }, body: access });

describe.skipIf(!canReadPdfs)('downloads', () => {
  let owner;
  beforeAll(async () => void (owner = await agency()));

  it('sets a group’s figures, score and reviews in the agency’s brand', async () => {
    const { api, bakeries } = owner;
    const body = { name: 'Sample Agency', color: 'fd0' };
    expect((await api('PUT /report-brand', { body })).color).toBe('#FFDD00');
    const base64 = (await sampleLogo().png().toBuffer()).toString('base64');
    await api('PUT /report-brand/logo', { body: { base64 } });

    const pdf = await api('GET /reports/pdf', { query: { ...march, group: bakeries } });
    const text = pdfText(pdf);
    expect(text).toContain('Sample Agency Local search report Bakeries Mar 1 – Mar 31, 2027');
    expect(text).toContain('6,200 186 0 0 no change from 6,200 +100% from 93');
    expect(text).toContain('1 4.0 100% 4.0');
    for (const part of ['dominance score', 'Harbour <b>Bakery', 'Пекарня', '北京', 'מאפייה']) {
      expect(text).toContain(part);
    }
    expect(text).not.toContain('Rival');
    expect(pdf.includes('/Subtype /Image')).toBe(true);
  });

  it('reports site health and delivered work to their own client, in their own period', async () => {
    const { api, bakeries, rival } = owner;
    const { id: siteId } = await addAuditedSite(t, api);
    const { locationIds } = (await api('GET /groups')).find(({ id }) => id === rival);
    await api('PATCH /sites/{siteId}', { params: { siteId }, body: { locationIds } });
    const f = fixer(t, api, siteId);
    await f.connect({ type: 'other', ...t.website.webhook });
    await f.fix([await f.find('metaTitle', '/about/')]);
    const work = await paidWork(t, api, await orderCitations(api, ['Yelp'], { group: rival }));
    const url = t.publishers.publish('listing', { title: 'Rival Dentist', condition: 'blocked' });
    await work.update(0, { url, state: 'Live' });
    await work.update(0, { attested: 'yes' });

    const april = { from: '2027-04-01', to: '2027-04-03' };
    const textOf = async (query) => pdfText(await api('GET /reports/pdf', { query }));
    const [text, site] = [await textOf({ ...april, group: rival }), await f.site()];
    expect(text).toContain(`${site.label} ${site.healthScore} ${site.pagesCrawled} `);
    expect(text).toContain('Apr 3, 2027 Listing Yelp Rival Dentist');
    expect(text).toContain('Apr 3, 2027 Website fixes 1 fix, verified');
    expect(await textOf({ ...march, group: rival })).not.toContain('Work delivered');
    expect(await textOf({ ...april, group: bakeries })).not.toMatch(/Site health|Work delivered/);
  });

  it.each([
    [{ from: '2020-01-01', to: '2020-01-31' }, 'no figures from Google'],
    [{ from: '2027-03-30', to: '2027-04-03' }, 'provisional'],
    [{ days: 1 }, 'Mar 31, 2027'],
    [{ days: 731, compare: 'year' }, 'no data'],
  ])('makes a report for %j', async (query, words) => {
    expect(pdfText(await owner.api('GET /reports/pdf', { query }))).toContain(words);
  });

  it('zips one report a group, under names that are safe and distinct', async () => {
    await owner.group('../Rival?', true);
    await owner.api('POST /groups', { body: { name: 'Empty', locationIds: [] } });
    const files = unzipSync(await owner.api('GET /reports/zip', { query: march }));
    expect(Object.keys(files).sort()).toEqual([
      'Bakeries 2027-03-01 to 2027-03-31.pdf',
      'Rival 2027-03-01 to 2027-03-31 (2).pdf',
      'Rival 2027-03-01 to 2027-03-31.pdf',
    ]);
    const backwards = { query: { from: march.to, to: march.from } };
    await expect(owner.api('GET /reports/zip', backwards)).rejects.toMatchObject({ status: 400 });
  });

  it('gives a limited member their own locations only', async () => {
    const { api } = await t.join(owner.api, 'viewer', [owner.bakeries]);
    const csv = String(await api('GET /reports/csv', { query: march }));
    expect(csv.trim().split('\r\n')).toHaveLength(1 + 2 * 31);
    const text = pdfText(await api('GET /reports/pdf', { query: march }));
    expect(text).toContain('2 locations');
    expect(csv + text).not.toMatch(/Rival|Site health/);
    expect(Object.keys(unzipSync(await api('GET /reports/zip')))).toHaveLength(1);
    const theirs = { query: { group: owner.rival } };
    await expect(api('GET /reports/pdf', theirs)).rejects.toMatchObject({ status: 404 });
  });
});

describe('a client link', () => {
  const share = (api, input) =>
    api('POST /report-links', { body: { name: 'The baker', expiresInDays: 1, ...input } });
  const paths = ['', '/report.pdf', '/figures.csv'];
  const statuses = ({ url }) =>
    Promise.all(paths.map(async (path) => (await fetch(url + path)).status));
  const gone = [404, 404, 404];

  it('shows one client, whatever is added to its address, until it is revoked', async () => {
    const { api, bakeries, rival } = await agency();
    await expect(share(api, {})).rejects.toThrow('one location or one group');
    const link = await share(api, { ...march, group: bakeries });
    const response = await fetch(`${link.url}?group=${rival}`);
    const page = await response.text();
    expect(response.headers.get('cache-control')).toBe('no-store');
    expect(page).toContain('Harbour &lt;b&gt;Bakery');
    expect(page).toContain('<b>186</b>');
    const csv = await (await fetch(`${link.url}/figures.csv?group=${rival}`)).text();
    expect(csv).toContain('Harbour');
    expect(page + csv).not.toMatch(/Rival|The baker/);
    expect(await statuses(link)).toEqual([200, 200, 200]);
    expect(await api('GET /report-links')).toMatchObject([
      { subject: 'Bakeries', range: march, url: link.url, lastOpenedAt: expect.any(String) },
    ]);

    await api('DELETE /report-links/{reportLinkId}', { params: { reportLinkId: link.id } });
    expect(await statuses(link)).toEqual(gone);
    const log = JSON.stringify(await api('GET /activity', { query: { kind: 'report' } }));
    expect(log).toMatch(/revoked a client link for The baker.*made a client link/);
  });

  it('ends with its group, and when it expires', async () => {
    const { api, bakeries, rival } = await agency();
    const [orphan, expiring] = [
      await share(api, { group: rival }),
      await share(api, { group: bakeries }),
    ];
    await api('DELETE /groups/{groupId}', { params: { groupId: rival } });
    expect(await statuses(orphan)).toEqual(gone);
    expect((await fetch(expiring.url)).status).toBe(200);
    t.clock.advance(DAY);
    expect(await statuses(expiring)).toEqual(gone);
    expect(await api('GET /report-links')).toEqual([]);
  });

  it('never outlives or exceeds its maker’s access', async () => {
    const { api, bakeries, rival } = await agency();
    await share(api, { group: rival });
    await share(api, { group: bakeries });
    const maker = await t.join(api, 'manager', [bakeries]);
    expect(await maker.api('GET /report-links')).toMatchObject([
      { subject: 'Bakeries', url: null },
    ]);
    await expect(share(maker.api, { group: rival })).rejects.toMatchObject({ status: 404 });
    const link = await share(maker.api, { group: bakeries });
    expect((await fetch(link.url)).status).toBe(200);

    await setAccess(api, maker, { role: 'manager', groupIds: [rival] });
    expect(await statuses(link)).toEqual(gone);
    await setAccess(api, maker, { role: 'viewer', groupIds: null });
    expect(await statuses(link)).toEqual(gone);
    await setAccess(api, maker, { role: 'manager', groupIds: null });
    await api('DELETE /members/{userId}', { params: { userId: maker.userId } });
    expect(await statuses(link)).toEqual(gone);
  });
});

describe('emails', () => {
  const schedule = (api, body) => api('POST /report-emails', { body: { kind: 'weekly', ...body } });
  const listed = async (api) => (await api('GET /report-emails')).emails;
  const sweepAfter = (days) => (t.clock.advance(days * DAY), t.sweep('sweep-report-emails'));
  const header = (email, name) => email.headers.find(({ key }) => key === name)?.value;

  it('sends last month’s report once, and stops on a POST but never on a GET', async () => {
    const { api, email: own, bakeries } = await agency();
    const to = address();
    const input = { kind: 'monthly', address: ` ${to.toUpperCase()}`, group: bakeries };
    const { id } = await schedule(api, input);
    await sweepAfter(0);
    expect(t.mail.receivedBy(to)).toEqual([]);
    await sweepAfter(2);
    await sweepAfter(0);

    const [email, ...more] = t.mail.receivedBy(to);
    expect(more).toEqual([]);
    expect(email).toMatchObject({
      subject: 'Monthly report: Bakeries, Mar 2027',
      replyTo: [{ address: own }],
    });
    expect(email.text).toContain('Calls: 186 (+100% from 93)');
    expect(email.html).toContain('<b>186</b>');
    expect(email.attachments).toMatchObject([{ mimeType: 'application/pdf' }]);
    expect(header(email, 'list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');
    const url = header(email, 'list-unsubscribe').slice(1, -1);

    await Promise.all([fetch(url), fetch(`${url}/undo`)]);
    expect((await listed(api))[0].nextAt).toBe('2027-05-05T08:00:00.000Z');
    const oneClick = { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') };
    expect(await (await fetch(url, oneClick)).text()).toContain('You are unsubscribed');
    await expect(schedule(api, input)).rejects.toThrow('has unsubscribed');
    const params = { reportEmailId: id };
    await expect(api('DELETE /report-emails/{reportEmailId}', { params })).rejects.toThrow('stays');
    await sweepAfter(31);
    expect(t.mail.receivedBy(to)).toHaveLength(1);
    expect(await (await fetch(`${url}/undo`, oneClick)).text()).toContain('You are subscribed');
  });

  it('gives a limited viewer a digest of their own locations, and lets them mail nobody else', async () => {
    const { api, email: own, bakeries } = await agency();
    await schedule(api, { address: own });
    await expect(schedule(api, { address: address() })).rejects.toThrow('one location or group');
    const viewer = await t.join(api, 'viewer', [bakeries]);
    const other = { address: address(), group: bakeries };
    await expect(schedule(viewer.api, other)).rejects.toMatchObject({ status: 403 });
    const { id } = await schedule(viewer.api, { address: viewer.email });
    expect(await listed(viewer.api)).toHaveLength(1);

    await viewer.api('POST /report-emails/{reportEmailId}/sample', {
      params: { reportEmailId: id },
    });
    await sweepAfter(7);
    const [sample, digest] = t.mail.receivedBy(viewer.email);
    expect(sample.text).toContain('Calls: 42 ');
    expect(sample.text).not.toContain('/unsubscribe/');
    expect(digest.text).toContain('2 locations');
    expect(t.mail.receivedBy(own)[0].text).toContain('3 locations');
  });

  it('tries again after a passing failure, and shows a lasting one or a lost access', async () => {
    const { api, bakeries: group } = await agency();
    const [busy, unknown, orphan] = [address(), address(), address()];
    const manager = await t.join(api, 'manager');
    await schedule(manager.api, { address: orphan, group });
    await setAccess(api, manager, { role: 'viewer', groupIds: null });
    for (const to of [unknown, busy]) await schedule(api, { address: to, group });
    t.mail.refuse(busy, 451);
    t.mail.refuse(unknown, 550);
    await sweepAfter(7);
    const problems = (await listed(api)).map(({ problem }) => problem).join();
    expect(problems).toMatch(/tried again.*refused this address.*no longer share/);

    for (const to of [busy, unknown]) t.mail.refuse(to, null);
    await sweepAfter(0);
    expect([busy, unknown, orphan].map((to) => t.mail.receivedBy(to).length)).toEqual([1, 0, 0]);
    expect((await listed(api))[0].problem).toBeNull();
  });

  it('checks the settings, and sends no password in the clear unless told to', async () => {
    await createMail(t.env).check();
    await expect(createMail({ ...t.env, SMTP_PASSWORD: 'wrong' }).check()).rejects.toThrow('535');
    await expect(createMail({ ...t.env, SMTP_SECURITY: '' }).check()).rejects.toThrow('STARTTLS');
    expect(createMail({})).toBeNull();
  });
});
