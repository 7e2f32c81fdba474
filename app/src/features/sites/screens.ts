import { screen } from '../../navigation/feature';

export const sitesScreens = {
  Seo: screen({ path: 'seo', title: 'SEO', tab: 'Seo' }),
  AddSite: screen({ path: 'seo/add', title: 'Add your website', tab: 'Seo' }),
  Site: screen<{ siteId: string }>({ path: 'seo/:siteId', title: 'Website', tab: 'Seo' }),
  SiteSettings: screen<{ siteId: string }>({
    path: 'seo/:siteId/settings',
    title: 'Website settings',
    tab: 'Seo',
  }),
  Issues: screen<{ siteId: string; view?: string; rule?: string; page?: string }>({
    path: 'seo/:siteId/issues',
    title: 'Issues',
    tab: 'Seo',
  }),
  Issue: screen<{ siteId: string; issueId: string }>({
    path: 'seo/:siteId/issues/:issueId',
    title: 'Issue',
    tab: 'Seo',
  }),
};
