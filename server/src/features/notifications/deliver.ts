import type { Notification } from '@aplomb/domain/notifications/notification';
import type { Tenant } from '../../db/tenant';
import type { Run, Task } from '../../queue/task';
import { readBytes } from '../files/storage';
import { recordEvent } from '../interventions/events';
import { readJob } from '../interventions/queries';
import { signal } from '../live/signal';
import type { Content } from './content';

const RETRIES = 3;

async function send(
  run: Run,
  { id, recipient, interventionId }: Notification,
  content: Content,
): Promise<void> {
  const { mailer, sms, push } = run.services;
  switch (content.channel) {
    case 'push': {
      const context = { id, companyId: run.companyId, link: content.link, interventionId };
      return push.send(recipient, content.title, content.body, content.priority, context);
    }
    case 'sms':
      if (!sms) throw new Error('No text gateway is set up (SMS_GATEWAY_URL).');
      return sms.send(recipient, content.body);
    case 'email': {
      if (!mailer) throw new Error('No mail server is set up (SMTP_URL).');
      const attachments = await Promise.all(
        content.attachments.map(async ({ fileName, fileKey }) => ({
          filename: fileName,
          content: await readBytes(run, fileKey),
        })),
      );
      return mailer.send({ ...content, id, to: recipient, attachments });
    }
  }
}

async function recordAttempt(
  tenant: Tenant,
  id: string,
  status: Notification['status'],
  error: string | null,
): Promise<void> {
  const message = await tenant.db
    .updateTable('notifications')
    .set((eb) => ({
      status,
      error,
      attempts: eb('attempts', '+', 1),
      sentAt: status === 'sent' ? tenant.now : null,
    }))
    .where('id', '=', id)
    .where('status', '=', 'queued')
    .returningAll()
    .executeTakeFirst();
  await signal(tenant, 'messages', { office: true });
  if (!message?.interventionId || status === 'queued') return;

  const { channel, template, recipient, userId } = message;
  const job = await readJob(tenant, message.interventionId);
  await recordEvent(tenant, job, {
    type: 'message',
    facts: { channel, template, status },
    // A colleague's address, or a refusal that quotes it, stays in the message log.
    note: userId ? null : (error ?? recipient),
  });
}

export const deliverMessage: Task<{ id: string }> = {
  name: 'deliver_message',
  maxAttempts: 1 + RETRIES,
  run: async (run, { id }) => {
    const message = await run.transact(({ db }) =>
      db.selectFrom('notifications').selectAll().where('id', '=', id).executeTakeFirst(),
    );
    if (message?.status !== 'queued') return;

    const content = JSON.parse(await run.services.secrets.unseal(message.content)) as Content;
    const failure = await send(run, message, content).then(
      () => null,
      (error: Error) => error.message || error.name,
    );
    if (!failure) return run.transact((tenant) => recordAttempt(tenant, id, 'sent', null));

    await run.transact((tenant) =>
      recordAttempt(tenant, id, run.isLastAttempt ? 'failed' : 'queued', failure),
    );
    // The reason may quote the recipient, so it stays out of the queue and the logs.
    if (!run.isLastAttempt) throw new Error('The message was not delivered.');
  },
};
