import type { SavedReply } from '@local-seo/core/api/reviews';
import { useQuery } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useCan } from '../../platform/session';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useWrite } from '../../ui/use-write';
import { api } from './queries';
import { SavedReplySheet, type SavedReplyDraft } from './saved-reply-sheet';

const PURPOSE = 'Wordings that everyone in the workspace can start a reply from.';

export function SavedRepliesScreen() {
  const query = useQuery(api.query('GET /saved-replies'));
  const canManage = useCan('manager', { wholeWorkspace: true });
  const [open, setOpen] = useState<SavedReplyDraft>();
  const remove = useWrite(
    (savedReplyId: string) =>
      api('DELETE /saved-replies/{savedReplyId}', { params: { savedReplyId } }),
    {
      success: 'Saved reply deleted',
    },
  );
  async function askToRemove({ id, name }: SavedReply) {
    if (await confirm({ title: `Delete “${name}”?`, confirmLabel: 'Delete', danger: true }))
      remove.mutate(id);
  }
  const create = {
    label: 'New saved reply',
    icon: Plus,
    write: true,
    onPress: () => setOpen({ name: '', text: '' }),
  };
  const any = !!query.data?.length;

  return (
    <Screen
      narrow
      subtitle={any ? PURPOSE : undefined}
      actions={any && canManage && <Button variant="primary" {...create} />}
    >
      <QueryView query={query}>
        {(replies) => (
          <Card flush>
            {!any && (
              <EmptyState
                icon={Bookmark}
                title="No saved replies yet"
                message={PURPOSE}
                action={canManage && create}
              />
            )}
            {replies.map((saved) => (
              <ListRow
                key={saved.id}
                title={saved.name}
                subtitle={saved.text}
                {...(canManage && {
                  onPress: () => setOpen(saved),
                  actions: (
                    <IconButton
                      write
                      label={`Delete ${saved.name}`}
                      icon={Trash}
                      onPress={() => askToRemove(saved)}
                    />
                  ),
                })}
              />
            ))}
          </Card>
        )}
      </QueryView>
      {open && <SavedReplySheet saved={open} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
