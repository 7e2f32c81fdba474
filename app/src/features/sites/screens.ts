export const sitesScreens = {};
