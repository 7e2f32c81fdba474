import { currencies } from '@local-seo/core/money';
import { z } from 'zod';

import { readOptionalSettings, type Env } from '../../platform/settings';

export function createSquare(env: Env) {
  const shape = { SQUARE_CURRENCY: z.enum(currencies).default('USD') };
  const settings = readOptionalSettings(shape, env, ['SQUARE_CURRENCY']);
  return settings && { currency: settings.SQUARE_CURRENCY };
}
