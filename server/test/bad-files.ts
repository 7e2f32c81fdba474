import { gzipSync } from 'node:zlib';

import { auditSite } from '@local-seo/audit/audit-site';
import { AppError } from '@local-seo/core/errors';
import { startWebsite } from '@local-seo/standins/website/website';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { Pool } from 'undici';

import { readSheet } from '../src/features/growth/sheets';
import { toCsv } from '../src/platform/csv';
import { toXlsx } from '../src/platform/workbook';
import { DEADLINE_MS, type Outcome } from './bad-requests';
import { mutate, seeded } from './bad-values';

interface Size {
  seed: string;
  count: number;
  /** How often a piece may be repeated, which makes files large and deep. */
  repeats: number;
}

async function attempt(what: string, work: () => Promise<unknown>): Promise<Outcome> {
  const started = performance.now();
  const error = await work().then(
    () => null,
    (thrown) => thrown,
  );
  const isRefused = error instanceof AppError && error.status < 500;
  const fault = error && !isRefused ? String(error.stack).slice(0, 400) : undefined;
  return { what, ms: performance.now() - started, isRefused, fault };
}

const markup = [
  ['<', '>', '"', '</', '<!--', '<![CDATA[', '&#x110000;', '&#0;', '&amp', '\0', '\r', ' ', '1 '],
  ['<div>', '</p>', '<a href="/a">', '<a href="%">', '<svg>', '<table><td>', '<template>', '<h1>'],
  ['<title>', '<script>', '<img src=a>', '<base href="//">', '<meta charset="utf-16">', ' a=b'],
  ['<link rel=canonical href=/%ff>', '<meta http-equiv=refresh content="0;">', '(503) 555-'],
  ['<script type="application/ld+json">[', '{"@graph":', '[', '{"@type":["Dentist",0]}'],
  ['<url><loc>', '<sitemap><loc>/sitemap.xml</loc></sitemap>', '<!DOCTYPE a [<!ENTITY b "&b;">]>'],
  ['\nDisallow: /', '*', '*a', '$', '\nCrawl-delay: -1'],
].flat();

const ORIGIN = /(?:https?:[/\\]*|[/\\]{2,})[^/\s"'<>]*/gi;

/** Audits the sample website with its pages, robots.txt and sitemap mutated. */
export async function* badSites({ seed, count, repeats }: Size) {
  const [original, site] = [await startWebsite(), await startWebsite()];
  // Every origin in a page becomes the stand-in's, and this connects to no other.
  const dispatcher = new Pool(site.url);
  try {
    for (let round = 0; round < count; round++) {
      site.control.intercept = async ({ url }) => {
        const { pathname } = new URL(url);
        const random = seeded(`${seed} ${round} ${pathname}`);
        const response = await fetch(original.url + pathname, { redirect: 'manual' });
        const text = mutate(random, await response.text(), markup, random.pick([3, 3, repeats]));
        const body = text.replace(ORIGIN, site.url);
        const isPacked = pathname.endsWith('.xml') && random.below(3) === 0;
        const headers = { 'content-type': response.headers.get('content-type') ?? 'text/html' };
        if (!response.ok) return undefined;
        return new Response(isPacked ? gzipSync(body).subarray(0, 50 + random.below(400)) : body, {
          headers,
        });
      };
      const signal = AbortSignal.timeout(DEADLINE_MS);
      const options = { url: site.url, dispatcher, maxPages: 20, signal };
      yield await attempt(`website ${round}`, () => auditSite(options));
    }
  } finally {
    await Promise.all([dispatcher.destroy(), original.close(), site.close()]);
  }
}

const table = [
  ['Line', 'State', 'Live since', 'Note to customer'],
  ['L1001-1', 'Live', '2027-01-02', 'Café, "quoted"'],
  ['L1001-2', 'Submitted', '', 'Two\nlines'],
];
const cells = [
  ['"', ',', ';', '\t', '\n', '\r', '\0', '\ufeff', ' ', 'Line,', '<', '9', '<row>', '<c>', '<a>'],
  ['<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', '<c r="A1" t="s"><v>99</v></c>'],
  ['<c t="d"><v>x</v></c>', '<c r="B2"><v>1e999</v></c>', '<c ', ' r="', '<row ', '<si><t>'],
].flat();

/** Reads CSV files, workbooks with a part mutated, and workbooks with their bytes mutated. */
export async function* badSheets({ seed, count, repeats }: Size) {
  const workbook = await toXlsx(table, [9, 9, 9, 9]);
  for (let round = 0; round < count; round++) {
    const random = seeded(`${seed} sheet ${round}`);
    const spoiled = (text: string) => mutate(random, text, cells, repeats);
    const files = {
      csv: () => strToU8(spoiled(toCsv(table))),
      bytes: () => Buffer.from(spoiled(Buffer.from(workbook).toString('latin1')), 'latin1'),
      part() {
        const parts = unzipSync(workbook);
        const name = random.pick([random.pick(Object.keys(parts)), 'xl/worksheets/sheet1.xml']);
        return zipSync(
          { ...parts, [name]: strToU8(spoiled(strFromU8(parts[name]))) },
          { level: 1 },
        );
      },
    };
    const [kind, make] = random.pick(Object.entries(files));
    const file = make();
    yield await attempt(`spreadsheet ${round} (${kind}, ${file.length} bytes)`, () =>
      readSheet(file),
    );
  }
}
