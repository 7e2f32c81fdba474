import type { Parts } from '../../navigation/feature';
import { ScoreScreen } from './score-screen';
import type { scoreScreens } from './screens';

export const scoreParts: Parts<typeof scoreScreens> = { screens: { Score: ScoreScreen } };
