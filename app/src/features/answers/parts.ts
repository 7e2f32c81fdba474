import type { Parts } from '../../navigation/feature';
import type { answersScreens } from './screens';

export const answersParts: Parts<typeof answersScreens> = { screens: {}, slots: {} };
