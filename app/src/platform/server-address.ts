import { deviceStorage } from './storage';

export const serverAddress = (): string =>
  deviceStorage.read<string>('server') ??
  process.env.EXPO_PUBLIC_SERVER_URL ??
  'http://localhost:4600';

/** Null where the address is not the user's to choose. */
export const setServerAddress: ((origin: string) => void) | null = (origin) =>
  deviceStorage.write('server', origin);
