import { writeFile } from 'node:fs/promises';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { canRunWordPress, startWordPress } from './wordpress';

describe.runIf(canRunWordPress('The connector plugin’s suite'))('the connector plugin', () => {
  let wp;
  beforeAll(async () => {
    wp = await startWordPress();
  });
  afterAll(() => wp?.close());

  const send = (body, login = `${wp.username}:${wp.password}`) =>
    fetch(`${wp.url}/?rest_route=/local-seo/v1/fixes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Basic ${btoa(login)}` },
      body: JSON.stringify(body),
    });
  const fix = async (pageUrl, kind, value, imageUrl = null) =>
    expect((await send({ pageUrl, kind, value, imageUrl })).status).toBe(200);
  const html = async (url) => (await fetch(url)).text();
  const addPage = (title, content = '') =>
    wp.php(
      `return get_permalink(wp_insert_post(wp_slash($input) + ['post_type' => 'page', 'post_status' => 'publish']));`,
      { post_title: title, post_content: content },
    );

  test('only administrators may write', async () => {
    const password = await wp.php(`
      $id = wp_insert_user(['user_login' => 'editor', 'user_pass' => 'x', 'role' => 'editor']);
      return WP_Application_Passwords::create_new_application_password($id, ['name' => 'Test'])[0];`);
    const body = { pageUrl: `${wp.url}/`, kind: 'metaTitle', value: 'Taken over' };
    expect((await send(body, `editor:${password}`)).status).toBe(403);
    expect((await send(body, 'admin:wrong')).status).toBe(401);
    expect(await html(wp.url)).not.toContain('Taken over');
  });

  test.each([
    ['another host', { pageUrl: 'https://other.example/' }],
    ['a script as canonical', { kind: 'canonical', value: 'javascript:alert(1)' }],
    ['alt text without an image', { kind: 'altText' }],
    ['an unknown kind', { kind: 'h1' }],
    ['an endless value', { value: 'x'.repeat(3000) }],
  ])('refuses %s', async (_, change) => {
    const body = { pageUrl: `${wp.url}/`, kind: 'metaTitle', value: 'Fine', ...change };
    expect((await send(body)).status).toBe(400);
  });

  test('prints values as text', async () => {
    const url = await addPage('Escaping', '<img src="/a.png">');
    const value = `</title>"'><script>alert(1)</script> $1 \\1 %s &amp; Café 🦷`;
    await fix(url, 'metaTitle', value);
    await fix(url, 'metaDescription', value);
    await fix(url, 'altText', value, `${wp.url}/a.png`);
    const escaped =
      '&lt;/title&gt;&quot;&#039;&gt;&lt;script&gt;alert(1)&lt;/script&gt; $1 \\1 %s &amp;amp; Café 🦷';
    expect((await html(url)).split(escaped)).toHaveLength(4);
  });

  test('leaves look-alike markup and other images alone, and undo restores every byte', async () => {
    const untouched = [
      '<svg><title>Icon</title></svg>',
      `<script>const tag = '<img decoding="async" src="/b.png">';</script>`,
      '<!-- <img decoding="async" src="/b.png"> -->',
      'alt="Described already"',
    ];
    const url = await addPage(
      'Look-alikes',
      `<!-- wp:html -->${untouched.slice(0, 3).join('')}<img src="/b.png" alt="Described already">
       <IMG title="alt=none" src='/b.png'><img src="data:," data-src="../caf%C3%A9.png" alt=IMG_1><!-- /wp:html -->`,
    );
    const before = await html(url);
    const changes = [
      ['metaTitle', 'New title', null],
      ['altText', 'A loaf', `${wp.url}/b.png`],
      ['altText', 'The café', `${wp.url}/caf%C3%A9.png`],
    ];
    for (const [kind, value, image] of changes) await fix(url, kind, value, image);

    const after = await html(url);
    for (const markup of untouched) expect(after).toContain(markup);
    expect(after.match(/alt="(A loaf|The café)"/g)).toHaveLength(2);
    expect(after).not.toContain('IMG_1');

    for (const [kind, , image] of changes) await fix(url, kind, null, image);
    expect(await html(url)).toBe(before);
  });

  test('a fix follows its page through campaign tags, but not other queries', async () => {
    const url = await addPage('Queries');
    await fix(url, 'metaTitle', 'Only here');
    expect(await html(`${url}?utm_source=maps&gclid=1`)).toContain('<title>Only here</title>');
    expect(await html(`${url}?service=cakes`)).not.toContain('Only here');
  });

  test('steps aside for the one value that the owner changes', async () => {
    const url = await addPage('Old heading');
    await fix(url, 'metaTitle', 'Our title');
    await fix(url, 'metaDescription', 'Our description');
    expect(await html(url)).toContain('<title>Our title</title>');

    await wp.php(`wp_update_post(['ID' => url_to_postid($input), 'post_title' => 'Mine']);`, url);
    const page = await html(url);
    expect(page).toContain('<title>Mine &#8211; Sample Bakery</title>');
    expect(page).toContain('content="Our description"');

    await fix(url, 'metaTitle', 'Our title');
    expect(await html(url)).toContain('<title>Our title</title>');
  });

  test('leaves one of each tag when another plugin prints its own and flushes early', async () => {
    const url = await addPage('Crowded');
    await writeFile(
      `${wp.root}/wp-content/mu-plugins/other-seo.php`,
      `<?php add_action('wp_head', function () {
        if (!is_page('crowded')) return;
        ob_flush();
        echo '<title>Second</title><META content="Theirs" name="Description"><link href="/x" rel=canonical>';
      });`,
    );
    await fix(url, 'metaTitle', 'Ours');
    await fix(url, 'metaDescription', 'Ours');
    await fix(url, 'canonical', url);
    const page = await html(url);
    expect(page.match(/<title>.*?<\/title>/g)).toEqual(['<title>Ours</title>']);
    expect(page.match(/name="description"/gi)).toHaveLength(1);
    expect(page.match(/rel="?canonical[^>]*/g)).toEqual([`rel="canonical" href="${url}" /`]);
  });

  test('deleting the plugin leaves nothing behind', async () => {
    const count = `global $wpdb;
      return (int) $wpdb->get_var("select count(*) from wp_options where option_name like 'local_seo%'");`;
    await fix(`${wp.url}/`, 'metaTitle', 'Home');
    expect(await wp.php(count)).toBeGreaterThan(0);
    await wp.php(`uninstall_plugin('local-seo-connector/local-seo-connector.php');`);
    expect(await wp.php(count)).toBe(0);
  });
});
