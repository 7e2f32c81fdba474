import { fitsSnippet } from '@local-seo/core/audit-snippet';
import { expect, test } from 'vitest';

import { auditChanged, business, jsonLd, origin, page } from '../../test/sample-site';

const proposed = async (rule, site) =>
  (await auditChanged(site)).found(rule).map((issue) => issue.proposedValue);

test('a title joins the heading, the business and its town, with no words of ours', async () => {
  const a = { title: null, lang: 'de', h1: 'Rohrreinigung' };
  expect(await proposed('title-missing', { a, businesses: [business] })).toEqual([
    'Rohrreinigung | Acme Plumbing, Alder Falls',
  ]);
});

test('text that could not be decoded is never proposed', async () => {
  const a = { title: null, h1: 'Cr\ufffdme br\ufffdl\ufffde to order', text: null };
  expect(await proposed('title-missing', { a })).toEqual([null]);
});

test('the town is left out where the page may be about another branch', async () => {
  const branch = (address) => jsonLd({ '@type': 'Plumber', name: 'Acme Plumbing', address });
  const site = {
    home: { body: branch('1 A St') + branch('2 B St') },
    a: { title: null, h1: 'Heron Bay' },
    businesses: [business],
  };
  expect(await proposed('title-missing', site)).toEqual(['Heron Bay | Acme Plumbing']);
});

test('pages with one heading are told apart by their next', async () => {
  const parts = (next) => ({
    title: 'Services and prices',
    h1: 'Services',
    body: `<h2>${next}</h2>`,
  });
  expect(await proposed('title-duplicate', { a: parts('Drains'), b: parts('Boilers') })).toEqual([
    'Services: Drains',
    'Services: Boilers',
  ]);
});

test.each([
  [
    'Emergency drain cleaning, day and night | Acme Plumbing and Heating of Oregon',
    'Emergency drain cleaning, day and night',
  ],
  [
    'Acme Plumbing | Emergency drain cleaning and boiler repair, day and night, all year',
    'Drain cleaning | Acme Plumbing',
  ],
])('%s is shortened without losing its subject', async (title, shorter) => {
  expect(await proposed('title-too-long', { a: { title, h1: 'Drain cleaning' } })).toEqual([
    shorter,
  ]);
});

test('a description is whole sentences of the page’s own text', async () => {
  const shared = '<p>Every job that we do is guaranteed for a year, parts included.</p>';
  const own = 'Dr. Lee clears drains on Main St. within the hour. She quotes first.';
  const a = {
    description: null,
    text: null,
    body: `<div class=cookie-banner><p>Please choose which trackers this site may set.</p></div>${shared}<p>${own} ${'And so on '.repeat(20)}.</p>`,
  };
  expect(await proposed('description-missing', { a, b: { body: shared } })).toEqual([own]);
});

test('a post keeps its opening although a list of posts repeats it', async () => {
  const text = 'Frozen pipes burst when they thaw, so shut the stop valve first.';
  const home = {
    description: null,
    text: null,
    body: `<h2><a href=/a>Frozen pipes</a></h2><p>${text}</p>`,
  };
  expect(await proposed('description-missing', { home, a: { description: null, text } })).toEqual([
    null,
    text,
  ]);
});

test('a description without spaces still fits', async () => {
  const [description] = await proposed('description-missing', {
    a: { description: null, text: '水道の修理を承ります'.repeat(20) },
  });
  expect(description).toMatch(/^水道.+…$/);
  expect(fitsSnippet(description, 'description')).toBe(true);
});

test('with nothing to draw on, nothing is proposed', async () => {
  const a = { title: null, description: null, h1: null, text: null, body: '<img src=/photo.jpg>' };
  const { issues } = await auditChanged({ a, businesses: [business] });
  const fixable = issues.filter(({ type }) => type !== 'other');
  expect(fixable.map(({ proposedValue }) => proposedValue)).toEqual([null, null, null]);
});

test('alt text comes from a picture’s own caption, or the business’s name for its logo', async () => {
  const body = `<figure><img src=/1.jpg><figcaption>Our <b>new</b> van</figcaption></figure><img src=/1.jpg>
    <figure><img src=/2.jpg><img src=/3.jpg><figcaption>Both</figcaption></figure><a href=/><img src=/logo.png></a>`;
  expect(await proposed('alt-missing', { a: { body }, businesses: [business] })).toEqual([
    'Our new van',
    null,
    null,
    'Acme Plumbing',
  ]);
});

test('a copy at another address is given the main one as its canonical', async () => {
  const routes = { '/index.html': page('/', { canonical: null }) };
  const site = { home: { canonical: null }, a: { links: ['/index.html'] }, routes };
  expect(await proposed('canonical-missing', site)).toEqual([`${origin}/`, `${origin}/`]);
});
