import { firstScreenBytes, FIRST_SCREEN_BUDGET } from './first-screen';

const bytes = firstScreenBytes('dist');
console.log(`JavaScript before the first screen: ${Math.round(bytes / 1000)} KB gzipped`);
if (bytes > FIRST_SCREEN_BUDGET) {
  throw new Error(
    `That is over the budget of ${FIRST_SCREEN_BUDGET / 1000} KB. See "Loading" in docs/app-development.md.`,
  );
}
