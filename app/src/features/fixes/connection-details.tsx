import type { CmsConnection } from '@local-seo/core/api/cms';
import { cmsNames } from '@local-seo/core/cms';
import { fixKinds } from '@local-seo/core/fixes';

import { formatRelative } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { ListRow } from '../../ui/list-row';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { Action } from './fix-actions';
import { FixAllButton } from './fix-all-button';
import { PluginGuide } from './plugin-guide';
import { api } from './queries';
import { kindNames, statusLabels } from './wording';

interface Props {
  siteId: string;
  connection: CmsConnection;
  onReplace: () => void;
}

const levels = {
  yes: { label: 'Yes', tone: 'positive' },
  partly: { label: 'Partly', tone: 'warning' },
  no: { label: 'No', tone: 'muted' },
} as const;

async function test(siteId: string) {
  const { problem } = await api('POST /sites/{siteId}/cms/test', { params: { siteId } });
  if (problem) toast(problem, 'negative');
  else toast('The connection works');
}

async function disconnect(siteId: string) {
  const isSure = await confirm({
    title: 'Disconnect this CMS?',
    message:
      'We delete the credential. Fixes stay on your site, and undoing one needs a connection.',
    confirmLabel: 'Disconnect CMS',
    danger: true,
  });
  if (isSure) await api('DELETE /sites/{siteId}/cms', { params: { siteId } });
}

export function ConnectionDetails({ siteId, connection, onReplace }: Props) {
  const { type, endpoint, status, problem, abilities, testedAt } = connection;
  const mayChange = useCan('manager');
  return (
    <>
      {status === 'needsPlugin' && mayChange && <PluginGuide siteId={siteId} endpoint={endpoint} />}
      <Card title={cmsNames[type]} subtitle={endpoint} action={<Badge {...statusLabels[status]} />}>
        {status === 'broken' && !!problem && <Banner tone="negative" message={problem} />}
        <Text variant="label" tone="muted">
          Tested {formatRelative(testedAt)}
        </Text>
        {mayChange && (
          <Row wrap>
            <Action label="Test connection" run={() => test(siteId)} />
            <Button write label="Change" onPress={onReplace} />
            <Action variant="danger" label="Disconnect" run={() => disconnect(siteId)} />
          </Row>
        )}
      </Card>
      {abilities && (
        <Card flush title="What we can fix here" action={<FixAllButton siteId={siteId} />}>
          {fixKinds.map((kind) => (
            <ListRow
              key={kind}
              title={kindNames[kind].many}
              subtitle={abilities[kind].note}
              trailing={<Badge {...levels[abilities[kind].fixable]} />}
            />
          ))}
        </Card>
      )}
    </>
  );
}
