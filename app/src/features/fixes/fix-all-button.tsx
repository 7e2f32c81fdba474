import type { IssueType } from '@local-seo/core/audit-issues';
import Wrench from 'lucide-react-native/icons/wrench';

import { go } from '../../navigation/go';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';

/** Leads to the preview of a site's fixable issues, or of one type of them. */
export function FixAllButton({ siteId, type }: { siteId: string; type?: IssueType }) {
  if (!useCan('manager') || type === 'other') return null;
  return (
    <Button
      write
      icon={Wrench}
      label={type ? 'Fix these' : 'Fix all'}
      variant={type ? 'quiet' : 'primary'}
      onPress={() => go('FixPreview', { siteId, type })}
    />
  );
}
