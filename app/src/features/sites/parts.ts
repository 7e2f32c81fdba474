import type { Parts } from '../../navigation/feature';
import { AddSiteScreen } from './add-site-screen';
import { IssueScreen } from './issue-screen';
import { IssuesScreen } from './issues-screen';
import type { sitesScreens } from './screens';
import { SeoScreen } from './seo-screen';
import { SiteScreen } from './site-screen';
import { SiteSettingsScreen } from './site-settings-screen';

export const sitesParts: Parts<typeof sitesScreens> = {
  screens: {
    Seo: SeoScreen,
    AddSite: AddSiteScreen,
    Site: SiteScreen,
    SiteSettings: SiteSettingsScreen,
    Issues: IssuesScreen,
    Issue: IssueScreen,
  },
};
