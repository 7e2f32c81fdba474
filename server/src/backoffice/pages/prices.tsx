/** @jsxImportSource hono/jsx */
import { found } from '@local-seo/core/errors';
import { formatMoney, moneyInput, parseMoney } from '@local-seo/core/money';
import { buyPlatforms, products, productWords } from '@local-seo/core/orders';

import { currencyOf, readPrice, setPrice } from '../../features/orders/catalogue';
import { Field, Form, Tick } from '../ui/form';
import { Layout } from '../ui/layout';
import { Badge, Card } from '../ui/parts';
import { act, fieldError, show, textOf, type Change, type Office, type Page } from '../visit';

const MAX_UNIT_CENTS = 10_000_000;

const platformNames = { web: 'Web', ios: 'iOS', android: 'Android' };

const pricesPage: Page = async ({ deps }) => {
  const prices = await Promise.all(
    products.map((product) => readPrice(deps, deps.db.system, product)),
  );
  return (
    <Layout title="Prices">
      {!deps.square && <p class="notice warning">Square is not set up, so nothing is on sale.</p>}
      <p class="muted">
        A product without a price is not on sale. Orders that are already paid keep their price.
      </p>
      <div class="columns pairs">
        {prices.map(({ product, unitCents, currency, platforms = buyPlatforms }) => {
          const { name, unit } = productWords[product];
          const isOnSale = deps.square && unitCents !== null && platforms.length > 0;
          const badge = (
            <Badge tone={isOnSale ? 'positive' : 'muted'}>
              {isOnSale ? 'On sale' : 'Not on sale'}
            </Badge>
          );
          return (
            <Card title={name} actions={badge}>
              <Form action={`/prices/${product}`} stacked>
                <Field
                  name="price"
                  label={`Price per ${unit}, in ${currency}`}
                  inputmode="decimal"
                  value={unitCents === null ? '' : moneyInput(unitCents, currency)}
                />
                <div class="row" role="group" aria-label="Show Buy on">
                  <span class="muted">Show Buy on</span>
                  {buyPlatforms.map((platform) => (
                    <Tick
                      name="platforms"
                      value={platform}
                      label={platformNames[platform]}
                      checked={platforms.includes(platform)}
                    />
                  ))}
                </div>
                <button>Save</button>
              </Form>
            </Card>
          );
        })}
      </div>
    </Layout>
  );
};

const save: Change = async ({ deps, http }, tx, form) => {
  const product = found(
    products.find((name) => name === http.req.param('product')),
    'product',
  );
  const currency = currencyOf(deps);
  const words = (cents: number | null) =>
    cents === null ? 'no price' : formatMoney(cents, currency);
  const typed = textOf(form, 'price');
  const unitCents = typed ? parseMoney(typed, currency) : null;
  if (typed && (!unitCents || unitCents > MAX_UNIT_CENTS)) {
    throw fieldError('price', `Enter an amount from ${words(1)} to ${words(MAX_UNIT_CENTS)}.`);
  }
  const platforms = buyPlatforms.filter((platform) => form.getAll('platforms').includes(platform));
  const before = await readPrice(deps, tx, product);
  await setPrice(deps, tx, product, { unitCents, platforms });
  const where = platforms.map((platform) => platformNames[platform]).join(', ') || 'no platform';
  return {
    summary: `Set ${productWords[product].name} to ${words(unitCents)} (was ${words(before.unitCents)}), with Buy on ${where}`,
    next: '/prices',
  };
};

export function addPrices(office: Office) {
  office.get('/prices', show(pricesPage));
  office.post('/prices/:product', act(pricesPage, save));
}
