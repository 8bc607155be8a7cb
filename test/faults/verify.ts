import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { callerFor } from '../support/caller';
import { freshEmail } from '../support/firm';

export async function everyItem(caller, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await caller.get(`${path}&limit=500&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export async function until(what: string, holds: () => Promise<unknown>, everyMs = 500) {
  const deadline = Date.now() + 180_000;
  while (!(await holds())) {
    assert.ok(Date.now() < deadline, `Gave up waiting until ${what}.`);
    await sleep(everyMs);
  }
}

export async function verifyCopiesShareState([first, second]: string[], firm) {
  const stream = await fetch(`${second}/api/live`, {
    headers: { authorization: `Bearer ${firm.admin.token}` },
    signal: AbortSignal.timeout(20_000),
  });
  await firm.book(null);
  for await (const chunk of stream.body) if (Buffer.from(chunk).includes('interventions')) break;
  console.log('A live event crossed from one copy to the other.');

  const guess = { email: freshEmail(), password: 'wrong' };
  for (let tries = 0; tries < 8; tries++) await callerFor(first).send('POST', '/auth/login', guess);
  assert.equal((await callerFor(second).send('POST', '/auth/login', guess)).status, 429);
  console.log('The copies share their rate limits.');
}

export async function verifyNothingLost(admin, done, emails, textKeys) {
  const drained = async () => (await everyItem(admin, '/notifications?status=queued')).length === 0;
  for (const { job } of done) {
    const read = () => admin.get(`/interventions/${job.id}`);
    await until(`${job.number} has its report`, async () => (await read()).reportPdfKey);
    const { status, photos, reportEntries, signature, reportPdfKey } = await read();
    assert.deepEqual([status, photos.length, reportEntries.length], ['completed', 1, 1]);
    for (const key of [photos[0].fileKey, signature.imageKey, reportPdfKey])
      assert.ok((await admin.get(`/files/${key}`)).length > 0);
  }
  assert.equal((await everyItem(admin, '/interventions?status=completed')).length, done.length);
  console.log(
    `${done.length} jobs completed: each once, with its photo, words, signature and report.`,
  );

  const numbers = (await everyItem(admin, '/documents?kind=invoice'))
    .map(({ number }) => Number(number.slice(-4)))
    .sort((a, b) => a - b);
  assert.deepEqual(
    numbers,
    done.map((_, index) => index + 1),
  );
  for (const { invoice } of done)
    assert.ok((await admin.get(`/files/${invoice.pdfKey}`)).includes('%%EOF'));
  console.log(
    `Invoices are numbered 1 to ${numbers.length}, with no gap or repeat, and each has its PDF.`,
  );

  await until('no message waits', drained);
  const failed = await everyItem(admin, '/notifications?status=failed');
  assert.deepEqual(
    new Set(failed.filter(({ error }) => error).map(({ channel }) => channel)),
    new Set(['email', 'sms']),
  );
  for (const { id } of failed) await admin.post(`/notifications/${id}/retry`);
  await until('no message waits', drained);
  console.log(
    `${failed.length} messages showed as failed in the log, with their reason, and were retried.`,
  );

  const reports = emails.filter(({ subject }) => subject.includes('report'));
  for (const { email } of done) {
    assert.equal(
      new Set(
        reports.filter(({ recipient }) => recipient === email).map(({ messageId }) => messageId),
      ).size,
      1,
    );
  }
  console.log(
    `Every customer got one report; ${reports.length - done.length} cut off in flight went again under the same Message-ID.`,
  );

  const texts = await everyItem(admin, '/notifications?channel=sms');
  assert.deepEqual(new Set(textKeys), new Set(texts.map(({ id }) => id)));
  console.log(
    `All ${texts.length} texts left; ${textKeys.length - texts.length} went again under the same key.`,
  );
}
