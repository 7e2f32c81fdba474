export const growthScreens = {};
