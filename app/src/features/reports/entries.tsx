import FileText from 'lucide-react-native/icons/file-text';
import Palette from 'lucide-react-native/icons/palette';

import { go } from '../../navigation/go';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

export const ReportButton = () => (
  <Button icon={FileText} label="Report" onPress={() => go('Reports')} />
);

export function BrandingRow() {
  if (!useCan('manager', { wholeWorkspace: true })) return null;
  return (
    <Card flush>
      <ListRow
        icon={Palette}
        title="Report branding"
        subtitle="Your name, logo and colour"
        onPress={() => go('Branding')}
      />
    </Card>
  );
}
