import type { SyncStatus } from '@local-seo/core/api/performance';
import { describeGoogleProblem } from '@local-seo/core/google-problems';

import { formatDate, formatNumber, plural } from '../../platform/format';
import { useOnline } from '../../platform/online';
import { useCan } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { ProgressBar } from '../../ui/progress';
import { useAuthFlow } from '../auth/auth-flow';

function ProblemBanner({
  problem,
  locations,
  purgeAt,
  total,
}: SyncStatus['problems'][number] & { total: number }) {
  const reconnect = useAuthFlow('google', 'connect');
  const canManage = useCan('manager', { wholeWorkspace: true });
  const { title, detail } = describeGoogleProblem(problem, 'performance');
  const ended = problem === 'reconnect';
  const sentences = [
    detail,
    total > 1 && `This affects ${formatNumber(locations)} of ${plural(total, 'location')}.`,
    ended && purgeAt && `Google’s rules make us remove its data on ${formatDate(purgeAt)}.`,
    ended && !canManage && 'Ask a manager of this workspace to reconnect.',
  ];
  return (
    <Banner
      tone={problem === 'noAccess' ? 'accent' : 'warning'}
      title={title}
      message={sentences.filter(Boolean).join(' ')}
      action={
        ended && canManage
          ? {
              label: 'Reconnect',
              write: true,
              busy: reconnect.isPending,
              onPress: () => reconnect.mutate(),
            }
          : undefined
      }
    />
  );
}

/** The progress of an import, and whatever keeps Google's data from arriving. */
export function SyncNotices({ sync }: { sync: SyncStatus }) {
  const { total, done, pending, problems } = sync;
  const online = useOnline();
  // A large account always has a few unverified profiles. The notes under the cards name them.
  const urgent = problems.filter((one) => one.problem !== 'noAccess' || one.locations === total);
  return (
    <>
      {online && pending > 0 && done < total && (
        <Banner
          title={`Fetching 18 months of history: ${formatNumber(done)} of ${plural(total, 'location')}`}
          message="The totals grow as locations arrive. You can leave; this carries on without you."
        >
          <ProgressBar label="History fetched" value={done} max={total} />
        </Banner>
      )}
      {urgent.map((problem) => (
        <ProblemBanner key={problem.problem} {...problem} total={total} />
      ))}
    </>
  );
}
