import { screen } from '../../navigation/feature';

export const fixesScreens = {
  Cms: screen<{ siteId: string; approval?: string }>({
    path: 'seo/:siteId/cms',
    title: 'CMS connection',
    tab: 'Seo',
  }),
  FixPreview: screen<{ siteId: string; issue?: string; type?: string; value?: string }>({
    path: 'seo/:siteId/fixes/new',
    title: 'Review fixes',
    tab: 'Seo',
  }),
  Fixes: screen<{ siteId: string; state?: string }>({
    path: 'seo/:siteId/fixes',
    title: 'Fixes',
    tab: 'Seo',
  }),
};
