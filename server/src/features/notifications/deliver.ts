import type { Notification } from '@aplomb/domain/notifications/notification';
import retry from 'p-retry';
import type { Tenant } from '../../db/tenant';
import { enqueue, reasonOf, type Run, type Task } from '../../queue/task';
import { readBytes } from '../files/storage';
import { recordEvent } from '../interventions/events';
import { readJob } from '../interventions/queries';
import { signal } from '../live/signal';
import type { Content } from './content';

const RETRIES = 3;
/** A second apart. */
const RECORDING_RETRIES = 120;

async function send(
  run: Run,
  { id, recipient, interventionId }: Notification,
  sealed: string,
): Promise<void> {
  const { mailer, sms, push, secrets } = run.services;
  const content = JSON.parse(await secrets.unseal(sealed)) as Content;
  switch (content.channel) {
    case 'push': {
      const context = { id, companyId: run.companyId, link: content.link, interventionId };
      return push.send(recipient, content.title, content.body, content.priority, context);
    }
    case 'sms':
      if (!sms) throw new Error('No text gateway is set up (SMS_GATEWAY_URL).');
      return sms.send(recipient, content.body, id);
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
  run: async (run, { id }) => {
    const message = await run.transact(({ db }) =>
      db.selectFrom('notifications').selectAll().where('id', '=', id).executeTakeFirst(),
    );
    if (message?.status !== 'queued') return;

    const failure = await send(run, message, message.content).then(() => null, reasonOf);
    if (!failure) {
      // Waits for the database here, since another run of the task would send the message again.
      const record = (): Promise<void> =>
        run.transact((tenant) => recordAttempt(tenant, id, 'sent', null));
      return retry(record, { retries: RECORDING_RETRIES, factor: 1 });
    }

    const status = run.attempt > RETRIES ? 'failed' : 'queued';
    await run.transact((tenant) => recordAttempt(tenant, id, status, failure));
    // The reason may quote the recipient, so it stays out of the queue and the logs.
    if (status === 'queued') throw new Error('The message was not delivered.');
  },
};

/** A silent mail server or gateway holds each try for a while, so pushes and reports go first. */
export function orderDelivery(
  tenant: Tenant,
  { id, channel }: Pick<Notification, 'id' | 'channel'>,
): Promise<void> {
  return enqueue(tenant, deliverMessage, { id }, { givesWay: channel !== 'push' });
}
