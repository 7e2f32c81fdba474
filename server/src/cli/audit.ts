import { auditLimits } from '@local-seo/core/audit-issues';
import { Command, InvalidArgumentError, Option } from 'commander';

const upTo = (max: number) => (typed: string) => {
  const value = /^\d[\d,_]*$/.test(typed) ? Number(typed.replace(/\D/g, '')) : 0;
  if (value < 1 || value > max)
    throw new InvalidArgumentError(`Give a whole number from 1 to ${max}.`);
  return value;
};

function userAgent(typed: string): string {
  if (!/^[!-~][ -~]*$/.test(typed))
    throw new InvalidArgumentError('Use plain letters, such as MyBot/1.0.');
  return typed;
}

export const auditCommand = new Command('audit')
  .description('Crawl a website and list its SEO issues. Needs no account or database.')
  .argument('<url>', 'where to start, such as example.com')
  .addOption(new Option('--json', 'print the whole result as JSON').conflicts('csv'))
  .option('--csv', 'print the issues as CSV')
  .option(
    '--max-pages <n>',
    'stop after this many pages',
    upTo(auditLimits.maxPages),
    auditLimits.defaultPages,
  )
  .option(
    '--concurrency <n>',
    'requests at a time',
    upTo(auditLimits.maxConcurrency),
    auditLimits.defaultConcurrency,
  )
  .option('--user-agent <name>', 'the name to give the site and its robots.txt', userAgent)
  .option('--external', 'also check links to other sites')
  .action(async (url: string, options) => {
    const { runAudit } = await import('./audit/run-audit');
    process.exitCode = await runAudit(url, options);
  });
