import type { Piece } from '@local-seo/core/api/growth';
import { useState } from 'react';

import { useParams } from '../../navigation/go';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { ExternalLink } from '../../ui/external-link';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { describePiece } from './content-section';
import { LineNotes, StateBadge } from './line-status';
import { MessageSheet } from './message-sheet';
import { api, usePiece } from './queries';

const nextSteps: Partial<Record<Piece['state'], string>> = {
  briefed: 'We will tell you when the draft is ready.',
  changesRequested: 'We will tell you when the new draft is ready.',
  approved: 'Our staff publish it next.',
};

function Review({ piece: { id, revision, site } }: { piece: Piece }) {
  const [isAsking, setAsking] = useState(false);
  const review = (changes: string | null) =>
    api('POST /growth/content/{lineId}/review', {
      params: { lineId: id },
      body: { revision, changes },
    });
  const approve = useWrite(() => review(null), { success: 'Draft approved' });
  async function askToApprove() {
    const message = `Our staff will publish it on ${site} as it stands.`;
    if (await confirm({ title: 'Approve this draft?', message, confirmLabel: 'Approve' })) {
      approve.mutate();
    }
  }
  if (!useCan('manager')) {
    return (
      <Text variant="label" tone="muted">
        Only an owner or a manager can approve a draft.
      </Text>
    );
  }
  return (
    <Row wrap>
      <Button
        write
        label="Ask for changes"
        onPress={() => setAsking(true)}
        style={{ flexGrow: 1 }}
      />
      <Button
        write
        variant="primary"
        label="Approve draft"
        busy={approve.isPending}
        onPress={askToApprove}
        style={{ flexGrow: 1 }}
      />
      {isAsking && (
        <MessageSheet
          title="Ask for changes"
          label="What should change?"
          send={review}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}

function PieceCards({ piece }: { piece: Piece }) {
  const { state, isActive, url, brief, draft, revision, reply } = piece;
  return (
    <>
      <Row wrap>
        <StateBadge state={state} isStopped={!isActive} />
        <Text variant="label" tone="muted">
          {isActive && nextSteps[state]}
        </Text>
      </Row>
      {!!url && <ExternalLink url={url} />}
      <LineNotes line={piece} isStopped={!isActive} />
      {!!reply && (
        <Card title="The changes that you asked for">
          <Text selectable>{reply}</Text>
        </Card>
      )}
      {!!draft && (
        <Card title={revision > 1 ? `Draft ${revision}` : 'Draft'}>
          <Text selectable>{draft}</Text>
        </Card>
      )}
      <Card title="Your brief">
        <Text selectable>{brief}</Text>
      </Card>
    </>
  );
}

export function PieceScreen() {
  const query = usePiece(useParams('Piece').lineId);
  const piece = query.data;
  return (
    <Screen
      narrow
      title={piece?.title}
      subtitle={piece && describePiece(piece)}
      footer={piece?.state === 'draft' && piece.isActive && <Review piece={piece} />}
    >
      <LastUpdated query={query} />
      <QueryView query={query}>{(data) => <PieceCards piece={data} />}</QueryView>
    </Screen>
  );
}
