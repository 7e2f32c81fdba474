import { Hono } from 'hono';
import { z } from 'zod';

import { listen } from '../http';

const requestSchema = z.looseObject({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })).min(1),
});

/** Text to answer with, or a way to fail. */
type Answer = string | { failure: 'overloaded' | 'hang' | 'cutOff' | 'nonsense' };

const errorBody = (message: string, type: string) => ({
  error: { message, type, param: null, code: null },
});

/** An OpenAI-compatible chat endpoint with no model behind it: it says what it is told to. */
export async function startLlm() {
  const apiKey = 'standin-llm-key';
  const requests: z.output<typeof requestSchema>[] = [];
  let answer: Answer = 'Thank you for your review.';

  const app = new Hono().post('/v1/chat/completions', async (c) => {
    if (c.req.header('authorization') !== `Bearer ${apiKey}`) {
      return c.json(errorBody('Incorrect API key provided.', 'invalid_request_error'), 401);
    }
    const request = requestSchema.safeParse(await c.req.json());
    if (!request.success) return c.json(errorBody('Invalid body.', 'invalid_request_error'), 400);
    requests.push(request.data);

    const failure = typeof answer === 'string' ? null : answer.failure;
    if (failure === 'nonsense') return c.json({ choices: 42 });
    if (failure === 'hang') {
      await new Promise((resolve) => c.req.raw.signal.addEventListener('abort', resolve));
    }
    if (failure && failure !== 'cutOff') {
      return c.json(errorBody('The server is overloaded.', 'server_error'), 503);
    }
    const message = { role: 'assistant', content: failure ? 'Thank you for' : answer };
    return c.json({
      id: `chatcmpl-${requests.length}`,
      object: 'chat.completion',
      created: Math.floor(Date.now() / 1000),
      model: request.data.model,
      choices: [{ index: 0, message, finish_reason: failure ? 'length' : 'stop' }],
    });
  });

  return {
    ...(await listen(app)),
    apiKey,
    requests,
    answerWith: (next: Answer) => void (answer = next),
  };
}
