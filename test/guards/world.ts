import { randomUUID } from 'node:crypto';
import { addPhoto, addReport, arrive, drawPhoto, workJob } from '../support/fieldWork';
import { createFirm } from '../support/firm';

/** A company with one record of every kind, each bearing `mark` where it has words. */
export async function buildWorld(server, mark: string) {
  const firm = await createFirm(server, { name: mark });
  const { admin } = firm;
  const technician = await firm.hire({ name: mark });
  const customer = await firm.addCustomer({ name: mark }, { address: mark });
  const siteId = customer.site.id;
  const now = server.clock.now();
  const day = now.slice(0, 10);
  const idOf = async (path, body, person = admin) => (await person.post(path, body)).id;

  const done = await workJob(technician, await firm.book(technician, { siteId, title: mark }), {
    text: mark,
  });
  const job = await arrive(
    technician,
    await firm.book(technician, { siteId, title: mark, type: 'gas' }),
  );
  const material = randomUUID();
  await technician.put(`/interventions/${job.id}/materials/${material}`, {
    names: { en: mark, fr: mark },
    quantity: 1,
    unit: 'piece',
  });
  const items = [{ code: 'seals', result: 'nok', comment: mark }];
  await technician.put(`/interventions/${job.id}/checklists/REAL0622`, { items });
  const equipment = await idOf('/equipment', { siteId, kind: mark });
  await server.settle();

  const ids = {
    user: technician.id,
    customer: customer.id,
    site: siteId,
    intervention: job.id,
    material,
    equipment,
    defect: (await admin.get(`/defects?siteId=${siteId}`)).items[0].id,
    photo: (await addPhoto(technician, job)).id,
    reportEntry: (await addReport(technician, job, mark)).id,
    note: await idOf(`/interventions/${job.id}/notes`, { text: mark }),
    file: await admin.upload(await drawPhoto(40, 30)),
    report: (await admin.get(`/interventions/${done.id}/reports`)).items[0].id,
    notification: (await admin.get('/notifications')).items[0].id,
    inboxItem: (await technician.get('/inbox')).items[0].id,
    session: (await technician.get('/me/sessions')).items[0].id,
    conflict: await openConflict(firm, technician, siteId),
    absence: await idOf('/absences', {
      userId: technician.id,
      kind: 'leave',
      start: now,
      end: '2099-01-01T00:00:00Z',
    }),
    break: await idOf('/breaks', { start: now }, technician),
    plan: await idOf('/maintenance-plans', {
      siteId,
      jobType: 'toilet',
      every: 1,
      unit: 'years',
      startsOn: '2099-01-01',
    }),
    instrument: await idOf('/instruments', {
      name: mark,
      serial: mark,
      lastCalibration: day,
      nextCalibration: day,
    }),
    qualification: await idOf('/welder-qualifications', {
      userId: technician.id,
      process: mark,
      standard: mark,
      validUntil: day,
    }),
    document: await idOf('/documents', {
      kind: 'quote',
      customerId: customer.id,
      lines: [{ desc: mark, qty: 1, unitPrice: 1, vatRate: 20 }],
    }),
    vehicle: await idOf('/vehicles', { plate: mark, nextInspection: day }),
  };
  return { ...firm, technician, ids };
}

async function openConflict({ admin, book }, technician, siteId: string) {
  const job = await book(technician, { siteId });
  await admin.patch(`/interventions/${job.id}`, { technicianId: null });
  await addReport(technician, job);
  return (await admin.get(`/interventions/${job.id}/conflicts`)).items[0].id;
}
