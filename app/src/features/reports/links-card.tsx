import type { ReportLink } from '@local-seo/core/api/reports';
import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { formatAgo, formatDate, formatRange, plural } from '../../platform/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { copyText } from '../../ui/copy';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Menu } from '../../ui/select';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { LinkSheet } from './link-sheet';
import { api, useClient } from './queries';

function LinkRow({ id, name, subject, range, days, url, expiresAt, lastOpenedAt }: ReportLink) {
  const revoke = useWrite(
    () => api('DELETE /report-links/{reportLinkId}', { params: { reportLinkId: id } }),
    { success: 'Link revoked' },
  );

  async function askToRevoke() {
    const question = {
      title: `Revoke the link for ${name}?`,
      message: 'It stops working at once.',
    };
    if (await confirm({ ...question, confirmLabel: 'Revoke', danger: true })) revoke.mutate();
  }

  const period = range ? formatRange(range) : `Latest ${plural(days ?? 0, 'day')}`;
  const actions = [
    !!url && { label: 'Copy link', icon: Copy, onPress: () => copyText(url, 'Link') },
    { label: 'Revoke', icon: Link2Off, write: true, danger: true, onPress: askToRevoke },
  ];
  return (
    <ListRow
      title={name}
      subtitle={`${subject} · ${period}`}
      actions={<Menu label={`Actions for ${name}`} items={actions} />}
    >
      <Text variant="label" tone="muted">
        {lastOpenedAt ? `Opened ${formatAgo(lastOpenedAt)}` : 'Not opened yet'} · Expires{' '}
        {formatDate(expiresAt)}
      </Text>
    </ListRow>
  );
}

export function LinksCard() {
  // The addresses are secrets, so they are not saved on the device.
  const links = useQuery({ ...api.query('GET /report-links'), meta: { persist: false } });
  const chosen = useClient();
  const [isOpen, setOpen] = useState(false);
  const subtitle = chosen
    ? `A read-only page about ${chosen.name} alone. It needs no sign-in.`
    : 'A read-only page for one client. First choose their group or location at the top.';
  const create = (
    <Button write icon={Plus} label="New link" disabled={!chosen} onPress={() => setOpen(true)} />
  );
  return (
    <>
      <QueryView query={links}>
        {(list) => (
          <Card flush title="Client links" subtitle={subtitle} action={create}>
            {list.map((link) => (
              <LinkRow key={link.id} {...link} />
            ))}
          </Card>
        )}
      </QueryView>
      {isOpen && chosen && <LinkSheet {...chosen} onClose={() => setOpen(false)} />}
    </>
  );
}
