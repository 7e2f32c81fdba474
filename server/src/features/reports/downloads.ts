import type { PeriodQuery } from '@local-seo/core/api/performance';
import type { DayRange } from '@local-seo/core/days';
import { AppError } from '@local-seo/core/errors';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { zipStream, type ZipEntry } from '../../platform/zip';
import { listGroups } from '../locations/groups';
import { dailyFiguresCsv } from '../performance/daily-csv';
import { loadPeriod } from '../performance/service';
import { gatherReport, type Report } from './gather';
import { renderPdf } from './pdf-thread';
import { nameOf } from './subject';

/** A name that every system can save, and that leads out of no folder. */
function fileName(subject: string, { from, to }: DayRange, extension: string) {
  const safe = subject
    .replace(/[\p{Cc}\p{Bidi_Control}<>:"/\\|?*\s]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const short = Array.from(safe).slice(0, 50).join('').trim();
  return `${short || 'Report'} ${from} to ${to}.${extension}`;
}

export const pdfOf = async (report: Report) => ({
  name: fileName(report.subject, report.performance.range, 'pdf'),
  content: await renderPdf(report),
});

export const downloadPdf = async (deps: Deps, actor: Actor, query: PeriodQuery) =>
  pdfOf(await gatherReport(deps, actor, query));

export async function downloadCsv(deps: Deps, actor: Actor, query: PeriodQuery) {
  const { range } = (await loadPeriod(deps, actor, query)).period;
  const subject = await deps.db.tenant(actor, (tx) => nameOf(tx, query));
  return {
    name: fileName(subject, range, 'csv'),
    content: await dailyFiguresCsv(deps, actor, query, range),
  };
}

export async function downloadZip(deps: Deps, actor: Actor, query: PeriodQuery) {
  const groups = (await listGroups(deps, actor)).filter(
    ({ locationIds }) => locationIds.length > 0,
  );
  if (groups.length === 0) throw new AppError('not_found', 'There is no group with locations yet.');
  // Also refuses a bad period while the answer can still be an error.
  const { range } = (await loadPeriod(deps, actor, query)).period;

  async function* entries(): AsyncIterable<ZipEntry> {
    const uses = new Map<string, number>();
    for (const { id } of groups) {
      const pdf = await downloadPdf(deps, actor, { ...query, group: id }).catch((error) => {
        const wasDeleted = error instanceof AppError && error.code === 'not_found';
        if (!wasDeleted) throw error;
      });
      if (!pdf) continue;
      const key = pdf.name.normalize().toLowerCase();
      const use = (uses.get(key) ?? 0) + 1;
      uses.set(key, use);
      yield { ...pdf, name: use > 1 ? pdf.name.replace(/\.pdf$/, ` (${use}).pdf`) : pdf.name };
    }
  }
  return { name: fileName('Reports', range, 'zip'), content: zipStream(entries()) };
}
