import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import TableIcon from 'lucide-react-native/icons/table';

import { go } from '../../navigation/go';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLayout } from '../../ui/theme';
import { usePerformance } from '../dashboard/queries';
import { DashboardLocationTable } from './location-table';

/** Under the Dashboard's chart. The table needs several locations, and on a phone a screen of its own. */
export function DashboardLinks() {
  const { phone } = useLayout();
  const hasSeveral = (usePerformance().data?.locations.total ?? 0) > 1;
  return (
    <>
      {hasSeveral && !phone && <DashboardLocationTable />}
      <Card flush>
        {hasSeveral && phone && (
          <ListRow
            role="link"
            icon={TableIcon}
            title="Locations table"
            subtitle="Every location side by side, to sort and export"
            onPress={() => go('LocationTable')}
          />
        )}
        <ListRow
          role="link"
          icon={Search}
          title="Search terms"
          subtitle="What people typed into Google to find you"
          onPress={() => go('SearchTerms')}
        />
        <ListRow
          role="link"
          icon={Store}
          title="Profile watch"
          subtitle="What is missing on Google, and what has changed"
          onPress={() => go('ProfileWatch')}
        />
      </Card>
    </>
  );
}
