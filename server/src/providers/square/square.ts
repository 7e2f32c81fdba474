import type { Env } from '../../platform/settings';

export const createSquare = (_env: Env) => null;
