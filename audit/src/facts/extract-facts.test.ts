import fc from 'fast-check';
import { parse } from 'parse5';
import { describe, expect, test } from 'vitest';

import { extractFacts } from './extract-facts';
import { markupOf } from './markup';
import { visibleText } from './page-facts';

const url = 'https://shop.example/a/b';
const canonical = '<link rel=canonical href=/c>';
const read = (html, headers = {}) => extractFacts(html, url, headers);
const h1 = (html) =>
  read(html)
    .headings.filter(({ level }) => level === 1)
    .map(({ text }) => text);

describe('as a browser parses', () => {
  test('a title inside svg is not the page’s', () => {
    expect(read('<body><svg><title>Icon</title></svg>').title).toBeNull();
    expect(read('<svg><title>Icon</title></svg><title>Page</title>').titles).toEqual(['Page']);
  });

  test.each(['template', 'noscript'])('anything inside %s is inert', (name) => {
    const facts = read(
      `<head><${name}><title>T</title><h1>H</h1><img src=i><a href=l>L</a></${name}>${canonical}`,
    );
    expect(facts).toMatchObject({ title: null, headings: [], images: [], links: [] });
    expect(facts.canonical).toBe('https://shop.example/c');
  });

  test.each(['<div></div>', '<img src=x>', 'text', '&nbsp;'])('%s ends the head', (stray) => {
    const facts = read(`<head>${stray}${canonical}</head>`);
    expect(facts.canonical).toBeNull();
    expect(facts.canonicals).toMatchObject([{ place: 'body' }]);
  });

  test.each([
    `<head></head>\n${canonical}<body>`,
    `<!doctype html><title>T</title>${canonical}<p>Text`,
    `<script><!-- document.write('<script src=x></script>'); //--></script>${canonical}`,
  ])('the canonical of %s is in the head', (html) => {
    expect(read(html).canonical).toBe('https://shop.example/c');
  });

  test('any heading’s end tag ends a heading', () => {
    expect(h1('<h1>A</h2>B')).toEqual(['A']);
    expect(h1('<a href=x><h1>A</a> B</h1>C')).toEqual(['A B']);
    expect(h1('<h1>A<br>B</h1>')).toEqual(['A B']);
  });

  test('the first base with an href counts, resolved against the page', () => {
    const { links } = read('<a href=x></a><base target=_top><base href=../d/><base href=/e/>');
    expect(links[0].url).toBe('https://shop.example/d/x');
  });
});

test('a lazy image is known by its real address', () => {
  const html =
    '<img src="data:image/gif;base64,R0" data-src=/1.jpg><img src=/blank.gif data-lazy-src=/2.jpg><img data-srcset="/3.jpg 1x, /4.jpg 2x">';
  expect(read(html).images.map((image) => image.url)).toEqual(
    [1, 2, 3].map((n) => `https://shop.example/${n}.jpg`),
  );
});

test.each([
  ['<img src=x alt="">', true],
  ['<img src=x alt>', true],
  ['<img src=x role=presentation>', true],
  ['<span aria-hidden=true><img src=x></span>', true],
  ['<img src=x width=1 height=1>', true],
  ['<img src=x style="display: none">', true],
  ['<span aria-hidden=true></span><img src=x>', false],
])('%s is decorative: %s', (html, decorative) => {
  expect(read(html).images).toMatchObject([{ decorative }]);
});

test('names are read in any letter case', () => {
  expect(read('<META NAME="Description" CONTENT=" A &amp;\n B ">').description).toBe('A & B');
});

test('headers give a canonical, and robots directives meant for Google', () => {
  const link = '</wp-json/>; rel="https://api.w.org/", </c,d>; rel="canonical"';
  expect(read('', { link }).canonical).toBe('https://shop.example/c,d');
  const noindex = (value) => read('', { 'x-robots-tag': value }).robots.includes('noindex');
  expect(['noindex', 'none', 'googlebot: nofollow, noindex'].map(noindex)).toEqual([
    true,
    true,
    true,
  ]);
  expect(['bingbot: nofollow, noindex', 'max-image-preview: none'].map(noindex)).toEqual([
    false,
    false,
  ]);
});

test('visible text leaves out scripts and hidden parts, and links keep rel and text', () => {
  const facts = read(
    '<p>Call <a href=/c REL="NoFollow sponsored"><b>us</b> now</a><script>x</script><p hidden>No<p>Yes',
  );
  expect(visibleText(facts)).toBe('Call us now\nYes');
  expect(facts.links).toMatchObject([{ rel: ['nofollow', 'sponsored'], text: 'us now' }]);
});

