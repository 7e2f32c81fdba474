import type { ReportEmail } from '@local-seo/core/api/reports';
import { emailKindNames } from '@local-seo/core/reports';
import { useQuery } from '@tanstack/react-query';
import MailX from 'lucide-react-native/icons/mail-x';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import { formatDate } from '../../platform/format';
import { useMe } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Menu } from '../../ui/select';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { EmailSheet } from './email-sheet';
import { api } from './queries';

function EmailRow({ id, kind, address, subject, nextAt, lastSentAt, problem }: ReportEmail) {
  const own = useMe().user.email?.toLowerCase();
  const params = { reportEmailId: id };
  const sample = useWrite(() => api('POST /report-emails/{reportEmailId}/sample', { params }), {
    success: `Sent to ${own}`,
    refresh: false,
  });
  const stop = useWrite(() => api('DELETE /report-emails/{reportEmailId}', { params }), {
    success: 'Email stopped',
  });

  async function askToStop() {
    const message = `${address} no longer gets it for ${subject}.`;
    const title = `Stop this ${emailKindNames[kind].toLowerCase()}?`;
    if (await confirm({ title, message, confirmLabel: 'Stop', danger: true })) stop.mutate();
  }

  const actions = [
    { label: 'Send me a copy now', icon: Send, write: true, onPress: () => sample.mutate() },
    { label: 'Stop sending', icon: MailX, write: true, danger: true, onPress: askToStop },
  ];
  const sent = lastSentAt ? `Sent ${formatDate(lastSentAt)} · ` : '';
  return (
    <ListRow
      title={address}
      subtitle={`${emailKindNames[kind]} · ${subject}`}
      actions={
        (!!nextAt || address === own) && <Menu label={`Actions for ${address}`} items={actions} />
      }
    >
      <Text variant="label" tone={problem ? 'negative' : 'muted'}>
        {problem ?? sent + (nextAt ? `Next on ${formatDate(nextAt)}` : 'Unsubscribed')}
      </Text>
    </ListRow>
  );
}

export function EmailsCard() {
  const scheduled = useQuery(api.query('GET /report-emails'));
  const [isOpen, setOpen] = useState(false);
  const schedule = <Button write icon={Plus} label="Schedule" onPress={() => setOpen(true)} />;
  const subtitle = scheduled.data?.isSetUp
    ? 'Last month’s PDF on the 5th, or a short digest every Monday.'
    : 'This server sends no email. Its operator can set that up.';
  return (
    <>
      <QueryView query={scheduled}>
        {({ isSetUp, emails }) => (
          <Card flush title="Emails" subtitle={subtitle} action={isSetUp && schedule}>
            {emails.map((email) => (
              <EmailRow key={email.id} {...email} />
            ))}
          </Card>
        )}
      </QueryView>
      {isOpen && <EmailSheet onClose={() => setOpen(false)} />}
    </>
  );
}
