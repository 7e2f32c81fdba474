import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { allReviews, history, onboardWithReviews } from '../../../test/reviews';
import { startTestServer } from '../../../test/server';
import { MINUTE } from '../../platform/clock';

let t;
beforeAll(async () => {
  t = await startTestServer();
});
afterEach(() => t.google.clearFailures());
afterAll(() => t.close());

const isWrite = ({ method, path }) => method !== 'GET' && !path.endsWith(':batchGetReviews');

async function setUp({ allowed = true, reviews = [{}] as object[], index = 0 } = {}) {
  const owner = await onboardWithReviews(t, [{ reviews: history(t, reviews) }]);
  if (allowed) await owner.allowReplies();
  const params = { reviewId: owner.reviews[index].id };
  const read = () => owner.api('GET /reviews/{reviewId}', { params });
  const submit = (text, replaces?, api = owner.api) =>
    api('PUT /reviews/{reviewId}/reply', { params, body: { text, replaces } });
  return {
    ...owner,
    params,
    place: owner.googleIds[0],
    read,
    submit,
    send: (text, replaces?, api?) => submit(text, replaces, api).then(t.settle).then(read),
    writes: () =>
      owner
        .requests()
        .filter(isWrite)
        .map(({ method }) => method),
    activity: async () =>
      (
        await t.query(
          `select summary from activity where workspace_id = $1 and kind = 'reply' order by at`,
          [owner.workspaceId],
        )
      ).map(({ summary }) => summary),
  };
}

async function pass(milliseconds) {
  t.clock.advance(milliseconds);
  await t.sweep('sweep-review-syncs');
}

describe('consent', () => {
  it('writes nothing without it, and keeps the reply as a draft', async () => {
    const { api, params, reviews, submit, read, writes } = await setUp({
      allowed: false,
      reviews: [{ reply: 'Old' }],
    });
    const { version } = reviews[0].reply;
    const refused = { code: 'reply_consent_required' };
    await expect(submit('Thanks', version)).rejects.toMatchObject(refused);
    await expect(
      api('DELETE /reviews/{reviewId}/reply', { params, query: { version } }),
    ).rejects.toMatchObject(refused);
    await pass(16 * MINUTE);
    expect((await read()).draft).toMatchObject({ text: 'Thanks', state: 'draft' });
    expect(writes()).toEqual([]);
  });

  it('stops a reply that is under way when it is withdrawn', async () => {
    const { send, read, allowReplies, writes } = await setUp();
    t.google.fail({ api: 'reviews', times: 1 }, 'unavailable');
    expect((await send('Thanks')).draft.state).toBe('sending');
    await allowReplies(false);
    await t.hurry();
    expect((await read()).draft).toMatchObject({ state: 'failed', failure: 'consent' });
    expect(writes()).toEqual([]);
  });

  it('tells a responder whom to ask', async () => {
    const { api, submit } = await setUp({ allowed: false });
    const responder = await t.join(api, 'responder');
    await expect(submit('Thanks', null, responder.api)).rejects.toThrow(
      'Ask Olive Owner to turn on Allow replies',
    );
  });
});

describe('sending', () => {
  it('posts, follows moderation on a later page, edits and deletes', async () => {
    const reviews = Array.from({ length: 60 }, () => ({}));
    const { api, params, place, send, read, writes, activity } = await setUp({
      reviews,
      index: 55,
    });
    expect(await send('Thanks')).toMatchObject({
      draft: null,
      reply: { text: 'Thanks', state: 'pending' },
    });
    await pass(11 * MINUTE);
    const { reply } = await read();
    expect(reply.state).toBe('posted');

    await send('Buy now', reply.version);
    t.google.moderateReply(place, 'r55', 'REJECTED', 'SPAM');
    await pass(2 * MINUTE);
    const { version, ...rejected } = (await read()).reply;
    expect(rejected).toMatchObject({ state: 'rejected', violation: 'SPAM' });
    await expect(send('Buy now', version)).rejects.toThrow('rejected this wording');

    expect(
      (await api('DELETE /reviews/{reviewId}/reply', { params, query: { version } })).reply,
    ).toBeNull();
    expect(writes()).toEqual(['PUT', 'PUT', 'DELETE']);
    expect(await activity()).toEqual(['replied to a review', 'edited a reply', 'deleted a reply']);
  });

  it('posts once after a double tap and a lost answer', async () => {
    const { submit, send, read, writes, activity } = await setUp();
    t.google.fail({ api: 'reviews', method: 'PUT', times: 1 }, 'lostAnswer');
    await Promise.all([submit('Thanks'), submit('Thanks')]);
    await t.settle();
    await t.hurry();
    await send('Thanks');
    expect(await read()).toMatchObject({ draft: null, reply: { text: 'Thanks' } });
    expect(writes()).toEqual(['PUT']);
    expect(await activity()).toEqual(['replied to a review']);
  });

  it('asks before replacing or deleting a reply that was not seen', async () => {
    const { api, params, place, send, writes } = await setUp();
    t.google.replyElsewhere(place, 'r0', 'Theirs');
    const { draft, reply } = await send('Mine');
    expect([draft.failure, reply.text]).toEqual(['unseenReply', 'Theirs']);
    const refused = { code: 'reply_would_overwrite' };
    await expect(send('Mine')).rejects.toMatchObject(refused);
    expect(writes()).toEqual([]);

    const { version } = (await send('Mine', reply.version)).reply;
    t.google.replyElsewhere(place, 'r0', 'Theirs again');
    await expect(
      api('DELETE /reviews/{reviewId}/reply', { params, query: { version } }),
    ).rejects.toMatchObject(refused);
    expect(writes()).toEqual(['PUT']);
  });

  it('keeps the text when Google stays down, or the review is gone', async () => {
    const { place, send, read } = await setUp();
    t.google.fail({ api: 'reviews' }, 'unavailable');
    await send('Thanks');
    for (let retry = 0; retry < 3; retry++) await t.hurry();
    expect((await read()).draft).toMatchObject({
      text: 'Thanks',
      state: 'failed',
      failure: 'unavailable',
    });
    t.google.clearFailures();
    t.google.deleteReview(place, 'r0');
    expect((await send('Thanks')).draft.failure).toBe('reviewRemoved');
  });

  it('counts the limit in bytes', async () => {
    const { send } = await setUp();
    await expect(send('é'.repeat(2049))).rejects.toMatchObject({ status: 400 });
    expect((await send('é'.repeat(2048))).reply.state).toBe('pending');
  });

  it('keeps a draft through a sync, until Google holds the same text', async () => {
    const { api, params, place, read } = await setUp({ allowed: false });
    await api('PUT /reviews/{reviewId}/draft', { params, body: { text: 'Mine' } });
    t.google.replyElsewhere(place, 'r0', 'Theirs');
    await pass(16 * MINUTE);
    expect(await allReviews(api, { status: 'unsent' })).toMatchObject([
      { draft: { text: 'Mine' }, reply: { text: 'Theirs' } },
    ]);
    t.google.replyElsewhere(place, 'r0', 'Mine');
    await pass(16 * MINUTE);
    expect((await read()).draft).toBeNull();
  });
});

