import type { Parts } from '../../navigation/feature';
import { CmsScreen } from './cms-screen';
import { FixesScreen } from './fixes-screen';
import { PreviewScreen } from './preview-screen';
import type { fixesScreens } from './screens';

export const fixesParts: Parts<typeof fixesScreens> = {
  screens: { Cms: CmsScreen, FixPreview: PreviewScreen, Fixes: FixesScreen },
};
