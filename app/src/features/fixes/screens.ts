export const fixesScreens = {};
