import type * as Native from './push';

// Expo's push service does not reach browsers; the inbox and its badge serve there.
export const pushPermission: typeof Native.pushPermission = async () => 'unsupported';
export const askForPush = pushPermission;
export const pushToken: typeof Native.pushToken = () => Promise.reject(new Error('No push here.'));
export const listenForPushes: typeof Native.listenForPushes = () => () => {};
