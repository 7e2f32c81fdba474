// The pages that a client sees. They need no script, no session and nothing from another address.
/* oxlint-disable react/jsx-key -- Rendered once, on the server. */
import { DEFAULT_REPORT_COLOR } from '@local-seo/core/reports';
import { html, raw } from 'hono/html';
import type { Child } from 'hono/jsx';

import type { Block, Chart, ReportView, Value } from './blocks';
import { drawChart } from './charts';
import { brandColors, changeColor, palette } from './palette';

const CHART_WIDTH = 250;

const styles = `
*{box-sizing:border-box}
body{margin:0 auto;max-width:960px;padding:16px;background:${palette.canvas};color:${palette.text};font:1rem/1.5 system-ui,sans-serif;font-variant-numeric:tabular-nums;overflow-wrap:break-word}
h1{margin:4px 0;font-size:1.75rem;line-height:1.25}h2{margin:0;font-size:1.125rem}p{margin:4px 0}
h1,h2,b,th{font-weight:600}a{color:var(--ink)}
img{max-width:220px;max-height:48px}
.top{display:flex;flex-wrap:wrap;gap:16px;align-items:center;justify-content:space-between}
header,section{margin-bottom:16px;border:1px solid ${palette.divider};border-radius:12px;background:#fff;overflow:hidden}
section,header>div{padding:clamp(16px,3vw,24px)}
.band{background:var(--fill);color:var(--on-fill)}
.muted,th,dt{color:${palette.muted};font-size:.875rem}
.actions{display:flex;flex-wrap:wrap;gap:8px;margin-top:16px}
.actions>*{display:flex;align-items:center;min-height:48px;padding:0 16px;border:1px solid;border-radius:8px;background:none;color:inherit;font:inherit;font-weight:600;text-decoration:none;cursor:pointer}
:focus-visible{outline:2px solid;outline-offset:2px}
dl,.charts{display:grid;gap:8px;margin:16px 0;grid-template-columns:repeat(auto-fit,minmax(8.5rem,1fr))}
dl>div{padding:12px;border-radius:8px;background:${palette.canvas}}dd{margin:0}dd>b{display:block;font-size:1.75rem;line-height:1.25}
.charts{gap:24px 32px;grid-template-columns:repeat(auto-fill,minmax(min(100%,20rem),1fr))}
svg{width:100%;overflow:visible}path{stroke-linecap:round;stroke-linejoin:round}
.table{overflow-x:auto;margin-top:8px}table{width:100%;border-collapse:collapse;font-size:.875rem}
th,td{padding:8px 0 8px 16px;border-bottom:1px solid ${palette.divider};text-align:right;vertical-align:top;white-space:nowrap}
tr>:first-child{padding-left:0}.text{min-width:9rem;text-align:left;white-space:normal}td>span{display:block;font-size:.75rem}`;

function pageOf(title: string, content: Child, color = DEFAULT_REPORT_COLOR) {
  const { fill, onFill, ink } = brandColors(color);
  const page = (
    <html lang="en" style={`--fill:${fill};--on-fill:${onFill};--ink:${ink}`}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>{title}</title>
        <style>{raw(styles)}</style>
      </head>
      <body>
        <main>{content}</main>
      </body>
    </html>
  );
  return html`<!doctype html>${page}`;
}

export const noticeOf = (title: string, message: string, action?: Child) =>
  pageOf(
    title,
    <section>
      <h1>{title}</h1>
      <p>{message}</p>
      {action}
    </section>,
  );

const Change = ({ change }: Pick<Value, 'change'>) =>
  change ? <span style={{ color: changeColor(change.direction) }}>{change.text} </span> : null;

