import type { Listing } from '@local-seo/core/api/growth';
import { detailNames, type LineState } from '@local-seo/core/growth';
import { describeAddress, type ListingDetails } from '@local-seo/core/growth-forms';
import { useState } from 'react';

import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ExternalLink } from '../../ui/external-link';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { DetailFacts, Fact } from './facts';
import { LineNotes, StateBadge } from './line-status';
import { MessageSheet } from './message-sheet';
import { PagedCard } from './paged-card';
import { api, type useCitationSet } from './queries';

type CitationSet = NonNullable<ReturnType<typeof useCitationSet>['data']>;

const urgency: LineState[] = ['needsYou', 'mismatch', 'live', 'submitted', 'queued', 'rejected'];

function Differences({ listing, details }: { listing: Listing; details: ListingDetails }) {
  const backgroundColor = useColors().canvas;
  const ours = { name: details.name, address: describeAddress(details), phone: details.phone };
  return (['name', 'address', 'phone'] as const).map((key) => {
    const finding = listing.findings?.[key];
    if (!finding || finding.same) return null;
    const label = detailNames[key].toLowerCase();
    return (
      <Row
        key={key}
        gap={12}
        align="flex-start"
        style={{ padding: 12, borderRadius: radius.control, backgroundColor }}
      >
        <Fact label={`Your ${label}`} value={ours[key]} />
        <Fact label={`${listing.title} shows`} value={finding.value} tone="negative" />
      </Row>
    );
  });
}

interface RowProps extends Pick<CitationSet, 'details' | 'order'> {
  listing: Listing;
  onAnswer: () => void;
}

function ListingRow({ listing, details, order, onAnswer }: RowProps) {
  const { title, domain, state, url, reply } = listing;
  const canAnswer = useCan('manager');
  return (
    <Stack
      gap={8}
      role="group"
      aria-label={title}
      style={{ paddingHorizontal: 16, paddingVertical: 12 }}
    >
      <Row gap={12}>
        <Stack gap={0} grow>
          <Text>{title}</Text>
          <Text variant="label" tone="muted">
            {domain}
          </Text>
        </Stack>
        {!!url && <ExternalLink url={url} label="Listing" />}
        <StateBadge state={state} isStopped={!order.isActive} />
      </Row>
      {state === 'mismatch' && <Differences listing={listing} details={details} />}
      <LineNotes line={listing} isStopped={!order.isActive} />
      {!!reply && state !== 'live' && <Text variant="label">You: {reply}</Text>}
      {state === 'needsYou' && order.isActive && canAnswer && (
        <Button write label="Answer" onPress={onAnswer} style={{ alignSelf: 'flex-start' }} />
      )}
    </Stack>
  );
}

/** One location's directories, those that need attention first, and the details that they get. */
export function Listings({ listings, details, order }: CitationSet) {
  const [asked, setAsked] = useState<Listing | null>(null);
  const sorted = [...listings].sort((a, b) => urgency.indexOf(a.state) - urgency.indexOf(b.state));
  return (
    <>
      <Card title={details.name} subtitle="The details that you confirmed for this order">
        <DetailFacts details={details} />
      </Card>
      <PagedCard
        label="directories"
        items={sorted}
        textsOf={({ title, domain }) => [title, domain]}
        statesOf={({ state }) => [state]}
      >
        {(listing) => (
          <ListingRow {...{ listing, details, order }} onAnswer={() => setAsked(listing)} />
        )}
      </PagedCard>
      {asked && (
        <MessageSheet
          title={asked.title}
          question={asked.note}
          label="Your answer"
          hint="Our staff read this. Never send a password."
          onClose={() => setAsked(null)}
          send={(message) =>
            api('POST /growth/listings/{lineId}/answer', {
              params: { lineId: asked.id },
              body: { message },
            })
          }
        />
      )}
    </>
  );
}
