export const authParts = { screens: {} };
