export const scoreScreens = {};
