import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { PushPriority, PushSender } from '@aplomb/server/services/pushSender';
import type { SmsSender } from '@aplomb/server/services/smsSender';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Everything that would have left the building, oldest first. */
export interface Outgoing {
  emails: (ParsedMail & { recipient: string })[];
  texts: { to: string; body: string; at: Date }[];
  pushes: { userId: string; title: string; body: string; priority: PushPriority; at: Date }[];
}

export function nothingSent(): Outgoing {
  return { emails: [], texts: [], pushes: [] };
}

export async function startMailbox(
  sent: Outgoing,
  port = 0,
): Promise<{ url: string; close(): Promise<void> }> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, done) => {
      const recipient = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream)
        .then((email) => sent.emails.push({ ...email, recipient }))
        .then(() => done(), done);
    },
  });
  // A sender that hangs up is no reason to stop the inbox.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export function recordedTexts(sent: Outgoing): SmsSender {
  return { send: async (to, body) => void sent.texts.push({ to, body, at: new Date() }) };
}

/** Records each push, and passes it on so that the inbox behind the bell still fills. */
export function recordedPushes(sent: Outgoing, onward: PushSender): PushSender {
  return {
    send: async (userId, title, body, priority, context) => {
      await onward.send(userId, title, body, priority, context);
      sent.pushes.push({ userId, title, body, priority, at: new Date() });
    },
  };
}
