import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { callerFor, fileForm } from '../support/caller';
import { workJob } from '../support/fieldWork';

/** Calls as a phone does: the same request, with the same key, to any copy, until it is answered. */
export function stubborn(urls: string[], { token }, tally = { retries: 0 }) {
  const ask = (method) => async (path, body?) => {
    const headers = { 'idempotency-key': randomUUID() };
    for (let tries = 0; tries < 600; tries++) {
      const url = urls[Math.floor(Math.random() * urls.length)];
      const answer = await callerFor(url, token)
        .send(method, path, body, headers)
        .catch(() => null);
      if (answer?.status === 200) return answer.body;
      if (answer?.status < 500)
        throw new Error(`${method} ${path}: ${JSON.stringify(answer.body)}`);
      tally.retries++;
      await sleep(200);
    }
    throw new Error(`${method} ${path} was never answered.`);
  };
  const post = ask('POST');
  return {
    get: ask('GET'),
    post,
    upload: async (bytes) => (await post('/files', fileForm(bytes))).fileKey,
  };
}

/** Books, works and invoices one job after another until `running` says to stop. */
export async function workThrough(admin, technician, technicianId: string, running: () => boolean) {
  const done = [];
  while (running()) {
    const email = `${randomUUID()}@courriel.example`;
    const customer = await admin.post('/customers', {
      name: 'Anne Morel',
      email,
      phone: '06 39 98 12 34',
      consentSms: true,
    });
    const site = await admin.post('/sites', {
      customerId: customer.id,
      address: 'Paris',
      lat: 48.86,
      lng: 2.35,
    });
    const job = await admin.post('/interventions', {
      siteId: site.id,
      type: 'plumbing',
      technicianId,
      plannedStart: new Date().toISOString(),
    });
    await workJob(technician, job);
    const lines = [{ desc: 'Repair', qty: 1, unitPrice: 90, vatRate: 20 }];
    const draft = await admin.post('/documents', {
      kind: 'invoice',
      customerId: customer.id,
      interventionId: job.id,
      lines,
    });
    done.push({ job, email, invoice: await admin.post(`/documents/${draft.id}/issue`) });
    await sleep(1000);
  }
  return done;
}
