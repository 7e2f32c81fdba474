import type { Role } from '@local-seo/core/roles';

export const roleWording: Record<Role, { label: string; description: string }> = {
  viewer: { label: 'Viewer', description: 'Sees figures, reviews and reports' },
  responder: { label: 'Responder', description: 'Also replies to reviews' },
  manager: { label: 'Manager', description: 'Also manages locations, fixes websites and buys' },
  owner: { label: 'Owner', description: 'Also decides who is on the team' },
};
