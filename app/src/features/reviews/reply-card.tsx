import type { Review } from '@local-seo/core/api/reviews';
import Pencil from 'lucide-react-native/icons/pencil';

import { messageOf } from '../../platform/api';
import { formatDate } from '../../platform/format';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { refreshAfterWrite, useWrite } from '../../ui/use-write';
import { useConsent } from './consent';
import { api, show } from './queries';
import { draftLabels, replyLabels } from './wording';

interface Props {
  review: Review;
  reply: NonNullable<Review['reply']>;
  /** Without it, the reply can only be read. */
  onEdit: (() => void) | undefined;
}

/** The reply that Google holds. */
export function ReplyCard({ review, reply, onEdit }: Props) {
  const withConsent = useConsent(review);
  const request = { params: { reviewId: review.id }, query: { version: reply.version } };
  const remove = useWrite(
    () => withConsent(() => api('DELETE /reviews/{reviewId}/reply', request)),
    {
      async onSuccess(result) {
        if (!result) return;
        await show(result);
        toast('Reply deleted');
      },
      onError(error) {
        toast(messageOf(error), 'negative');
        refreshAfterWrite();
      },
    },
  );
  async function askToRemove() {
    const question = { title: 'Delete this reply?', message: 'It will be removed from Google.' };
    if (await confirm({ ...question, confirmLabel: 'Delete reply', danger: true })) remove.mutate();
  }
  const reason = reply.violation
    ? ` Its reason: ${reply.violation.toLowerCase().replaceAll('_', ' ')}.`
    : '';

  return (
    <Card
      title="Reply on Google"
      subtitle={formatDate(reply.at)}
      action={<Badge {...replyLabels[reply.state]} />}
    >
      <Text selectable>{reply.text}</Text>
      {reply.state === 'pending' && (
        <Text variant="label" tone="muted">
          Google checks replies before it shows them. That usually takes ten minutes, and can take
          up to 30 days.
        </Text>
      )}
      {reply.state === 'rejected' && (
        <Banner
          tone="negative"
          message={`Google does not show this reply.${reason} Edit it and send it again.`}
        />
      )}
      {onEdit && (
        <Row wrap>
          <Button label="Edit reply" icon={Pencil} onPress={onEdit} />
          <Button
            write
            variant="danger"
            label="Delete"
            busy={remove.isPending}
            onPress={askToRemove}
          />
        </Row>
      )}
    </Card>
  );
}

/** A draft that is on its way, or that the reader may not change. */
export const UnsentCard = ({ draft }: { draft: NonNullable<Review['draft']> }) => (
  <Card
    title="Unsent reply"
    subtitle={draft.by?.name}
    action={<Badge {...draftLabels[draft.state]} />}
  >
    <Text selectable>{draft.text}</Text>
  </Card>
);
