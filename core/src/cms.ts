import type { FixKind } from './fixes';

export const cmsTypes = ['wordpress', 'shopify', 'webflow', 'other'] as const;

export type CmsType = (typeof cmsTypes)[number];

export const cmsNames: Record<CmsType, string> = {
  wordpress: 'WordPress',
  shopify: 'Shopify',
  webflow: 'Webflow',
  other: 'Webhook',
};

export const fixableLevels = ['yes', 'partly', 'no'] as const;

export interface Ability {
  fixable: (typeof fixableLevels)[number];
  /** Unless all of it is fixable: which part is, or why none is. */
  note: string | null;
}

/** What a connected site lets us change. */
export type Abilities = Record<FixKind, Ability>;
