export const dashboardParts = { screens: {} };
