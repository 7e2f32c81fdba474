import type { Platform } from '@local-seo/core/api/auth';

export const platform: Platform = 'web';

// In order, since each user agent also claims to be the later ones.
const browsers = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };
const systems = {
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Mac: 'macOS',
  Windows: 'Windows',
  Linux: 'Linux',
};

const named = (names: Record<string, string>) =>
  Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];

export const deviceName = () =>
  [named(browsers) ?? 'Browser', named(systems)].filter(Boolean).join(' on ');
