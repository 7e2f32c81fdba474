import type { Parts } from '../../navigation/feature';
import { ActivityScreen } from './activity-screen';
import { ApiTokensScreen } from './api-tokens-screen';
import { GroupListButton } from './group-list';
import { InviteScreen } from './invite-screen';
import type { teamScreens } from './screens';
import { TeamScreen } from './team-screen';
import { WorkspaceSwitcher } from './workspace-switcher';

export const teamParts: Parts<typeof teamScreens> = {
  screens: {
    Team: TeamScreen,
    Activity: ActivityScreen,
    ApiTokens: ApiTokensScreen,
    Invite: InviteScreen,
  },
  slots: {
    workspaceSwitcher: WorkspaceSwitcher,
    groupEditor: GroupListButton,
  },
};
