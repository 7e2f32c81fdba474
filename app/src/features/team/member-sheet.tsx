import { accessSchema, type Access, type Member } from '@local-seo/core/api/team';

import { useMe } from '../../platform/session';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { FormError, useForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { toast } from '../../ui/toast';
import { useWrite } from '../../ui/use-write';
import { AccessFields } from './access-fields';
import { api } from './queries';

export const nameOf = ({ name, email }: Member) => name ?? email ?? 'Member without a name';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const params = { userId: member.userId };
  const isMe = useMe().user.id === member.userId;
  const form = useForm<Access, Access>({
    schema: accessSchema,
    initial: { role: member.role, groupIds: member.groupIds },
    async submit(body) {
      await api('PUT /members/{userId}', { params, body });
      toast('Access changed');
      onClose();
    },
  });
  const remove = useWrite(() => api('DELETE /members/{userId}', { params }), {
    success: 'Member removed',
    onSuccess: onClose,
  });

  async function askToRemove() {
    const agreed = await confirm({
      title: `Remove ${nameOf(member)}?`,
      message:
        'They lose access at once, with their API tokens. If they connected their own Google account here, it is disconnected.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (agreed) remove.mutate();
  }

  function change({ role, groupIds }: Access) {
    form.set('role', role);
    form.set('groupIds', groupIds);
  }

  return (
    <Sheet
      open
      title={nameOf(member)}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <>
          {!isMe && (
            <Button
              write
              variant="danger"
              label="Remove"
              busy={remove.isPending}
              onPress={askToRemove}
            />
          )}
          <Button write variant="primary" label="Save" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <AccessFields value={form.values} onChange={change} error={form.errors.groupIds} />
      <FormError form={form} />
    </Sheet>
  );
}
