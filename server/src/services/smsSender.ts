import { urlToHttpOptions } from 'node:url';

export interface SmsSender {
  /** `id` is stable across retries, so that a gateway can drop a repeat. */
  send(to: string, body: string, id: string): Promise<void>;
}

export function smsGateway(address: string): SmsSender {
  // fetch refuses an address that holds a login, in an error that quotes it.
  const { auth } = urlToHttpOptions(new URL(address));
  const url = Object.assign(new URL(address), { username: '', password: '' });
  const login = auth && { authorization: `Basic ${Buffer.from(auth).toString('base64')}` };
  return {
    send: async (to, body, id) => {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'idempotency-key': id, ...login },
        body: JSON.stringify({ to, body }),
        signal: AbortSignal.timeout(15_000),
      }).catch((cause: unknown) => {
        throw new Error('The text gateway could not be reached.', { cause });
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The text gateway answered ${response.status}.`);
    },
  };
}
