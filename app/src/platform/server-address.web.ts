export const serverAddress = () => location.origin;

export const setServerAddress = null;
