import type { CitationQuote } from '@local-seo/core/api/growth';
import {
  describeAddress,
  listingDetailsSchema,
  type ListingDetails,
} from '@local-seo/core/growth-forms';
import { countUnits } from '@local-seo/core/orders';
import { useMemo, useState } from 'react';
import { z } from 'zod';

import { plural } from '../../platform/format';
import { Button } from '../../ui/button';
import { MultiSelect } from '../../ui/multi-select';
import { QueryView } from '../../ui/query-view';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Checkbox } from '../../ui/toggles';
import { buyPlatform as platform } from '../orders/queries';
import { DetailsSheet } from './details-sheet';
import { DetailFacts } from './facts';
import { OrderScreen, useOrderForm } from './order-form';
import { PagedCard } from './paged-card';
import { api, useCitationQuote } from './queries';

/** More than this many are not ticked for the buyer. */
const FEW_LOCATIONS = 10;

interface Values {
  locationIds: string[];
  edits: Record<string, ListingDetails>;
  skippedIds: number[];
  confirmed: boolean;
}

const problemOf = (details: ListingDetails) =>
  listingDetailsSchema.safeParse(details).error?.issues[0]?.message;

/** The chosen locations, those with a problem first, and the directories that match any of them. */
function orderOf(quote: CitationQuote, { locationIds, edits, skippedIds }: Values) {
  const [ticked, skipped] = [new Set(locationIds), new Set(skippedIds)];
  const counts = quote.lists.map((ids) => ids.filter((id) => !skipped.has(id)).length);
  const locations = quote.locations
    .filter(({ id }) => ticked.has(id))
    .map((location) => {
      const details = edits[location.id] ?? location.details;
      return {
        ...location,
        details,
        count: counts[location.list] ?? 0,
        problem: problemOf(details),
      };
    })
    .sort((a, b) => Number(!!b.problem) - Number(!!a.problem));
  const matching = new Set(
    [...new Set(locations.map(({ list }) => list))].flatMap((list) => quote.lists[list] ?? []),
  );
  const directories = quote.directories.filter(({ id }) => matching.has(id));
  return { locations, directories, directoryIds: [...matching].filter((id) => !skipped.has(id)) };
}

const schemaFor = (quote: CitationQuote) =>
  z.custom<Values>().transform((values, context) => {
    const { locations, directoryIds } = orderOf(quote, values);
    const refuse = (path: keyof Values, message: string) =>
      context.addIssue({ code: 'custom', path: [path], message });
    const [first] = locations;
    if (!first) refuse('locationIds', 'Choose a location.');
    else if (first.problem) refuse('edits', `${first.details.name}: ${first.problem}`);
    else if (directoryIds.length === 0) refuse('skippedIds', 'Choose a directory.');
    else if (!values.confirmed) refuse('confirmed', 'Confirm that the details are correct.');
    return {
      locations: locations.map(({ id, details }) => ({ locationId: id, details })),
      directoryIds,
    };
  });

const Step = ({ title, text }: { title: string; text: string }) => (
  <Stack gap={4}>
    <Text variant="section" heading={2}>
      {title}
    </Text>
    <Text variant="label" tone="muted">
      {text}
    </Text>
  </Stack>
);

function CitationsForm({ quote }: { quote: CitationQuote }) {
  const fresh = quote.locations.filter(({ orderedBefore }) => !orderedBefore).map(({ id }) => id);
  const initial: Values = {
    locationIds: fresh.length > FEW_LOCATIONS ? [] : fresh,
    edits: {},
    skippedIds: [],
    confirmed: false,
  };
  const form = useOrderForm({
    schema: schemaFor(quote),
    initial,
    order: (body) => api('POST /growth/citations', { body: { ...body, platform } }),
  });
  const { values } = form;
  const { locations, directories, directoryIds } = useMemo(
    () => orderOf(quote, values),
    [quote, values],
  );
  const [editedId, setEditedId] = useState<string>();
  const edited = locations.find(({ id }) => id === editedId);
  const leftOut =
    quote.leftOut > 0 ? ` Left out, as closed or without Google data: ${quote.leftOut}.` : '';

  return (
    <OrderScreen
      product="citations"
      quantity={locations.reduce((sum, { count }) => sum + count, 0)}
      form={form}
    >
      <Step title="Locations" text={`They share one checkout.${leftOut}`} />
      <MultiSelect
        noun="locations"
        items={quote.locations.map(({ id, details, orderedBefore }) => ({
          id,
          title: details.name,
          subtitle: describeAddress(details),
          badge: orderedBefore ? 'Ordered before' : undefined,
        }))}
        {...form.choice('locationIds')}
      />
      {locations.length > 0 && (
        <>
          <PagedCard
            label="details"
            subtitle="Directories get exactly these. They cannot be changed after you pay."
            items={locations}
            firstPage={FEW_LOCATIONS}
            textsOf={({ details }) => [details.name, describeAddress(details)]}
          >
            {({ id, details, count, problem }) => (
              <Stack gap={8} style={{ padding: 16 }}>
                <Row>
                  <Stack gap={0} grow>
                    <Text bold>{details.name}</Text>
                    <Text variant="label" tone={problem ? 'negative' : 'muted'}>
                      {problem ?? countUnits('citations', count)}
                    </Text>
                  </Stack>
                  <Button
                    label="Edit"
                    aria-label={`Edit ${details.name}`}
                    onPress={() => setEditedId(id)}
                  />
                </Row>
                <DetailFacts details={details} />
              </Stack>
            )}
          </PagedCard>
          <Step
            title={plural(directories.length, 'matching directory', 'matching directories')}
            text="Matched by country and business category. Untick any that you already have."
          />
          <MultiSelect
            noun="directories"
            items={directories.map(({ id, name, domain }) => ({
              id: String(id),
              title: name,
              subtitle: domain,
            }))}
            value={directoryIds.map(String)}
            onChange={(ids) =>
              form.set(
                'skippedIds',
                directories.flatMap(({ id }) => (ids.includes(String(id)) ? [] : id)),
              )
            }
          />
          <Checkbox
            label="The name, address, phone, website and hours are correct"
            {...form.choice('confirmed')}
          />
        </>
      )}
      {edited && (
        <DetailsSheet
          {...edited}
          onClose={() => setEditedId(undefined)}
          onSave={(details) => {
            form.set('edits', { ...values.edits, [edited.id]: details });
            setEditedId(undefined);
          }}
        />
      )}
    </OrderScreen>
  );
}

export function BuyCitationsScreen() {
  const quote = useCitationQuote();
  if (quote.data?.locations.length) return <CitationsForm quote={quote.data} />;
  const message =
    'Citations need an open location with its Google data. Choose another on the Growth tab.';
  return (
    <Screen narrow>
      <QueryView query={quote}>
        {() => <EmptyState title="Nothing to list" message={message} />}
      </QueryView>
    </Screen>
  );
}
