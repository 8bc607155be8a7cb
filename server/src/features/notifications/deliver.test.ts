import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterEach, expect, test, vi } from 'vitest';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';
import { inCompany } from '../../db/tenant';
import { smsGateway } from '../../services/smsSender';
import { queueMessage } from './queue';

const server = await serverForSuite();
const { services } = server;
const firm = await createFirm(server);
const queue = (recipient, content) =>
  inCompany(services, { companyId: firm.id }, (tenant) =>
    queueMessage(tenant, { recipient, template: 'arrival', content }),
  );
const queueText = () => queue('+33639981234', { channel: 'sms', body: 'On the way.' });
const logged = async (id) =>
  (await firm.admin.get('/notifications')).items.find((message) => message.id === id);

afterEach(() => vi.restoreAllMocks());

test('a text is not sent again when the database drops just after it has left', async () => {
  const id = await queueText();
  const send = vi.spyOn(services.sms, 'send').mockImplementationOnce(async () => {
    vi.spyOn(services.database.tenants, 'connect').mockRejectedValueOnce(new Error('Restarting'));
  });
  await server.settle();
  await server.settle(5);
  expect(send).toHaveBeenCalledOnce();
  expect(await logged(id)).toMatchObject({ status: 'sent', attempts: 1 });
});

test('a message whose tries were used up by crashes still ends in the log as failed', async () => {
  const id = await queueText();
  await services.database.shared.query(
    'select graphile_worker.reschedule_jobs(array_agg(id), attempts => 4) from graphile_worker.jobs',
  );
  vi.spyOn(services.sms, 'send').mockRejectedValue(new Error(`EIO: i/o error, open '/srv/x'`));
  await server.settle();
  expect(await logged(id)).toMatchObject({ status: 'failed', error: 'EIO: i/o error' });
});

test('a push goes before the texts that were waiting', async () => {
  await queueText();
  const push = { channel: 'push', title: 'Emergency', body: '', priority: 'high', link: '/today' };
  await queue(firm.admin.id, push);
  const [texted, pushed] = [vi.spyOn(services.sms, 'send'), vi.spyOn(services.push, 'send')];
  await server.settle();
  expect(pushed).toHaveBeenCalledBefore(texted);
});

test('a gateway gets its login and the text’s id as headers, and no failure quotes the login', async () => {
  const received = [];
  const gateway = createServer(async (request, response) => {
    received.push({ ...request.headers, body: await json(request) });
    response.setHeader('connection', 'close').end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const sms = smsGateway(`http://firm:s%40cret@127.0.0.1:${gateway.address().port}/send`);
  await sms.send('+33639981234', 'On the way.', 'text-1');
  expect(received).toMatchObject([
    {
      authorization: `Basic ${btoa('firm:s@cret')}`,
      'idempotency-key': 'text-1',
      body: { to: '+33639981234', body: 'On the way.' },
    },
  ]);

  await once(gateway.close(), 'close');
  await expect(sms.send('+33639981234', 'Here.', 'text-2')).rejects.toThrow(
    /^The text gateway could not be reached\.$/,
  );
});
