import type { performanceApi } from '@local-seo/core/api/performance';
import { useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Table from 'lucide-react-native/icons/table';

import { client } from '../../platform/api';
import { formatRange, plural } from '../../platform/format';
import { usePeriodQuery } from '../../platform/selection';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { PeriodControls } from '../dashboard/period-controls';
import { useGroups, useSelected } from '../locations/queries';
import { EmailsCard } from './emails-card';
import { BrandingRow } from './entries';
import { LinksCard } from './links-card';
import { api } from './queries';

type Format = 'pdf' | 'csv' | 'zip';

function DownloadsCard() {
  const query = usePeriodQuery();
  const period = useQuery(
    client<typeof performanceApi>().query('GET /performance', { query }),
  ).data;
  const groups = useGroups().data?.filter(({ locationIds }) => locationIds.length > 0) ?? [];
  const download = useWrite((format: Format) => api.download(`GET /reports/${format}`, { query }), {
    refresh: false,
  });
  const saves = (format: Format) => ({
    write: true,
    style: { flexGrow: 1 },
    busy: download.isPending && download.variables === format,
    onPress: () => download.mutate(format),
  });

  return (
    <Card
      title={useSelected().name}
      subtitle={
        period && `${formatRange(period.range)}, against ${formatRange(period.comparisonRange)}`
      }
    >
      <PeriodControls shown={period?.range} />
      <Text tone="muted">Figures, charts, score, reviews, site health and work delivered.</Text>
      <Row wrap>
        <Button variant="primary" icon={Download} label="Download PDF" {...saves('pdf')} />
        <Button icon={Table} label="Daily figures (CSV)" {...saves('csv')} />
        {groups.length > 1 && (
          <Button
            icon={FolderArchive}
            label={`All ${plural(groups.length, 'group')} (zip)`}
            {...saves('zip')}
          />
        )}
      </Row>
    </Card>
  );
}

export function ReportsScreen() {
  const canShare = useCan('manager');
  return (
    <Screen narrow title="Reports">
      <DownloadsCard />
      {canShare && <LinksCard />}
      <EmailsCard />
      <BrandingRow />
    </Screen>
  );
}
