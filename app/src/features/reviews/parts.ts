import type { Parts } from '../../navigation/feature';
import { AskScreen } from './ask-screen';
import { DraftSync } from './device-drafts';
import { ReplySettingsScreen } from './reply-settings';
import { ReviewScreen } from './review-screen';
import { ReviewsScreen } from './reviews-screen';
import { SavedRepliesScreen } from './saved-replies-screen';
import type { reviewsScreens } from './screens';

export const reviewsParts: Parts<typeof reviewsScreens> = {
  screens: {
    Reviews: ReviewsScreen,
    Review: ReviewScreen,
    AskForReviews: AskScreen,
    ReplySettings: ReplySettingsScreen,
    SavedReplies: SavedRepliesScreen,
  },
  slots: { root: DraftSync },
};
