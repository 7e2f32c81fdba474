import { cmsNames } from '@local-seo/core/cms';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plug from 'lucide-react-native/icons/plug';

import { go } from '../../navigation/go';
import { formatNumber, formatRelative } from '../../platform/format';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useConnection, useFixes, type Counts } from './queries';
import { stateLabels, statusLabels } from './wording';
import { fixStates } from '@local-seo/core/fixes';

const summaryOf = (counts: Counts) =>
  fixStates
    .flatMap((state) => {
      const count = counts[state];
      return count ? `${stateLabels[state].label}: ${formatNumber(count)}` : [];
    })
    .join(' · ');

/** On a site's screen: its connection and its fixes, each leading to its own screen. */
export function CmsCard({ siteId }: { siteId: string }) {
  const connection = useConnection(siteId).data?.connection;
  const summary = summaryOf(useFixes(siteId).data?.counts ?? {});
  const openCms = () => go('Cms', { siteId });
  return (
    <Card flush title="Auto-fix">
      {connection ? (
        <ListRow
          icon={Plug}
          title={cmsNames[connection.type]}
          subtitle={connection.problem ?? `Tested ${formatRelative(connection.testedAt)}`}
          trailing={<Badge {...statusLabels[connection.status]} />}
          onPress={openCms}
        />
      ) : (
        <ListRow
          icon={Plug}
          iconTone="accent"
          title={connection === null ? 'Connect your CMS' : 'CMS connection'}
          subtitle="Fix titles, descriptions, canonicals and alt text from here."
          onPress={openCms}
        />
      )}
      {summary !== '' && (
        <ListRow
          icon={ListChecks}
          title="Fixes and receipts"
          subtitle={summary}
          onPress={() => go('Fixes', { siteId })}
        />
      )}
    </Card>
  );
}
