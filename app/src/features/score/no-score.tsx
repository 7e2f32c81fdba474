import type { Score } from '@local-seo/core/api/score';
import { daysBetween } from '@local-seo/core/days';
import { RECENT_WEEKS } from '@local-seo/core/score';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { go } from '../../navigation/go';
import { formatDay, plural } from '../../platform/format';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';

function whenDue({ locations, today }: Score) {
  const [day] = locations.flatMap(({ expectedOn }) => expectedOn ?? []).sort();
  if (!day) return 'They start with the first view on Google, and there has been none yet.';
  const days = daysBetween(today, day);
  return days > 0
    ? `The first score is due in ${plural(days, 'day')}, on ${formatDay(day)}.`
    : 'The first score comes as soon as Google has reported the last of those days.';
}

function explain(score: Score) {
  if (score.locations.some(({ state }) => state === 'collecting')) {
    const message = `A score needs ${RECENT_WEEKS} full weeks of data. ${whenDue(score)}`;
    return { icon: Hourglass, title: 'Collecting data', message };
  }
  return score.locations.length > 0
    ? {
        icon: Hourglass,
        title: 'Waiting for Google',
        message:
          'The score follows once Google has sent its figures. The Dashboard shows how that is going.',
      }
    : {
        icon: Gauge,
        title: 'No locations here',
        message: 'Choose another group or location above.',
      };
}

export const NoScore = ({ score }: { score: Score }) => (
  <Card>
    <EmptyState
      {...explain(score)}
      action={{ label: 'See the Dashboard', variant: 'secondary', onPress: () => go('Dashboard') }}
    />
  </Card>
);
