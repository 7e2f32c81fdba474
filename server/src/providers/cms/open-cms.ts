import type { CmsSettings } from '@local-seo/core/api/cms';

import type { Cms, CmsContext } from './cms';
import { shopify } from './shopify';
import { webflow } from './webflow';
import { webhook } from './webhook';
import { wordPress } from './wordpress';

export function openCms(context: CmsContext, settings: CmsSettings): Cms {
  switch (settings.type) {
    case 'wordpress':
      return wordPress(context, settings);
    case 'shopify':
      return shopify(context, settings);
    case 'webflow':
      return webflow(context, settings);
    case 'other':
      return webhook(context, settings);
  }
}
