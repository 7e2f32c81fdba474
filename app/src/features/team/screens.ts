import { screen } from '../../navigation/feature';

export const teamScreens = {
  Team: screen({ path: 'settings/team', title: 'Team' }),
  Activity: screen<{ kind?: string }>({ path: 'settings/activity', title: 'Activity' }),
  ApiTokens: screen({ path: 'settings/api-tokens', title: 'API tokens' }),
  Invite: screen<{ token: string }>({
    path: 'invite/:token',
    title: 'Invitation',
    needs: 'nothing',
    bare: true,
  }),
};
