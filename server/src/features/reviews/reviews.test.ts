import { expect, test } from 'vitest';
import { moveTo, workJob } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { linkTo, reportOf, visit } from '../../../../test/support/reports';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const { admin } = firm;
const ines = await firm.hire();
const DAY_MIN = 24 * 60;

async function invited({ technician = ines, type = 'plumbing', ...details } = {}) {
  const { site } = await firm.addCustomer(details);
  const job = await workJob(technician, await firm.book(technician, { siteId: site.id, type }));
  await server.settle();
  return { job, link: linkTo(await reportOf(admin, job), 'review') };
}
const reviewOf = (job) => admin.get(`/interventions/${job.id}/review`);

test('opening the link does not use it up, and of several submissions one counts', async () => {
  const { job, link } = await invited();
  await visit(link);
  const page = await visit(link);
  expect(page.status).toBe(200);
  expect(page.html).not.toContain('<script');

  const answers = await Promise.all(
    ['3', '4', '5'].map((rating) => visit(link, { rating, comment: `Gave ${rating}` })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
  const rating = 3 + answers.findIndex(({ status }) => status === 200);
  expect((await reviewOf(job)).review).toMatchObject({ rating, comment: `Gave ${rating}` });
  expect((await visit(link)).html).toContain('We already have your review');
  expect((await admin.send('POST', `/interventions/${job.id}/review-link`)).body.code).toBe(
    'review_closed',
  );
});

test('a job given to another customer closes the first one’s link, and the second can review', async () => {
  const other = await createFirm(server);
  const theo = await other.hire();
  const job = await workJob(theo, await other.book(theo));
  const latestLink = async () => {
    await server.settle();
    return linkTo(await reportOf(other.admin, job), 'review');
  };
  const first = await latestLink();
  await visit(first, { rating: '1', comment: 'Nobody came here.' });

  await moveTo(other.admin, job, 'in_progress');
  const { site } = await other.addCustomer({ name: 'Cabinet Aubry' });
  await other.admin.patch(`/interventions/${job.id}`, { siteId: site.id });
  await moveTo(other.admin, job, 'completed');
  expect((await visit(first)).status).toBe(404);
  await visit(await latestLink(), { rating: '5' });
  expect((await other.admin.get('/reviews')).items).toMatchObject([
    { customerName: 'Cabinet Aubry', rating: 5 },
  ]);
  const { items } = await other.admin.get(`/interventions/${job.id}/timeline`);
  expect(items.map(({ note }) => note)).toContain('Nobody came here.');
});

test('a review stays with whoever was rated, when a colleague is sent to put the job right', async () => {
  const other = await createFirm(server);
  const [theo, awa] = [await other.hire({ name: 'Théo Vidal' }), await other.hire()];
  const job = await workJob(theo, await other.book(theo));
  await server.settle();
  await visit(linkTo(await reportOf(other.admin, job), 'review'), { rating: '1' });
  await moveTo(other.admin, job, 'in_progress');
  await other.admin.patch(`/interventions/${job.id}`, { technicianId: awa.id });

  expect((await other.admin.get('/reviews/summary')).byTechnician).toEqual([
    { key: theo.id, name: 'Théo Vidal', count: 1, average: 1 },
  ]);
  expect((await other.admin.get(`/reviews?technicianId=${awa.id}`)).items).toEqual([]);
});

test('the page is in the customer’s language and the firm’s colour', async () => {
  await admin.patch('/letterhead', { accent: '#0F766E' });
  const { html } = await visit((await invited({ language: 'fr' })).link);
  expect(html).toMatch(/lang="fr".*#0F766E.*Envoyer mon avis/s);
});

test('a wrong answer is explained, and the comment comes back as text', async () => {
  const { job, link } = await invited();
  for (const rating of ['', '0', '6', '2.5', 'five']) {
    const { status, html } = await visit(link, { rating, comment: '</textarea><b>Tidy' });
    expect(status).toBe(422);
    expect(html).toMatch(/Choose from 1 to 5 stars.*&lt;\/textarea&gt;&lt;b&gt;Tidy/s);
  }
  expect((await visit(link, { rating: '5', comment: 'a'.repeat(2001) })).status).toBe(422);
  expect((await reviewOf(job)).state).toBe('open');
});

test('a link lasts 30 days, and so does one that the office makes later', async () => {
  const { job, link } = await invited();
  server.clock.advance(60);
  const { url } = await admin.post(`/interventions/${job.id}/review-link`);
  server.clock.advance(30 * DAY_MIN - 120);
  expect((await visit(link)).status).toBe(200);
  server.clock.advance(61);
  for (const expired of [link, url]) {
    expect(await visit(expired, { rating: '5' })).toMatchObject({
      status: 410,
      html: expect.stringContaining('This link has expired'),
    });
  }
});

test('no table holds the link itself', async () => {
  const token = (await invited()).link.split('/').at(-1);
  const { rows } = await server.services.database.shared.query(
    `select strpos(schema_to_xml('public', false, false, '')::text, $1) as place`,
    [token],
  );
  expect(rows).toEqual([{ place: 0 }]);
});

test('the office sees reviews by technician, trade and customer, and is told of poor ones', async () => {
  const technician = await firm.hire({ name: 'Malik Sorel' });
  const poor = await invited({ technician, name: 'Café Voltaire' });
  const good = await invited({ technician, type: 'locksmith' });
  await visit(poor.link, { rating: '2', comment: 'Late.' });
  await visit(good.link, { rating: '5' });
  await server.settle();

  expect(await admin.get(`/reviews/summary?technicianId=${technician.id}`)).toMatchObject({
    count: 2,
    average: 3.5,
    byRating: [0, 1, 0, 0, 1],
    byTechnician: [{ name: 'Malik Sorel', count: 2, average: 3.5 }],
    byTrade: [
      { key: 'locksmith', average: 5 },
      { key: 'plumbing', average: 2 },
    ],
  });
  expect((await admin.get(`/reviews?customerId=${poor.job.customerId}`)).items).toMatchObject([
    { comment: 'Late.', number: poor.job.number },
  ]);
  const notices = (await admin.get('/inbox')).items.filter(({ title }) => title.includes('star'));
  expect(notices).toMatchObject([
    { title: 'A customer gave 2 stars', link: `/history/${poor.job.id}` },
  ]);
  expect((await technician.send('POST', `/interventions/${good.job.id}/review-link`)).status).toBe(
    403,
  );
  expect((await (await createFirm(server)).admin.get('/reviews')).items).toEqual([]);
});
