export const locationsParts = { screens: {} };
