import { screen } from '../../navigation/feature';
import type { SelectionParams } from '../../platform/selection-params';

type InboxParam = 'status' | 'ratings' | 'search' | 'since' | 'until' | 'review';
export type InboxParams = SelectionParams & Partial<Record<InboxParam, string>>;

export const reviewsScreens = {
  Reviews: screen<InboxParams>({ path: 'reviews', title: 'Reviews', tab: 'Reviews' }),
  Review: screen<{ reviewId: string }>({
    path: 'reviews/:reviewId',
    title: 'Review',
    tab: 'Reviews',
  }),
  AskForReviews: screen({
    path: 'ask-for-reviews',
    title: 'Ask for reviews',
    tab: 'Reviews',
    needs: 'locations',
    follows: 'location',
  }),
  ReplySettings: screen({ path: 'settings/replies', title: 'Review replies' }),
  SavedReplies: screen({ path: 'settings/saved-replies', title: 'Saved replies' }),
};
