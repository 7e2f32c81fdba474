export const reviewsScreens = {};
