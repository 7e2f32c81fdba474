export const teamScreens = {};
