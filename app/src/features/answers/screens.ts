export const answersScreens = {};
