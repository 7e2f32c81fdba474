import { linksOrderSchema, MAX_LINKS_PER_PAGE, MAX_TARGETS } from '@local-seo/core/growth-forms';

import { plural } from '../../platform/format';
import { Banner } from '../../ui/banner';
import { TextField } from '../../ui/field';
import { Select } from '../../ui/select';
import { buyPlatform as platform } from '../orders/queries';
import { EntryCards } from './entry-cards';
import { OrderScreen, siteOptions, useOrderForm, WithSites, type SiteChoice } from './order-form';
import { PAID_LINKS } from './product-card';
import { api } from './queries';

const blank = { url: '', links: 1, anchor: '' };

const amounts = Array.from({ length: MAX_LINKS_PER_PAGE }, (_, index) => ({
  value: index + 1,
  label: plural(index + 1, 'link'),
}));

function LinksForm(choice: SiteChoice) {
  const form = useOrderForm({
    schema: linksOrderSchema,
    initial: { siteId: choice.siteId, targets: [{ ...blank, url: '/' }] },
    order: (body) => api('POST /growth/links', { body: { ...body, platform } }),
  });
  const quantity = form.values.targets.reduce((sum, { links }) => sum + links, 0);
  return (
    <OrderScreen product="authority" quantity={quantity} form={form}>
      <Banner message={PAID_LINKS} />
      <Select label="Website" options={siteOptions(choice)} {...form.choice('siteId')} />
      <EntryCards
        noun="target page"
        name="targets"
        blank={blank}
        most={MAX_TARGETS}
        errors={form.errors}
        {...form.choice('targets')}
      >
        {(fields) => (
          <>
            <TextField
              label="Page"
              hint="Its address, or a path such as /services. The home page is /."
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              {...fields.text('url')}
            />
            <Select label="Links to this page" options={amounts} {...fields.choice('links')} />
            <TextField
              label="Anchor text (optional)"
              hint="The publisher has the last word on it."
              {...fields.text('anchor')}
            />
          </>
        )}
      </EntryCards>
    </OrderScreen>
  );
}

export const BuyLinksScreen = () => <WithSites>{(choice) => <LinksForm {...choice} />}</WithSites>;
