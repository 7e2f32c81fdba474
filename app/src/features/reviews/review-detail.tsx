import type { Review, ReviewDetail as Detail } from '@local-seo/core/api/reviews';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { formatDate } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { QueryView } from '../../ui/query-view';
import { SkeletonRows } from '../../ui/skeleton';
import { Row, Stack } from '../../ui/stack';
import { Stars } from '../../ui/stars';
import { Text } from '../../ui/text';
import { refreshAfterWrite } from '../../ui/use-write';
import { Assignee } from './assignee';
import { useDeviceDraft } from './device-drafts';
import { showInLists, useReview } from './queries';
import { ReplyCard, UnsentCard } from './reply-card';
import { ReplyEditor } from './reply-editor';
import { authorOf } from './wording';

function ReviewCard({ review, canRespond }: { review: Review; canRespond: boolean }) {
  const [isTranslated, setTranslated] = useState(false);
  const { rating, text, translation, editedAt } = review;
  return (
    <Card
      title={authorOf(review)}
      subtitle={review.business.name}
      action={canRespond && <Assignee review={review} />}
    >
      <Row wrap>
        {rating !== null && <Stars rating={rating} size={18} />}
        <Text variant="label" tone="muted">
          {formatDate(review.createdAt)}
          {editedAt && ` · edited ${formatDate(editedAt)}`}
        </Text>
      </Row>
      <Text selectable tone={text ? 'text' : 'muted'}>
        {text ?? 'Left a rating without text'}
      </Text>
      {!!translation && (
        <Stack gap={4} align="flex-start">
          {isTranslated && (
            <Text selectable tone="muted">
              Translated by Google: {translation}
            </Text>
          )}
          <Button
            variant="quiet"
            icon={Languages}
            label={isTranslated ? 'Hide translation' : 'Show translation'}
            onPress={() => setTranslated(!isTranslated)}
          />
        </Stack>
      )}
    </Card>
  );
}

function Conversation({ review }: { review: Detail }) {
  const { draft, reply, removedAt } = review;
  const canRespond = useCan('responder');
  const typed = useDeviceDraft(review.id);
  /** Set while the editor is held open, to the version of the reply that it began from. */
  const [editing, setEditing] = useState<{ version?: string }>();
  const isSending = draft?.state === 'sending';
  const hasDraft = (typed ?? draft?.text ?? '').trim() !== '';
  const isUnfinished = !isSending && (hasDraft || (!reply && !removedAt));
  const isWriting = canRespond && (!!editing || isUnfinished);

  useEffect(() => showInLists(review), [review]);
  const wasSending = useRef(isSending);
  useEffect(() => {
    if (wasSending.current && !isSending) refreshAfterWrite();
    wasSending.current = isSending;
  }, [isSending]);

  return (
    <>
      {!!removedAt && (
        <Banner
          tone="warning"
          title="Removed from Google"
          message={`We noticed on ${formatDate(removedAt)}. Its writer or Google took it down, and it no longer counts in your figures.`}
        />
      )}
      <ReviewCard review={review} canRespond={canRespond} />
      {reply && (
        <ReplyCard
          review={review}
          reply={reply}
          onEdit={
            canRespond && !isWriting && !isSending && !removedAt
              ? () => setEditing({ version: reply.version })
              : undefined
          }
        />
      )}
      {isWriting ? (
        <ReplyEditor
          review={review}
          editedVersion={editing?.version}
          onType={() => setEditing(editing ?? {})}
          onDone={() => setEditing(undefined)}
        />
      ) : (
        draft && typed !== '' && <UnsentCard draft={draft} />
      )}
      {!canRespond && !reply && (
        <Text variant="label" tone="muted">
          Viewers can read reviews but not reply. An owner can change your role.
        </Text>
      )}
    </>
  );
}

interface Props {
  reviewId: string;
  /** Shown below it. */
  children?: (review: Review) => ReactNode;
}

export const ReviewDetail = ({ reviewId, children }: Props) => (
  <QueryView query={useReview(reviewId)} skeleton={<SkeletonRows rows={2} height={160} />}>
    {(review) => (
      <>
        <Conversation review={review} />
        {children?.(review)}
      </>
    )}
  </QueryView>
);
