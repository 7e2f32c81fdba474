import { contentKindNames, contentKinds, type ContentKind } from '@local-seo/core/growth';
import { contentOrderSchema, MAX_PIECES } from '@local-seo/core/growth-forms';

import { Segmented } from '../../ui/choices';
import { TextField } from '../../ui/field';
import { Select } from '../../ui/select';
import { buyPlatform as platform } from '../orders/queries';
import { EntryCards } from './entry-cards';
import { OrderScreen, siteOptions, useOrderForm, WithSites, type SiteChoice } from './order-form';
import { api } from './queries';

const blank = { kind: 'blog' as ContentKind, title: '', brief: '' };
const kinds = contentKinds.map((value) => ({ value, label: contentKindNames[value] }));

function ContentForm(choice: SiteChoice) {
  const form = useOrderForm({
    schema: contentOrderSchema,
    initial: { siteId: choice.siteId, pieces: [blank] },
    order: (body) => api('POST /growth/content', { body: { ...body, platform } }),
  });
  return (
    <OrderScreen product="content" quantity={form.values.pieces.length} form={form}>
      <Select label="Website" options={siteOptions(choice)} {...form.choice('siteId')} />
      <EntryCards
        noun="piece"
        name="pieces"
        blank={blank}
        most={MAX_PIECES}
        errors={form.errors}
        {...form.choice('pieces')}
      >
        {(fields) => (
          <>
            <Segmented label="Type" options={kinds} {...fields.choice('kind')} />
            <TextField label="Topic or working title" {...fields.text('title')} />
            <TextField
              multiline
              label="Brief"
              hint="Who it is for, what it should say, the towns and search words that matter, and anything to avoid."
              {...fields.text('brief')}
            />
          </>
        )}
      </EntryCards>
    </OrderScreen>
  );
}

export const BuyContentScreen = () => (
  <WithSites>{(choice) => <ContentForm {...choice} />}</WithSites>
);
