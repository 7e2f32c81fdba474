import type { Env } from '../../platform/settings';

export const createLlm = (_env: Env) => null;