describe('teams', () => {
  it("holds a responder's reply for a manager", async () => {
    const { api, params, send, writes, activity } = await setUp();
    await api('PATCH /reply-settings', { body: { requireApproval: true } });
    const responder = await t.join(api, 'responder');
    await send('First', null, responder.api);
    expect((await api('DELETE /reviews/{reviewId}/approval', { params })).draft.state).toBe(
      'returned',
    );
    await send('Second', null, responder.api);
    expect(await allReviews(api, { status: 'awaitingApproval' })).toMatchObject([
      { draft: { text: 'Second', by: { userId: responder.userId } } },
    ]);
    expect(writes()).toEqual([]);

    const { version } = (await send('Second')).reply;
    await expect(
      responder.api('DELETE /reviews/{reviewId}/reply', { params, query: { version } }),
    ).rejects.toMatchObject({ status: 403 });
    expect((await activity()).slice(-2)).toEqual(['approved a reply', 'replied to a review']);
  });

  it('assigns only to those who can answer', async () => {
    const { api, params, read } = await setUp();
    const assign = ({ userId }) =>
      api('PUT /reviews/{reviewId}/assignee', { params, body: { userId } });
    const group = await api('POST /groups', { body: { name: 'Elsewhere', locationIds: [] } });
    await expect(assign(await t.join(api, 'viewer'))).rejects.toMatchObject({ status: 400 });
    await expect(assign(await t.join(api, 'responder', [group.id]))).rejects.toMatchObject({
      status: 400,
    });
    await expect(assign(await setUp())).rejects.toMatchObject({ status: 404 });

    const responder = await t.join(api, 'responder');
    await assign(responder);
    expect(await allReviews(responder.api, { status: 'mine' })).toHaveLength(1);
    expect(await allReviews(api, { status: 'mine' })).toHaveLength(0);
    await api('DELETE /members/{userId}', { params: { userId: responder.userId } });
    expect((await read()).assignee).toBeNull();
  });

  it('keeps saved replies under distinct names', async () => {
    const { api } = await setUp();
    const { id } = await api('POST /saved-replies', { body: { name: 'Thanks', text: 'Ta' } });
    await expect(
      api('POST /saved-replies', { body: { name: 'THANKS', text: 'Ta' } }),
    ).rejects.toMatchObject({ status: 409 });
    const params = { savedReplyId: id };
    await api('PUT /saved-replies/{savedReplyId}', {
      params,
      body: { name: 'Thanks', text: 'Thank you' },
    });
    expect(await api('GET /saved-replies')).toEqual([{ id, name: 'Thanks', text: 'Thank you' }]);
    await api('DELETE /saved-replies/{savedReplyId}', { params });
    expect(await api('GET /saved-replies')).toEqual([]);
  });
});

it('never wrote anything to Google but a reply', async () => {
  await (await setUp()).send('Thanks');
  const writes = t.google.requests.filter((request) => request.api !== 'oauth' && isWrite(request));
  const kinds = writes.map(({ path }) =>
    path.replace(/^\/v4\/accounts\/\d+\/locations\/\d+\/reviews\/\w+/, ''),
  );
  expect(new Set(kinds)).toEqual(new Set(['/reply']));
});
