// The real server, with something to show on every screen. Jest starts it as a child process.
import { orderCitations, paidWork } from '../../server/test/growth';
import { fixer } from '../../server/test/fixes';
import { startTestServer } from '../../server/test/server';
import { addAuditedSite } from '../../server/test/sites';

const t = await startTestServer();
process.once('disconnect', () => void t.close().then(() => process.exit()));

const { api, locations } = await t.onboard('owner@demo.example');
const locationIds = locations.map(({ id }) => id);
const group = await api('POST /groups', { body: { name: 'North', locationIds } });
const invitation = await api('POST /invitations', {
  body: { name: 'Sample colleague', access: { role: 'viewer', groupIds: null } },
});

const site = await addAuditedSite(t, api);
const fixes = fixer(t, api, site.id);
await fixes.connect({ type: 'other', ...t.website.webhook });
const [fixed, open] = (await fixes.preview()).items;
const orderId = await fixes.fix([fixed]);

await paidWork(t, api, await orderCitations(api, ['Manta']));
const pieces = [{ kind: 'blog', title: 'Flossing', brief: 'Why flossing matters, for parents.' }];
const content = await paidWork(
  t,
  api,
  await api('POST /growth/content', {
    body: { platform: 'ios', siteId: site.id, pieces },
  }),
);
await content.update(0, { draft: 'Flossing once a day keeps a child’s gums healthy.' });

process.send!({
  url: t.url,
  authorization: api.headers.authorization,
  me: await api('GET /me'),
  /** A value for each name in the screens' paths. */
  params: {
    metric: 'calls',
    groupId: group.id,
    token: invitation.url.split('/').pop(),
    siteId: site.id,
    issueId: open.issueId,
    orderId,
    lineId: content.ids[0],
    setId: (await api('GET /growth/citations'))[0].id,
    reviewId: (await api('GET /reviews')).reviews[0].id,
    alertId: (await api('GET /alerts')).alerts[0].id,
  },
});
