import { expect, test } from 'vitest';

import { hasLostItsProfile } from './profile-issues';

const phone = { rule: 'phone-mismatch', element: '(503) 555-0142', currentValue: '503.555.0199' };
const street = { rule: 'address-mismatch', element: '12 Main St', currentValue: '9 Oak Street' };
const at = (line) => ({ address: { lines: [line], town: null, region: null, postalCode: null } });

test.each([
  ['the site was mended', phone, { phone: '(503) 555-0142' }, false],
  ['the profile was mended', phone, { phone: '(503) 555-0199' }, false],
  ['only another branch is linked', phone, { phone: '(503) 555-0100' }, true],
  ['the site was mended', street, at('12 Main St'), false],
  ['the profile was mended', street, at('9 Oak St'), false],
  ['only another branch is linked', street, at('3 Elm Rd'), true],
])('where %s (case %#)', (_, issue, profile, isLost) => {
  expect(hasLostItsProfile(issue, [{ country: 'US', ...profile }])).toBe(isLost);
});
