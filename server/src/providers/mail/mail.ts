import type { Env } from '../../platform/settings';

export const createMail = (_env: Env) => null;
