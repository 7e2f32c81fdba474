import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

let token: string | null | undefined;

export const sessionToken = () =>
  token === undefined ? (token = SecureStore.getItem(KEY)) : token;

export async function setSessionToken(next: string | null) {
  token = next;
  await (next ? SecureStore.setItemAsync(KEY, next) : SecureStore.deleteItemAsync(KEY));
}
