import type { Account } from '@local-seo/core/api/account';
import { useState } from 'react';

import { go } from '../../navigation/go';
import { plural } from '../../platform/format';
import { forgetUser } from '../../platform/identity';
import { switchWorkspace } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { TextField } from '../../ui/field';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Checkbox } from '../../ui/toggles';
import { useWrite } from '../../ui/use-write';
import { api, useAccount } from './queries';

const consequences = [
  'Open checkouts are cancelled, and work that has not been delivered is refunded.',
  'Our access to your Google and Apple accounts is revoked. Your Business Profiles and posted replies stay as they are.',
  'Your workspaces go, with their locations, drafts, sites and orders. Fixes stay on your websites, but can no longer be undone from here.',
  'We keep only payment amounts, dates and Square’s references, tied to no person.',
];

export const DeleteAccountScreen = () => (
  <Screen narrow>
    <Card title="This cannot be undone">
      {consequences.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </Card>
    <QueryView query={useAccount()}>
      {({ sharedWorkspaces }) => <Confirmation sharedWorkspaces={sharedWorkspaces} />}
    </QueryView>
  </Screen>
);

function Confirmation({ sharedWorkspaces }: Pick<Account, 'sharedWorkspaces'>) {
  const [typed, setTyped] = useState('');
  const [agreed, setAgreed] = useState<string[]>([]);
  const handOver = useWrite(switchWorkspace, { refresh: false, onSuccess: () => go('Team') });
  const remove = useWrite(
    () =>
      api('POST /account/delete', { body: { confirm: 'delete', sharedWorkspaceIds: agreed } }).then(
        forgetUser,
      ),
    { success: 'Your account is deleted', refresh: false, onSuccess: () => go('Dashboard') },
  );
  const isReady =
    typed.trim().toLowerCase() === 'delete' &&
    sharedWorkspaces.every(({ id }) => agreed.includes(id));

  return (
    <>
      {sharedWorkspaces.map(({ id, name, members }) => (
        <Card
          key={id}
          title={name}
          subtitle={`You are its only owner, with ${plural(members - 1, 'other member')}. Make one of them an owner, or delete it too.`}
        >
          <Button
            write
            label="Hand it over"
            onPress={() => handOver.mutate(id)}
            style={{ alignSelf: 'flex-start' }}
          />
          <Checkbox
            label={`Delete ${name} for everyone`}
            value={agreed.includes(id)}
            onChange={(isTicked) =>
              setAgreed(isTicked ? [...agreed, id] : agreed.filter((other) => other !== id))
            }
          />
        </Card>
      ))}
      <Card>
        <TextField
          label="Type “delete” to confirm"
          autoCapitalize="none"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
        <Button
          write
          variant="danger"
          label="Delete my account"
          disabled={!isReady}
          busy={remove.isPending}
          onPress={() => remove.mutate()}
          style={{ alignSelf: 'flex-start' }}
        />
      </Card>
    </>
  );
}
