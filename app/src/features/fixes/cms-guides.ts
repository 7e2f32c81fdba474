import type { CmsType } from '@local-seo/core/cms';

export interface CmsField {
  name: 'endpoint' | 'username' | 'password' | 'clientId' | 'clientSecret' | 'token' | 'secret';
  label: string;
  hint?: string;
  isSecret?: true;
}

export type ShopifyMethod = 'app' | 'token';

const store: CmsField = {
  name: 'endpoint',
  label: 'Store address',
  hint: 'Such as your-store.myshopify.com',
};

/** What each kind of connection asks for, and where to find it. */
export const guides: Record<
  Exclude<CmsType, 'shopify'> | ShopifyMethod,
  { how: string; fields: CmsField[] }
> = {
  wordpress: {
    how: 'Sign in as an administrator and approve us, or type an application password. Then add our small plugin. Your posts and pages are never edited.',
    fields: [
      { name: 'endpoint', label: 'WordPress address' },
      { name: 'username', label: 'Username' },
      {
        name: 'password',
        label: 'Application password',
        hint: 'Make one under Users, Profile. It is not your usual password.',
        isSecret: true,
      },
    ],
  },
  app: {
    how: 'In your own Shopify Dev Dashboard, create an app with the scopes write_products, write_content and write_files, and install it on the store. Its settings show the ID and secret.',
    fields: [
      store,
      { name: 'clientId', label: 'Client ID' },
      { name: 'clientSecret', label: 'Client secret', isSecret: true },
    ],
  },
  token: {
    how: 'For a custom app made before 2026, with the scopes write_products, write_content and write_files.',
    fields: [store, { name: 'token', label: 'Admin API access token', isSecret: true }],
  },
  webflow: {
    how: 'In Webflow, open Site settings, then Apps & integrations. Generate an API token with read and write access to Sites, Pages and Assets. We publish nothing without asking.',
    fields: [{ name: 'token', label: 'Site token', isSecret: true }],
  },
  other: {
    how: 'Any site can take fixes through a signed webhook, which a developer adds once. Without one, Fix gives you each change to copy and paste, free.',
    fields: [
      { name: 'endpoint', label: 'Webhook address' },
      { name: 'secret', label: 'Signing secret', isSecret: true },
    ],
  },
};
