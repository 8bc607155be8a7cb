export const serverUrl = '';

/** The browser sends the HttpOnly cookie by itself; this header shows that the call is ours. */
export function credentialHeaders(): Record<string, string> {
  return { 'X-Requested-With': 'aplomb' };
}

/** The server sets and clears the cookie, which no script can read. */
export async function keepToken(): Promise<void> {}
