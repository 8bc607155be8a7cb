import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
// Background tasks run while the phone is locked, so the token must be readable then.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let token: string | null | undefined;

export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export function credentialHeaders(): Record<string, string> {
  token ??= SecureStore.getItem(KEY, options);
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export async function keepToken(next: string | null): Promise<void> {
  await (next
    ? SecureStore.setItemAsync(KEY, next, options)
    : SecureStore.deleteItemAsync(KEY, options));
  token = next;
}
