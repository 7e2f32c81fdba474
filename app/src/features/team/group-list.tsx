import { MAX_LIST_BYTES, type GroupMatch } from '@local-seo/core/api/team';
import { AppError } from '@local-seo/core/errors';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import type { SlotProps } from '../../navigation/feature';
import { pickFile } from '../../platform/files';
import { plural } from '../../platform/format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { TextField } from '../../ui/field';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { api } from './queries';

const MAX_LINES_SHOWN = 100;
const listTypes = [
  'text/*',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export function GroupListButton({ locationIds, onChange }: SlotProps['groupEditor']) {
  const [open, setOpen] = useState(false);
  function add(matched: string[]) {
    onChange([...new Set([...locationIds, ...matched])]);
    setOpen(false);
  }
  return (
    <>
      <Button
        write
        icon={ClipboardList}
        label="Fill from a list"
        onPress={() => setOpen(true)}
        style={{ alignSelf: 'flex-start' }}
      />
      {open && <ListSheet onAdd={add} onClose={() => setOpen(false)} />}
    </>
  );
}

async function matchFile() {
  const file = await pickFile(listTypes);
  if (!file) return undefined;
  if (file.size > MAX_LIST_BYTES)
    throw new AppError('too_large', `The file is larger than ${MAX_LIST_BYTES / 2 ** 20} MB.`);
  return api('POST /groups/match', { body: { file: await file.base64() } });
}

function ListSheet({ onAdd, onClose }: { onAdd: (ids: string[]) => void; onClose: () => void }) {
  const [text, setText] = useState('');
  const [match, setMatch] = useState<GroupMatch>();
  const options = { refresh: false, onSuccess: setMatch };
  const pasted = useWrite(() => api('POST /groups/match', { body: { text } }), options);
  const uploaded = useWrite(matchFile, options);

  const footer = match ? (
    <>
      <Button label="Back" onPress={() => setMatch(undefined)} />
      <Button
        variant="primary"
        label={`Add ${plural(match.locationIds.length, 'location')}`}
        disabled={match.locationIds.length === 0}
        onPress={() => onAdd(match.locationIds)}
      />
    </>
  ) : (
    <>
      <Button
        write
        icon={Upload}
        label="Upload a file"
        busy={uploaded.isPending}
        onPress={() => uploaded.mutate()}
      />
      <Button
        write
        variant="primary"
        label="Preview"
        disabled={!text.trim()}
        busy={pasted.isPending}
        onPress={() => pasted.mutate()}
      />
    </>
  );
  return (
    <Sheet open title="Fill from a list" dirty={!!text.trim()} onClose={onClose} footer={footer}>
      {match ? (
        <Preview match={match} />
      ) : (
        <TextField
          label="Store codes or names"
          hint="One on each line, or a CSV or Excel file with a “Store code” or “Business name” column."
          multiline
          autoFocus
          autoCapitalize="none"
          value={text}
          onChangeText={setText}
        />
      )}
    </Sheet>
  );
}

function Preview({ match: { lines } }: { match: GroupMatch }) {
  const missed = lines.filter(({ fits }) => fits.length !== 1);
  const shown = [...missed, ...lines.filter(({ fits }) => fits.length === 1)].slice(
    0,
    MAX_LINES_SHOWN,
  );
  const outcome = (fits: string[]) =>
    fits.length === 1
      ? `Matches ${fits[0]}`
      : `Left out: ${fits.length > 0 ? `it could be ${fits.join(' or ')}` : 'no location fits'}`;
  return (
    <>
      <Banner
        tone={missed.length > 0 || lines.length === 0 ? 'warning' : 'positive'}
        message={`${lines.length - missed.length} of ${plural(lines.length, 'line')} matched.`}
      />
      <Card flush>
        {shown.map(({ text, fits }, index) => (
          <ListRow key={index} title={text} subtitle={outcome(fits)} />
        ))}
      </Card>
      {lines.length > shown.length && (
        <Text tone="muted">And {plural(lines.length - shown.length, 'more line')}.</Text>
      )}
    </>
  );
}