test.each([
  ['text/html; charset=gb2312', '', 'c4e3bac3', '你好'],
  ['text/html', '<meta charset=windows-1251>', 'c4e0', 'Да'],
  ['text/html; charset=iso-8859-1', '', '8092', '€’'],
  ['text/html; charset=nonsense', '', 'c3a9', 'é'],
  ['text/html; charset=nonsense', `<!--${'-'.repeat(5000)}--><meta charset=koi8-r>`, 'e4c1', 'Да'],
  ['text/html; charset=windows-1252', '\ufeff', 'c3a9', 'é'],
])('a page served as %s is readable', (type, start, hex, title) => {
  const body = Buffer.concat([
    Buffer.from(`${start}<title>`),
    Buffer.from(hex, 'hex'),
    Buffer.from(`</title>${canonical}`),
  ]);
  const facts = read(markupOf({ headers: { 'content-type': type }, body }));
  expect(facts).toMatchObject({ title, canonical: 'https://shop.example/c' });
});

describe('against parse5', () => {
  const xhtml = 'http://www.w3.org/1999/xhtml';
  const unread = /^(script|style|title|desc)$/;
  const isRaw = (node) =>
    node.namespaceURI === xhtml && /^(textarea|noscript|iframe)$/.test(node.tagName);
  const squeeze = (text) => text.replace(/\s/g, '');

  function oracle(html) {
    const all = [];
    const visit = (node, inHead, muted) => {
      if (node.tagName) all.push(Object.assign(node, { inHead, muted }));
      for (const child of node.childNodes ?? []) {
        visit(child, inHead || node.tagName === 'head', muted || unread.test(node.tagName));
      }
    };
    visit(parse(html), false, false);
    const attribute = (node, name) => node.attrs.find((one) => one.name === name)?.value;
    const named = (name) =>
      all.filter((node) => node.tagName === name && node.namespaceURI === xhtml);
    const textOf = (node) =>
      node.value ??
      (node.childNodes ?? [])
        .map((child) => (unread.test(child.tagName) || isRaw(child) ? '' : textOf(child)))
        .join('');
    const base = new URL(
      named('base')
        .map((node) => attribute(node, 'href'))
        .find(Boolean) ?? '',
      url,
    );
    const resolve = (href) => new URL(href, base).href.split('#')[0];
    const hrefs = all.filter((node) => node.tagName === 'a').map((node) => attribute(node, 'href'));
    return {
      titles: named('title').map((node) => squeeze(textOf(node))),
      descriptions: named('meta').map((node) => attribute(node, 'content')),
      canonicals: named('link').map((node) => [
        resolve(attribute(node, 'href')),
        node.inHead ? 'head' : 'body',
      ]),
      h1: named('h1').map((node) => (node.muted ? '' : squeeze(textOf(node)))),
      images: named('img').map((node) => [
        resolve(attribute(node, 'src')),
        attribute(node, 'alt') ?? null,
      ]),
      links: new Set(hrefs.map(resolve)),
    };
  }

  function ours(html) {
    const facts = read(markupOf({ headers: {}, body: Buffer.from(html) }));
    return {
      titles: facts.titles.map(squeeze),
      descriptions: facts.descriptions,
      canonicals: facts.canonicals.map((one) => [one.url, one.place]),
      h1: facts.headings.filter(({ level }) => level === 1).map(({ text }) => squeeze(text)),
      images: facts.images.map((image) => [image.url, image.alt]),
      links: new Set(facts.links.map((link) => link.url)),
    };
  }

  const unbalanced =
    'html head body div p span ul li dd section h1 h1 h2 template noscript svg title script style textarea iframe button'.split(
      ' ',
    );
  const others = `word| |\n|é’|&amp;|&copy|&#32;|<|< b|<br>|</br>|<div/>|<svg/>|<path/>|<?xml ?>|</>|
    <!-- <h1>c</h1> -->|<!-->|<!--|-->|<!x>|<title>A &lt; é</title>|<b>bold</b>|<script>"<h1>"</script>|
    <a href=one>one</a>|<A HREF = "../two?a=1&copy=2#f" href=no>two</A>|<a title='>' href='/é'>three</a>|
    <img src=i.png>|<img alt=é&amp;/ src="j.png"/>|<image src=k.png alt>|<base href=/b/>|<base target=_top>|
    ${canonical}|<meta content="D" name=description>|<table><tr><td><h1>cell<td>next</table>|
    <svg><foreignObject><h1>drawn</h1><title>inner</title></foreignObject></svg>`;
  const piece = fc.constantFrom(
    ...unbalanced.flatMap((name) => [`<${name}>`, `</${name}>`, `</${name.toUpperCase()} >`]),
    ...others.split(/\|(?:\n {4})?/),
  );

  test('generated markup gives the same facts', () => {
    const markup = fc
      .array(piece, { maxLength: 25, size: 'max' })
      .map((pieces) => `<!doctype html>${pieces.join('')}`);
    fc.assert(
      fc.property(markup, (html) => {
        expect(ours(html)).toEqual(oracle(html));
      }),
      { seed: 7, numRuns: 3000 },
    );
  });
});
