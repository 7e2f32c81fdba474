import { useQuery } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useCan } from '../../platform/session';
import { IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Sheet, usePopover } from '../../ui/sheet';
import { api } from './queries';
import { SavedReplySheet } from './saved-reply-sheet';

export function SavedReplyPicker({
  current,
  onPick,
}: {
  current: string;
  onPick: (text: string) => unknown;
}) {
  const popover = usePopover();
  const query = useQuery(api.query('GET /saved-replies'));
  const canManage = useCan('manager', { wholeWorkspace: true });
  const [isAdding, setAdding] = useState(false);
  const closeThen = (next: () => unknown) => () => {
    popover.sheet.onClose();
    next();
  };
  return (
    <>
      <IconButton {...popover.trigger} label="Saved replies" icon={Bookmark} />
      <Sheet {...popover.sheet} title="Saved replies" flush>
        <QueryView query={query}>
          {(saved) =>
            saved.length === 0 ? (
              <ListRow
                title="No saved replies yet"
                subtitle={canManage ? undefined : 'A manager can add some in Settings.'}
              />
            ) : (
              saved.map(({ id, name, text }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={text}
                  trailing={null}
                  onPress={closeThen(() => onPick(text))}
                />
              ))
            )
          }
        </QueryView>
        {canManage && (
          <ListRow
            icon={Plus}
            title={current.trim() ? 'Save this reply' : 'New saved reply'}
            trailing={null}
            onPress={closeThen(() => setAdding(true))}
          />
        )}
      </Sheet>
      {isAdding && (
        <SavedReplySheet saved={{ name: '', text: current }} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
