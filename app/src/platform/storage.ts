import { createMMKV, type MMKV } from 'react-native-mmkv';

function jsonStore(mmkv: MMKV) {
  return {
    read<T>(key: string): T | undefined {
      const text = mmkv.getString(key);
      return text === undefined ? undefined : (JSON.parse(text) as T);
    },
    /** `undefined` removes the key. */
    write(key: string, value: unknown) {
      if (value === undefined) mmkv.remove(key);
      else mmkv.set(key, JSON.stringify(value));
    },
    keys: () => mmkv.getAllKeys(),
    clear: () => mmkv.clearAll(),
  };
}

/** What belongs to the signed-in user. Sign-out wipes it. */
export const userStorage = jsonStore(createMMKV({ id: 'user' }));

/** What outlives a session, such as the server's address. */
export const deviceStorage = jsonStore(createMMKV({ id: 'device' }));
