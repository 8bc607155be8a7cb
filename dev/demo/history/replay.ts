import type { Intervention, StatusMove } from '@aplomb/domain/interventions/intervention';
import { effectOfMove } from '@aplomb/domain/interventions/status';
import type { Material } from '@aplomb/domain/materials/material';
import { addMinutes, earlier, later } from '@aplomb/domain/time/calendar';
import type { JobTypeEntry } from '@aplomb/domain/trades/trade';
import type { Acting, Actor } from '@aplomb/server/db/tenant';
import { addNote } from '@aplomb/server/features/history/notes';
import { createJob } from '@aplomb/server/features/interventions/create';
import { recordEvent } from '@aplomb/server/features/interventions/events';
import { recordMove } from '@aplomb/server/features/interventions/move';
import type { JobColumns } from '@aplomb/server/features/interventions/tables';
import { updateJob } from '@aplomb/server/features/interventions/update';
import { orderReport } from '@aplomb/server/features/reports/order';
import { sql } from 'kysely';
import { between } from '../chance';
import { fit, inspect, photograph, type Pictures, sign, write } from './captures';
import type { Tale } from './tales';

/** A tale with its people, place and times. */
export interface Scene extends Tale {
  id: string;
  followsId?: string;
  work: JobTypeEntry;
  parts: Pick<Material, 'code' | 'names' | 'unit'>[];
  siteId: string;
  equipmentId?: string;
  signer: string;

  planner: Actor;
  technician: Actor;
  firstChoice: Actor;
  loggedAt: string;
  start: string;
  withReport: boolean;
}

const DAY_MIN = 24 * 60;

/** The seed's transaction as it stood for someone at a past time. With no listeners, nothing is sent. */
export async function actAs(
  admin: Acting,
  user: Actor,
  at: string,
  receivedAt = at,
): Promise<Acting> {
  await sql`select set_config('app.user_id', ${user.id}, true), set_config('app.now', ${earlier(receivedAt, admin.now)}, true)`.execute(
    admin.db,
  );
  return {
    ...admin,
    user,
    now: earlier(at, admin.now),
    services: { ...admin.services, listeners: [] },
  };
}

function move(
  acting: Acting,
  job: Intervention,
  to: StatusMove,
  also: Partial<JobColumns> = {},
): Promise<Intervention> {
  return recordMove(acting, job, to, { ...effectOfMove(job, to, acting.now), ...also });
}

async function plan(admin: Acting, scene: Scene): Promise<Intervention> {
  const { id, followsId, siteId, title, work, planner, loggedAt, start, postponed = [] } = scene;
  const dateAfter = (setbacks: number): string =>
    addMinutes(start, (setbacks - postponed.length) * 7 * DAY_MIN);
  let job = await createJob(await actAs(admin, planner, loggedAt), {
    id,
    followsId,
    siteId,
    title,
    type: work.trade,
    jobTypes: [work.code],
    description: scene.asked,
    priority: scene.emergency ? 'emergency' : 'normal',
    technicianId: scene.firstChoice.id,
    plannedStart: dateAfter(0),
  });
  for (const [index, postponeReason] of postponed.entries()) {
    const office = await actAs(admin, planner, dateAfter(index));
    job = await move(office, job, {
      status: 'postponed',
      postponeReason,
      plannedStart: dateAfter(index + 1),
    });
  }
  if (scene.firstChoice === scene.technician) return job;
  return updateJob(await actAs(admin, planner, later(loggedAt, addMinutes(start, -75))), {
    id,
    technicianId: scene.technician.id,
  });
}

async function visit(admin: Acting, scene: Scene, pictures: Pictures): Promise<Intervention> {
  const { id: interventionId, work, technician, signer, equipmentId, outcome, reopened } = scene;
  const arrival = addMinutes(scene.start, Math.round(between(-5, 12)));
  const onSiteMin = Math.round(work.durationMin * between(0.75, 1.2));
  const onSite = (minutes: number): Promise<Acting> =>
    actAs(
      admin,
      technician,
      addMinutes(arrival, minutes),
      addMinutes(arrival, scene.offline && minutes === onSiteMin ? minutes + 6 : minutes),
    );

  const planned = await plan(admin, scene);
  await admin.db
    .insertInto('files')
    .values(
      Object.values(pictures).map((file) => ({
        ...file,
        interventionId,
        audience: 'job' as const,
      })),
    )
    .execute();
  if (equipmentId)
    await admin.db.insertInto('jobEquipment').values({ interventionId, equipmentId }).execute();
  const leaving = await onSite(-Math.round(between(12, 28)));
  await recordEvent(leaving, planned, { type: 'seen', facts: {} });
  let job = await move(leaving, planned, { status: 'en_route' }, { seenAt: leaving.now });
  job = await move(await onSite(0), job, { status: 'in_progress' });
  await photograph(await onSite(3), job, 'before', pictures);

  const finishing = await onSite(onSiteMin - 8);
  if (equipmentId || scene.fault || work.checklistRequired)
    await inspect(finishing, job, scene.fault);
  for (const part of scene.parts) await fit(finishing, job, part);
  await photograph(finishing, job, 'after', pictures);
  await write(finishing, job, scene.report ?? job.title);
  const done = await onSite(onSiteMin);
  await sign(done, job, signer, pictures);
  job = await move(done, job, { status: 'completed', outcome }, { onSiteMin });
  if (scene.withReport) await orderReport(done, job, { email: false });
  if (!reopened) return job;

  job = await move(await actAs(admin, admin.user, addMinutes(done.now, 10)), job, {
    status: 'in_progress',
  });
  const doneAgain = await onSite(onSiteMin + 35);
  await write(doneAgain, job, reopened);
  job = await move(doneAgain, job, { status: 'completed' }, { onSiteMin: onSiteMin + 25 });
  await orderReport(doneAgain, job, { email: false });
  return job;
}

export async function replayCancellation(admin: Acting, scene: Scene): Promise<void> {
  const job = await plan(admin, scene);
  const office = await actAs(admin, scene.planner, addMinutes(scene.start, -20));
  await move(office, job, { status: 'cancelled', cancelReason: scene.cancelled });
}

export async function replay(admin: Acting, scene: Scene, pictures: Pictures): Promise<void> {
  const { id: interventionId, planner, note, review } = scene;
  const job = await visit(admin, scene, pictures);
  const afterwards = await actAs(
    admin,
    planner,
    addMinutes(job.completedAt ?? scene.start, between(40, 200)),
  );
  if (note) await addNote(afterwards, { interventionId, text: note });
  if (!review) return;
  const [rating, comment] = review;
  const { db, now } = afterwards;
  await db
    .insertInto('reviews')
    .values({
      interventionId,
      technicianId: job.technicianId,
      rating,
      comment,
      openUntil: now,
      submittedAt: now,
    })
    .execute();
  await recordEvent(afterwards, job, { type: 'reviewed', facts: { rating }, note: comment });
}
