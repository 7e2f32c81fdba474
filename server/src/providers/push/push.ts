import type { Env } from '../../platform/settings';

export const createPush = (_env: Env) => null;
