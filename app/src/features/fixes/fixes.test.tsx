import { AppError } from '@local-seo/core/errors';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { idOf, renderApp, sampleMe } from '../../../test/render-app';

const path = `/seo/${idOf(1)}/fixes`;

const fix = {
  id: idOf(2),
  issueId: idOf(3),
  kind: 'altText',
  pageUrl: 'https://studio.example/caf%C3%A9',
  imageUrl: `https://cdn.example/${'a'.repeat(24)}_wheel.jpg?v=2`,
  before: null,
  after: 'A potter’s wheel',
  liveValue: 'A potter’s wheel',
  state: 'fixed',
  problem: null,
  canUndo: true,
  createdAt: '2026-01-01T00:00:00.000Z',
  verifiedAt: '2026-01-01T00:01:00.000Z',
};

const list = {
  'GET /sites/{siteId}/fixes': { items: [fix], nextCursor: null, counts: { fixed: 1 } },
};

test('undo asks again before it overwrites a value that has changed', async () => {
  const sent = [];
  await renderApp(path, {
    ...list,
    'POST /fixes/{fixId}/undo'({ body }) {
      sent.push(body.overwrite);
      if (!body.overwrite) throw new AppError('live_value_changed', 'It now says “Mine”.');
    },
  });
  await screen.findByText('Alt text of wheel.jpg on /café');
  fireEvent.press(screen.getByText('Undo'));
  fireEvent.press(await screen.findByText('Undo fix'));
  await screen.findByText('It now says “Mine”.');
  expect(sent).toEqual([false]);
  fireEvent.press(screen.getByText('Undo anyway'));
  await waitFor(() => expect(sent).toEqual([false, true]));
});

test('a viewer sees receipts, but no Undo', async () => {
  const me = { ...sampleMe, workspace: { ...sampleMe.workspace, role: 'viewer' } };
  await renderApp(path, list, { me });
  await screen.findByText(fix.after);
  expect(screen.queryByText('Undo')).toBeNull();
});
