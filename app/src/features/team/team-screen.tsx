import type { Member } from '@local-seo/core/api/team';
import { useQuery } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { go } from '../../navigation/go';
import { formatDate } from '../../platform/format';
import { switchWorkspace, useCan, useMe } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { useDescribeAccess } from './access-fields';
import { InviteSheet } from './invite-sheet';
import { MemberSheet, nameOf } from './member-sheet';
import { NameSheet } from './name-sheet';
import { api } from './queries';
import { roleWording } from './role-wording';

export function TeamScreen() {
  const { user, workspace } = useMe();
  const isOwner = useCan('owner');
  const seesMembers = useCan('responder');
  const members = useQuery({ ...api.query('GET /members'), enabled: seesMembers });
  const describe = useDescribeAccess();
  const [open, setOpen] = useState<'invite' | 'rename' | Member>();
  const close = () => setOpen(undefined);
  const owners = members.data?.filter(({ role }) => role === 'owner').length ?? 0;

  return (
    <Screen narrow>
      <Card
        title={workspace.name}
        subtitle={`Your role: ${roleWording[workspace.role].label}${workspace.limited ? ', for some locations' : ''}`}
        action={isOwner && <Button write label="Rename" onPress={() => setOpen('rename')} />}
      />
      {seesMembers && (
        <QueryView query={members}>
          {(list) => (
            <Card
              flush
              title="Members"
              action={
                isOwner && (
                  <Button
                    write
                    variant="primary"
                    icon={UserPlus}
                    label="Invite"
                    onPress={() => setOpen('invite')}
                  />
                )
              }
            >
              {list.map((member) => (
                <ListRow
                  key={member.userId}
                  title={nameOf(member) + (member.userId === user.id ? ' (you)' : '')}
                  subtitle={member.email === nameOf(member) ? null : member.email}
                  onPress={isOwner ? () => setOpen(member) : undefined}
                >
                  <Text variant="label" tone="muted">
                    {describe(member)}
                  </Text>
                </ListRow>
              ))}
            </Card>
          )}
        </QueryView>
      )}
      {isOwner && <OpenInvitations />}
      {(!isOwner || owners > 1) && <LeaveButton name={workspace.name} />}

      {open === 'invite' && <InviteSheet onClose={close} />}
      {open === 'rename' && (
        <NameSheet
          title="Rename workspace"
          hint="Members see it, and so do the people that you invite."
          submitLabel="Save"
          name={workspace.name}
          onSubmit={(body) => api('PATCH /workspace', { body }).then(close)}
          onClose={close}
        />
      )}
      {typeof open === 'object' && <MemberSheet member={open} onClose={close} />}
    </Screen>
  );
}

function OpenInvitations() {
  const invitations = useQuery(api.query('GET /invitations')).data ?? [];
  const describe = useDescribeAccess();
  const withdraw = useWrite(
    (invitationId: string) =>
      api('DELETE /invitations/{invitationId}', { params: { invitationId } }),
    {
      success: 'Invitation withdrawn',
    },
  );
  if (invitations.length === 0) return null;
  return (
    <Card flush title="Open invitations">
      {invitations.map((invitation) => (
        <ListRow
          key={invitation.id}
          title={invitation.name}
          subtitle={`${describe(invitation)} · Until ${formatDate(invitation.expiresAt)}`}
          actions={
            <Button
              write
              variant="quiet"
              label="Withdraw"
              onPress={() => withdraw.mutate(invitation.id)}
            />
          }
        />
      ))}
    </Card>
  );
}

function LeaveButton({ name }: { name: string }) {
  const leave = useWrite(() => api('POST /workspace/leave').then(() => switchWorkspace(null)), {
    success: `You left ${name}`,
    onSuccess: () => go('Dashboard'),
  });
  async function askToLeave() {
    const agreed = await confirm({
      title: `Leave ${name}?`,
      message:
        'You need a new invitation to come back. If you connected your own Google account here, it is disconnected.',
      confirmLabel: 'Leave',
      danger: true,
    });
    if (agreed) leave.mutate();
  }
  return (
    <Button
      write
      variant="danger"
      label="Leave this workspace"
      busy={leave.isPending}
      onPress={askToLeave}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}
