import type { Parts } from '../../navigation/feature';
import { DashboardLinks } from './dashboard-links';
import { LocationTableScreen } from './location-table-screen';
import { NeedsAttention } from './needs-attention';
import { ProfileWatchScreen } from './profile-watch-screen';
import type { answersScreens } from './screens';
import { SearchTermsScreen } from './search-terms-screen';
import { WhyItChanged } from './why-it-changed';

export const answersParts: Parts<typeof answersScreens> = {
  screens: {
    LocationTable: LocationTableScreen,
    SearchTerms: SearchTermsScreen,
    ProfileWatch: ProfileWatchScreen,
  },
  slots: {
    dashboardTop: NeedsAttention,
    dashboardBottom: DashboardLinks,
    metricDetail: WhyItChanged,
  },
};
