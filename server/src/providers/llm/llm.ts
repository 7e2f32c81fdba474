import type { OpenAI } from 'openai';
import { z } from 'zod';

import {
  integerSetting,
  readOptionalSettings,
  urlSetting,
  type Env,
} from '../../platform/settings';

const shape = {
  /** Any OpenAI-compatible endpoint, such as `http://localhost:11434/v1`. */
  LLM_BASE_URL: urlSetting,
  LLM_MODEL: z.string(),
  LLM_API_KEY: z.string().optional(),
  LLM_TIMEOUT_MS: integerSetting(100, 120_000).default(12_000),
};

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string() }),
    }),
  ),
});

/** Null unless the operator has named a model. */
export function createLlm(env: Env) {
  const settings = readOptionalSettings(shape, env, ['LLM_BASE_URL', 'LLM_MODEL', 'LLM_API_KEY']);
  if (!settings) return null;

  let client: Promise<OpenAI> | undefined;
  // Each null keeps the SDK from reading an OPENAI_ variable that was meant for another program.
  const load = async () =>
    new (await import('openai')).OpenAI({
      baseURL: settings.LLM_BASE_URL,
      apiKey: settings.LLM_API_KEY ?? 'none',
      organization: null,
      project: null,
      maxRetries: 0,
      logLevel: 'off',
    });

  /** The model's whole answer. Throws when it fails, is late or was cut off. */
  const complete = async (instructions: string, input: string) => {
    const { chat } = await (client ??= load());
    const completion = await chat.completions.create(
      {
        model: settings.LLM_MODEL,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: input },
        ],
      },
      // The SDK's own timeout ends when the headers arrive.
      { signal: AbortSignal.timeout(settings.LLM_TIMEOUT_MS) },
    );
    const [choice] = completionSchema.parse(completion).choices;
    if (!choice || (choice.finish_reason ?? 'stop') !== 'stop') {
      throw new Error('The model did not finish its answer.');
    }
    // Local reasoning models put their thinking first.
    return choice.message.content.split('</think>').at(-1)!.trim();
  };

  return {
    complete,
    async check() {
      await complete('Answer with one word.', 'Ready?').catch((error: Error) => {
        throw new Error(`${error.message} Check LLM_BASE_URL, LLM_MODEL and LLM_API_KEY.`);
      });
    },
  };
}

export type Llm = NonNullable<ReturnType<typeof createLlm>>;
