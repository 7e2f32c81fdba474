import type { Connection } from '@local-seo/core/api/connections';
import Plus from 'lucide-react-native/icons/plus';
import Unplug from 'lucide-react-native/icons/unplug';

import { formatDate, plural } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Menu } from '../../ui/select';
import { SkeletonRows } from '../../ui/skeleton';
import { Divider, Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Switch } from '../../ui/toggles';
import { useWrite } from '../../ui/use-write';
import { useAuthFlow } from '../auth/auth-flow';
import { useLocations } from '../locations/queries';
import { api, useConnections } from './queries';

export function ConnectionsScreen() {
  const query = useConnections();
  const canManage = useCan('manager');
  const connect = useAuthFlow('google', 'connect', '/import');
  return (
    <Screen narrow subtitle="Where your profiles and their data come from.">
      <QueryView query={query} skeleton={<SkeletonRows rows={2} />}>
        {(connections) => (
          <>
            {connections.map((connection) => (
              <ConnectionRow key={connection.id} connection={connection} canManage={canManage} />
            ))}
            {canManage && (
              <Button
                write
                icon={Plus}
                label={connections.length > 0 ? 'Add another Google account' : 'Connect Google'}
                busy={connect.isPending}
                onPress={() => connect.mutate()}
                style={{ alignSelf: 'flex-start' }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ConnectionRow({ connection, canManage }: { connection: Connection; canManage: boolean }) {
  const { id, status, purgeAt, repliesAllowedAt, createdAt } = connection;
  const email = connection.email ?? 'Google account';
  const params = { connectionId: id };
  const count = useLocations().data?.filter((location) => location.connectionId === id).length;
  const reconnect = useAuthFlow('google', 'connect');
  const { refetch } = useConnections();
  const allow = useWrite(
    (allowed: boolean) =>
      api('PUT /connections/{connectionId}/replies', { params, body: { allowed } }),
    {
      // The switch holds its new position until the list agrees.
      onSuccess: () => refetch(),
    },
  );
  const disconnect = useWrite(() => api('DELETE /connections/{connectionId}', { params }), {
    success: 'Google account disconnected',
  });

  async function askToDisconnect() {
    const agreed = await confirm({
      title: `Disconnect ${email}?`,
      message:
        'Its locations stop updating, and their Google data is removed within 30 days. Groups, drafts, sites and orders stay, and reconnecting brings the data back.',
      confirmLabel: 'Disconnect',
      danger: true,
    });
    if (agreed) disconnect.mutate();
  }

  return (
    <Card>
      <Row>
        <Stack gap={4} grow>
          <Row wrap>
            <Text bold>{email}</Text>
            {status === 'active' ? (
              <Badge tone="positive" label="Connected" />
            ) : (
              <Badge tone="warning" label="Access ended" />
            )}
          </Row>
          <Text variant="label" tone="muted">
            {count !== undefined && `${plural(count, 'location')} · `}Added {formatDate(createdAt)}
          </Text>
        </Stack>
        {canManage && (
          <Menu
            label={`Actions for ${email}`}
            items={[
              {
                label: 'Disconnect',
                icon: Unplug,
                danger: true,
                write: true,
                onPress: askToDisconnect,
              },
            ]}
          />
        )}
      </Row>
      {status === 'reconnect' && (
        <Banner
          tone="warning"
          message={`No new data arrives until this account is reconnected.${purgeAt ? ` Its Google data will be removed on ${formatDate(purgeAt)}.` : ''}`}
          action={
            canManage
              ? {
                  label: 'Reconnect',
                  write: true,
                  busy: reconnect.isPending,
                  onPress: () => reconnect.mutate(),
                }
              : undefined
          }
        />
      )}
      <Divider />
      <Switch
        write
        label="Allow replies"
        description={
          repliesAllowedAt
            ? `Allowed since ${formatDate(repliesAllowedAt)}. Replies that you send are posted to Google; nothing else is ever changed.`
            : 'While this is off, nothing at all is written to Google.'
        }
        disabled={!canManage}
        value={allow.isPending ? allow.variables : !!repliesAllowedAt}
        onChange={(allowed) => allow.isPending || allow.mutate(allowed)}
      />
    </Card>
  );
}
