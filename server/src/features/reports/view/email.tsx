import { figureNotes } from '@local-seo/core/figure-notes';
import { formatDay, formatNumber } from '@local-seo/core/format';
import { emailKindNames, type EmailKind } from '@local-seo/core/reports';
import { html } from 'hono/html';
import type { SendMailOptions } from 'nodemailer';

import type { Report } from '../gather';
import type { Tile } from './blocks';
import { brandColors, changeColor, palette } from './palette';
import { presentReport } from './present';

const LOGO_ID = 'logo@report';
const muted = { color: palette.muted, fontSize: '14px' };
const cell = { padding: '10px 0', borderTop: `1px solid ${palette.divider}` };

const lineOf = ({ label, text, change, detail }: Tile) => {
  const aside = [change?.text, detail].filter(Boolean).join(' ');
  return `${label}: ${text}${aside && ` (${aside})`}`;
};

const Row = ({ label, text, change, detail }: Tile) => (
  <tr>
    <td style={cell}>{label}</td>
    <td style={{ ...cell, textAlign: 'right' }}>
      <b>{text}</b>
      <div style={muted}>
        {change && <b style={{ color: changeColor(change.direction) }}>{change.text} </b>}
        {detail}
      </div>
    </td>
  </tr>
);

/** A report's headline figures. Mail programs take only tables and inline styles. */
export async function writeEmail(report: Report, kind: EmailKind, unsubscribeUrl: string | null) {
  const { brand, title, period, subtitle, sections } = presentReport(report);
  const { fill, onFill } = brandColors(brand.color);
  const { score, reviews, work, fixes, performance } = report;
  const delivered = fixes.reduce((sum, { count }) => sum + count, work.length);
  const figures = sections[0]!.blocks;
  const tiles: Tile[] = [
    ...figures.flatMap((block) => (block.kind === 'tiles' ? block.tiles : [])),
    ...(score.current ? [{ label: 'Dominance score', text: `${score.current.total} of 100` }] : []),
    {
      label: 'New reviews',
      text: formatNumber(reviews.count),
      detail: reviews.average ? `rated ${reviews.average.toFixed(1)}` : undefined,
    },
    { label: 'Unanswered reviews', text: formatNumber(reviews.allTime.unanswered) },
    ...(delivered ? [{ label: 'Listings, links, pages and fixes', text: `${delivered}` }] : []),
  ];
  const notes = [
    ...figureNotes(performance),
    ...(kind === 'monthly' ? ['The full report is attached.'] : []),
  ];
  const when = kind === 'monthly' ? formatDay(performance.range.from, 'month') : period;
  const subject = `${emailKindNames[kind]}: ${title}, ${when}`.replace(/\s+/g, ' ');

  const page = (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={{ margin: 0, background: palette.white, color: palette.text }}>
        <div style="max-width:560px;margin:auto;padding:16px;font:16px/24px system-ui,Arial,sans-serif">
          <p>
            {brand.logo ? (
              <img
                src={`cid:${LOGO_ID}`}
                alt={brand.name}
                style="max-height:48px;max-width:220px"
              />
            ) : (
              <b>{brand.name}</b>
            )}
          </p>
          <div style={{ padding: '20px', borderRadius: '12px', background: fill, color: onFill }}>
            {emailKindNames[kind]}
            <h1 style="margin:4px 0;font-size:24px;line-height:32px">
              <bdi>{title}</bdi>
            </h1>
            {subtitle}
          </div>
          <table style="width:100%;margin:16px 0;border-collapse:collapse">
            {tiles.map((tile) => (
              <Row key={tile.label} {...tile} />
            ))}
          </table>
          <p style={muted}>{notes.join(' ')}</p>
          {unsubscribeUrl && (
            <a href={unsubscribeUrl} style={muted}>
              Unsubscribe
            </a>
          )}
        </div>
      </body>
    </html>
  );
  const paragraphs = [
    `${title}\n${subtitle}`,
    tiles.map(lineOf).join('\n'),
    notes.join(' '),
    unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`,
  ];
  const logo = brand.logo?.split(',')[1];
  const attachments: NonNullable<SendMailOptions['attachments']> = logo
    ? [{ filename: 'logo.png', cid: LOGO_ID, content: Buffer.from(logo, 'base64') }]
    : [];
  return {
    subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: (await html`<!doctype html>${page}`).toString(),
    attachments,
  };
}
