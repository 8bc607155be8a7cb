import nodemailer from 'nodemailer';

export interface Email {
  /** Stable across retries, so that a mailbox can drop a repeat. */
  id: string;
  to: string;
  senderName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; content: Buffer }[];
}

export interface Mailer {
  send(email: Email): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: 10_000,
    socketTimeout: 60_000,
  });
  const address = from.replace(/^.*<|>.*$/g, '');
  return {
    send: async ({ id, senderName, ...email }) => {
      const messageId = `<${id}@${address.split('@').at(-1)}>`;
      await transport.sendMail({ ...email, messageId, from: { name: senderName, address } });
    },
  };
}
