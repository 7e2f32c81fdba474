/** From least to most trusted; each role may do all that the ones before it may. */
export const roles = ['viewer', 'responder', 'manager', 'owner'] as const;

export type Role = (typeof roles)[number];

export const hasRole = (held: Role, needed: Role) => roles.indexOf(held) >= roles.indexOf(needed);
