import type { Review, ReviewDetail as Detail } from '@local-seo/core/api/reviews';
import { hasRole } from '@local-seo/core/roles';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useRef, useState } from 'react';

import { formatDate } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { QueryView } from '../../ui/query-view';
import { Select } from '../../ui/select';
import { SkeletonRows } from '../../ui/skeleton';
import { Row, Stack } from '../../ui/stack';
import { Stars } from '../../ui/stars';
import { Text } from '../../ui/text';
import { refreshAfterWrite, useWrite } from '../../ui/use-write';
import { useGroups } from '../locations/queries';
import { useDeviceDraft } from './device-drafts';
import { api, show, showInLists, useReview, useTeam } from './queries';
import { ReplyCard, UnsentCard } from './reply-card';
import { ReplyEditor } from './reply-editor';
import { authorOf } from './wording';

function Assignee({ review }: { review: Review }) {
  const groups = useGroups().data ?? [];
  const sees = (groupIds: string[] | null) =>
    !groupIds ||
    groups.some(
      ({ id, locationIds }) => groupIds.includes(id) && locationIds.includes(review.locationId),
    );
  const able = useTeam().filter(
    ({ role, groupIds }) => hasRole(role, 'responder') && sees(groupIds),
  );
  const assign = useWrite(
    (userId: string | null) =>
      api('PUT /reviews/{reviewId}/assignee', {
        params: { reviewId: review.id },
        body: { userId },
      }),
    { onSuccess: show },
  );
  if (able.length < 2 && !review.assignee) return null;
  const people = new Map(
    able.map(({ userId, name, email }) => [userId, name ?? email ?? 'A member']),
  );
  if (review.assignee) people.set(review.assignee.userId, review.assignee.name);
  const options = [...people].map(([value, label]) => ({ value, label }));
  return (
    <Select<string | null>
      filter
      label="Assigned to"
      options={[{ value: null, label: 'Unassigned' }, ...options]}
      value={review.assignee?.userId ?? null}
      disabled={assign.isPending}
      onChange={assign.mutate}
    />
  );
}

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
  const isWriting = canRespond && !isSending && (hasDraft || !!editing || (!reply && !removedAt));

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

export const ReviewDetail = ({ reviewId }: { reviewId: string }) => (
  <QueryView query={useReview(reviewId)} skeleton={<SkeletonRows rows={2} height={160} />}>
    {(review) => <Conversation review={review} />}
  </QueryView>
);