function Drawing({ chart, ink }: { chart: Chart; ink: string }) {
  const frame = { width: CHART_WIDTH, height: 110, ink };
  return (
    <svg viewBox={`0 0 ${frame.width} ${frame.height}`} role="group" aria-label={chart.title}>
      {drawChart(chart, frame).map((shape) =>
        'd' in shape ? (
          <path
            d={shape.d}
            fill={shape.width ? 'none' : shape.color}
            stroke={shape.width ? shape.color : 'none'}
            stroke-width={shape.width}
            stroke-dasharray={shape.isDashed ? '2 3' : undefined}
            opacity={shape.opacity}
          />
        ) : (
          <text
            x={shape.x}
            y={shape.y}
            fill={shape.color ?? palette.text}
            font-size={shape.size}
            font-weight={shape.bold ? 600 : undefined}
            text-anchor={shape.anchor}
          >
            {shape.text}
          </text>
        ),
      )}
    </svg>
  );
}

function Part({ block, title, ink }: { block: Block; title: string; ink: string }) {
  if (block.kind === 'notes')
    return (
      <>
        {block.notes.map((note) => (
          <p class="muted">{note}</p>
        ))}
      </>
    );
  if (block.kind === 'charts') {
    return (
      <div class="charts">
        {block.charts.map((chart) => (
          <Drawing chart={chart} ink={ink} />
        ))}
      </div>
    );
  }
  if (block.kind === 'tiles') {
    return (
      <dl>
        {block.tiles.map(({ label, text, change, detail }) => (
          <div>
            <dt>{label}</dt>
            <dd>
              <b>{text}</b>
              <span class="muted">
                <Change change={change} />
                {detail}
              </span>
            </dd>
          </div>
        ))}
      </dl>
    );
  }
  const classOf = (index: number) => (block.columns[index]!.isText ? 'text' : undefined);
  return (
    <div class="table" role="region" aria-label={title} tabindex={0}>
      <table>
        <tr>
          {block.columns.map(({ label }, index) => (
            <th scope="col" class={classOf(index)}>
              {label}
            </th>
          ))}
        </tr>
        {block.rows.map((row) => (
          <tr>
            {row.map(({ text, change, url }, index) => (
              <td class={classOf(index)}>
                <bdi>
                  {url ? (
                    <a href={url} rel="noreferrer">
                      {text}
                    </a>
                  ) : (
                    text
                  )}
                </bdi>
                <Change change={change} />
              </td>
            ))}
          </tr>
        ))}
      </table>
    </div>
  );
}

/** A section's charts share one grid, however the PDF sets them in rows. */
function merged(blocks: Block[]) {
  const rows = blocks.filter((block) => block.kind === 'charts');
  const charts = rows.flatMap((row) => row.charts);
  return blocks.flatMap((block): Block[] => {
    if (block.kind !== 'charts') return [block];
    return block === rows[0] ? [{ ...block, charts }] : [];
  });
}

export function reportPageOf(view: ReportView, path: string) {
  const { brand, title, period, subtitle, footer, sections } = view;
  const { ink } = brandColors(brand.color);
  const content = (
    <>
      <header>
        {(brand.logo || brand.name) && (
          <div class="top">
            {brand.logo && <img src={brand.logo} alt="Logo" />}
            <b>
              <bdi>{brand.name}</bdi>
            </b>
          </div>
        )}
        <div class="band">
          <p>Local search report</p>
          <h1>
            <bdi>{title}</bdi>
          </h1>
          <p>{subtitle}</p>
          <div class="actions">
            <a href={`${path}/report.pdf`}>Download PDF</a>
            <a href={`${path}/figures.csv`}>Daily CSV</a>
          </div>
        </div>
      </header>
      {sections.map((section) => (
        <section>
          <h2>{section.title}</h2>
          {section.subtitle && <p class="muted">{section.subtitle}</p>}
          {merged(section.blocks).map((block) => (
            <Part block={block} title={section.title} ink={ink} />
          ))}
        </section>
      ))}
      <p class="muted">{footer}</p>
    </>
  );
  return pageOf(`${title}, ${period}`, content, brand.color);
}
