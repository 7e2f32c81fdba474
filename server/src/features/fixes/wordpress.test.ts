import { writeFile } from 'node:fs/promises';

import { fetchPage } from '@local-seo/audit/fetch-page';
import { fixKinds } from '@local-seo/core/fixes';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  canRunWordPress,
  startWordPress,
  themes,
} from '../../../../wordpress-plugin/test/wordpress';
import { fixer } from '../../../test/fixes';
import { startTestServer } from '../../../test/server';
import { addAuditedSite } from '../../../test/sites';

// Saving this post without unfiltered_html, as a core REST write does, would strip both embeds.
const CONTENT = `<p>We bake sourdough, rye and cinnamon buns every morning, and deliver across town by bicycle before nine.</p>
<figure><img src="/wp-includes/images/w-logo-blue.png"><figcaption>A round loaf of sourdough</figcaption></figure>
<iframe title="Map" src="/map"></iframe><script>window.ordersOpen = true;</script>`;

const SEED = `
  wp_insert_post(wp_slash([
    'post_title' => 'Sourdough, rye, cinnamon buns and everything else that we bake fresh every single morning',
    'post_name' => 'bread', 'post_content' => $input, 'post_status' => 'publish',
  ]));`;

describe.runIf(canRunWordPress('Fixing a real WordPress'))('a real WordPress', () => {
  let wp, t, api, login;

  beforeAll(async () => {
    wp = await startWordPress({ connector: false });
    await wp.php(SEED, CONTENT);
    await writeFile(
      `${wp.root}/wp-content/mu-plugins/strict.php`,
      `<?php define('DISALLOW_UNFILTERED_HTML', true);`,
    );
    login = { type: 'wordpress', endpoint: wp.url, username: wp.username, password: wp.password };
    t = await startTestServer({ origins: [wp.url] });
    ({ api } = await t.onboard('owner@demo.example'));
  });
  afterAll(() => Promise.all([t?.close(), wp?.close()]));

  const addSite = async () => fixer(t, api, (await addAuditedSite(t, api, wp.url)).id);
  const posts = () =>
    wp.php(
      `global $wpdb; return $wpdb->get_results("select * from wp_posts where post_type in ('post', 'page', 'revision')");`,
    );
  const html = async (url) => (await fetch(url)).text();

  /** The administrator's answer on WordPress's approval page. Returns where it sends the browser. */
  async function approve(url: string, button: 'approve' | 'reject') {
    const cookie = await wp.php(
      `$expires = time() + 600; $token = WP_Session_Tokens::get_instance(1)->create($expires);
       return AUTH_COOKIE . '=' . urlencode(wp_generate_auth_cookie(1, $expires, 'auth', $token)) . '; ' .
         LOGGED_IN_COOKIE . '=' . urlencode(wp_generate_auth_cookie(1, $expires, 'logged_in', $token));`,
    );
    const form = await (await fetch(url, { headers: { cookie } })).text();
    const body = new URLSearchParams({
      ...Object.fromEntries(new URL(url).searchParams),
      _wpnonce: /name="_wpnonce" value="(\w+)"/.exec(form)![1],
      action: 'authorize_application_password',
      [button]: '1',
    });
    const answer = await fetch(url, {
      method: 'POST',
      headers: { cookie },
      body,
      redirect: 'manual',
    });
    const back = await fetch(answer.headers.get('location')!, { redirect: 'manual' });
    return new URL(back.headers.get('location')!);
  }

  test('connects through the approval page, and notices the plugin from our zip', async () => {
    const { params, connect } = await addSite();
    expect(await api('GET /sites/{siteId}/cms/suggestion', { params })).toMatchObject({
      type: 'wordpress',
      endpoint: wp.url,
    });
    await expect(connect({ ...login, password: 'wrong' })).rejects.toThrow(/application password/);

    const body = { endpoint: `${wp.url}/wp-admin/`, platform: 'ios' };
    const { url } = await api('POST /sites/{siteId}/cms/approval', { params, body });
    expect((await approve(url, 'reject')).href).toBe(
      `localseo://seo/${params.siteId}/cms?approval=declined`,
    );
    const ticket = (await approve(url, 'approve')).searchParams.get('approval');
    const finish = (caller) =>
      caller('POST /sites/{siteId}/cms/approval/finish', { params, body: { ticket } });
    await expect(finish(await t.signIn('empty@demo.example'))).rejects.toThrow(/approve again/);
    expect(await finish(api)).toMatchObject({ status: 'needsPlugin', abilities: null });

    const zip = `${wp.root}/../connector.zip`;
    await writeFile(zip, await t.stranger('GET /cms/wordpress-plugin'));
    await wp.installPlugin(zip);
    expect((await api('POST /sites/{siteId}/cms/test', { params })).status).toBe('ready');

    async function passwords() {
      await t.settle();
      return wp.php(
        `return array_column(WP_Application_Passwords::get_user_application_passwords(1), 'name');`,
      );
    }
    await api('DELETE /sites/{siteId}/cms', { params });
    expect(await passwords()).toEqual(['Test']);

    const again = { ticket: (await approve(url, 'approve')).searchParams.get('approval') };
    await api('POST /sites/{siteId}/cms/approval/finish', { params, body: again });
    expect(await passwords()).toHaveLength(2);
    await api('DELETE /sites/{siteId}', { params });
    expect(await passwords()).toEqual(['Test']);
  });

  test.each(Object.entries(themes))(
    'under a %s theme: crawls, pays, fixes all four kinds and undoes them',
    async (_, theme) => {
      await wp.php('switch_theme($input);', theme);
      const f = await addSite();
      await f.connect(login);
      const chosen = (await f.preview()).items.filter((item) => item.proposed);
      expect(new Set(chosen.map((item) => item.kind))).toEqual(new Set(fixKinds));
      const urls = [...new Set(chosen.map((item) => item.pageUrl))];
      const [postsBefore, pagesBefore] = [await posts(), await Promise.all(urls.map(html))];
      expect(postsBefore.map((post) => post.post_content)).toContain(CONTENT);

      expect(await f.fix(chosen)).toEqual(expect.any(String));
      const { items: receipts, counts } = await f.list();
      expect(counts).toEqual({ fixed: chosen.length });
      for (const { kind, pageUrl, imageUrl, proposed } of chosen) {
        const { facts } = await fetchPage(pageUrl, { dispatcher: t.deps.dispatcher });
        const shown = {
          metaTitle: facts.titles,
          metaDescription: facts.descriptions,
          canonical: facts.canonicals.map((canonical) => canonical.url),
          altText: facts.images.filter(({ url }) => url === imageUrl).map(({ alt }) => alt),
        };
        expect(shown[kind]).toEqual([proposed]);
      }
      expect(await posts()).toEqual(postsBefore);

      for (const { id } of receipts) await f.act('undo', id);
      expect((await f.list()).counts).toEqual({ undone: chosen.length });
      expect(await Promise.all(urls.map(html))).toEqual(pagesBefore);
      expect(await posts()).toEqual(postsBefore);
      await api('DELETE /sites/{siteId}', { params: f.params });
    },
    180_000,
  );
});
