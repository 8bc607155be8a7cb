export interface SmsSender {
  send(to: string, body: string): Promise<void>;
}

export function smsGateway(url: string): SmsSender {
  return {
    send: async (to, body) => {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ to, body }),
        signal: AbortSignal.timeout(15_000),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The text gateway answered ${response.status}.`);
    },
  };
}
