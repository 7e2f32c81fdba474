import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { formatDate, formatRelative } from '../../platform/format';
import { serverAddress } from '../../platform/server-address';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { ExternalLink } from '../../ui/external-link';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { NameSheet } from './name-sheet';
import { api } from './queries';
import { ShownOnce } from './shown-once';

export function ApiTokensScreen() {
  const tokens = useQuery(api.query('GET /api-tokens'));
  const [open, setOpen] = useState<'new' | { token: string }>();
  const close = () => setOpen(undefined);
  const revoke = useWrite(
    (apiTokenId: string) => api('DELETE /api-tokens/{apiTokenId}', { params: { apiTokenId } }),
    { success: 'Token revoked' },
  );

  async function askToRevoke(id: string, name: string) {
    const question = {
      title: `Revoke ${name}?`,
      message: 'Whatever uses it stops working at once.',
    };
    if (await confirm({ ...question, confirmLabel: 'Revoke', danger: true })) revoke.mutate(id);
  }

  return (
    <Screen narrow>
      <Card
        title="Your figures, in your own tools"
        action={
          <Button
            write
            variant="primary"
            icon={Plus}
            label="New token"
            onPress={() => setOpen('new')}
          />
        }
      >
        <Text tone="muted">
          A token reads what you can see in this workspace, and can change nothing. Send it as
          “Authorization: Bearer”.
        </Text>
        <ExternalLink
          url={`${serverAddress()}/api/openapi.json`}
          label="The API’s OpenAPI document"
        />
      </Card>
      <QueryView query={tokens}>
        {(list) =>
          list.length > 0 && (
            <Card flush>
              {list.map(({ id, name, createdAt, lastUsedAt }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={`Made ${formatDate(createdAt)} · ${lastUsedAt ? `Used ${formatRelative(lastUsedAt)}` : 'Never used'}`}
                  actions={
                    <Button
                      write
                      variant="quiet"
                      label="Revoke"
                      onPress={() => askToRevoke(id, name)}
                    />
                  }
                />
              ))}
            </Card>
          )
        }
      </QueryView>
      {open === 'new' && (
        <NameSheet
          title="New API token"
          hint="The tool that will use it."
          submitLabel="Make token"
          onSubmit={(body) => api('POST /api-tokens', { body }).then(setOpen)}
          onClose={close}
        />
      )}
      {typeof open === 'object' && (
        <Sheet open title="Your new token" onClose={close}>
          <ShownOnce
            label="Token"
            value={open.token}
            hint="Keep it like a password. It is not shown again."
          />
        </Sheet>
      )}
    </Screen>
  );
}
