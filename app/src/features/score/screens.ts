import { screen } from '../../navigation/feature';

export const scoreScreens = {
  Score: screen({ path: 'score', title: 'Score', tab: 'Score' }),
};
