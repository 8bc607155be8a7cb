import { expect, test } from 'vitest';
import { addPhoto, addReport, arrive, drawPhoto, moveTo, sign } from '../support/fieldWork';
import { createFirm } from '../support/firm';
import { readPdf } from '../support/pdf';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();

test('Acceptance check 8: the customer is emailed a PDF that holds the photos and the signature', async () => {
  const firm = await createFirm(server);
  const technician = await firm.hire();
  const customer = await firm.addCustomer();
  const job = await firm.book(technician, { siteId: customer.site.id });
  await arrive(technician, job);
  await addPhoto(technician, job, 'before', await drawPhoto(800, 600));
  await addPhoto(technician, job, 'after', await drawPhoto(600, 800));
  await addReport(technician, job);
  await sign(technician, job);
  await moveTo(technician, job, 'completed');
  await server.settle();

  const emails = server.sent.emails.filter(
    ({ recipient, attachments }) => recipient === customer.email && attachments.length > 0,
  );
  expect(emails).toHaveLength(1);
  const [attachment] = emails[0].attachments;
  expect(attachment).toMatchObject({
    filename: `${job.number}.pdf`,
    contentType: 'application/pdf',
  });

  const pdf = await readPdf(attachment.content);
  expect((await pdf.images()).map(({ pixels }) => pixels)).toEqual([
    { width: 800, height: 600 },
    { width: 600, height: 800 },
    { width: 600, height: 200 },
  ]);
  expect(pdf.text).toContain('Replaced the split joint.');
  expect(pdf.text).toContain('Anne Morel');
  expect(pdf.pages).toHaveLength(1);
});
