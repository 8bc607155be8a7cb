import { randomUUID } from 'node:crypto';
import { found } from '@aplomb/domain/api/problem';
import { addDays, addMinutes, atTime, dayOf, inZone } from '@aplomb/domain/time/calendar';
import type { Acting } from '@aplomb/server/db/tenant';
import { listPrices } from '@aplomb/server/features/materials/priceList';
import { type Catalogue, isOffered, readCatalogue } from '@aplomb/server/features/trades/catalogue';
import { between, pick } from '../chance';
import { roux } from '../firms';
import { storePictures } from './captures';
import { everydayTale, likelyJobType } from './everyday';
import { actAs, replay, replayCancellation, type Scene } from './replay';
import { memorableTales, rounds, type Tale } from './tales';

const DAYS = 730;
const EVERYDAY_JOBS = 110;
const LATEST_DAYS = [1, 1, 1, 2, 2, 2, 3, 3, 4, 5, 6];
const FOLLOW_UP_DAYS = 7;

async function chooseTales({ db, now, company }: Acting, catalogue: Catalogue): Promise<Tale[]> {
  const offered = [...catalogue.jobTypes.values()].filter(
    (jobType) => isOffered(catalogue, jobType) && jobType.durationMin <= 180,
  );
  const customers = await db
    .selectFrom('customers')
    .innerJoin('sites', 'sites.customerId', 'customers.id')
    .select(['name', 'kind'])
    .limit(60)
    .execute();
  // Businesses call more often than households.
  const callers = customers.flatMap(({ name, kind }) =>
    kind === 'business' ? [name, name] : name,
  );
  const spread = Array.from({ length: EVERYDAY_JOBS }, () => Math.ceil(between(6, DAYS)));
  const everyday = [...LATEST_DAYS, ...spread].map((daysAgo) => {
    const work = likelyJobType(
      offered,
      inZone(now, company.timeZone).minus({ days: daysAgo }).month,
    );
    return everydayTale({ customer: pick(callers), jobType: work.code, daysAgo }, work);
  });
  const regular = rounds.flatMap(({ everyDays, ...tale }) =>
    Array.from({ length: Math.ceil((DAYS - tale.daysAgo) / everyDays) }, (_, turn) =>
      everydayTale(
        { ...tale, daysAgo: tale.daysAgo + turn * everyDays },
        found(catalogue.jobTypes.get(tale.jobType)),
      ),
    ),
  );
  return [...memorableTales, ...regular, ...everyday];
}

function withFollowUp(scene: Scene): Scene[] {
  if (!scene.followUp || scene.daysAgo <= FOLLOW_UP_DAYS) return [scene];
  const uneventful = { emergency: false, outcome: undefined, postponed: [], review: undefined };
  const sequel = {
    id: randomUUID(),
    followsId: scene.id,
    asked: 'Finish the repair.',
    report: scene.followUp,
    loggedAt: addMinutes(scene.start, 180),
    start: addMinutes(scene.start, FOLLOW_UP_DAYS * 24 * 60),
  };
  return scene.cancelled ? [scene] : [scene, { ...scene, ...uneventful, ...sequel }];
}

async function stage(admin: Acting, catalogue: Catalogue, tales: Tale[]): Promise<Scene[]> {
  const {
    db,
    now,
    company: { timeZone: zone },
  } = admin;
  const staff = await db
    .selectFrom('users')
    .select(['id', 'name', 'role', 'skills'])
    .orderBy('name')
    .execute();
  const sites = await db
    .selectFrom('sites')
    .innerJoin('customers', 'customers.id', 'sites.customerId')
    .select(['sites.id', 'name', 'contactName'])
    .execute();
  const equipment = await db.selectFrom('equipment').selectAll().execute();
  const prices = await listPrices(admin);

  return tales.flatMap((tale) => {
    const work = found(catalogue.jobTypes.get(tale.jobType));
    const site = found(sites.find(({ name }) => name === tale.customer));
    const piece = equipment.find(
      ({ siteId, kind }) => siteId === site.id && kind === tale.equipment,
    );
    const able = staff.filter(({ skills }) => work.skills.every((skill) => skills.includes(skill)));
    const anyDay = addDays(dayOf(now, zone), -tale.daysAgo);
    const day = tale.emergency
      ? anyDay
      : addDays(anyDay, -Math.max(0, inZone(anyDay, zone).weekday - 5));
    if (able.length === 0 || day < addDays(piece?.fittedOn ?? day, -7)) return [];

    const memorable = memorableTales.includes(tale);
    const start = atTime(
      day,
      memorable ? '15:30' : pick(['08:30', '09:00', '10:30', '11:00', '13:30', '14:00', '15:00']),
      zone,
    );
    const noticeDays = Math.ceil(between(0, 5)) + 7 * (tale.postponed?.length ?? 0);
    const technician = memorable ? found(able[0]) : pick(able);
    return withFollowUp({
      ...tale,
      id: randomUUID(),
      work,
      start,
      technician,
      parts: prices.filter(({ code }) => work.materials.slice(0, memorable ? 3 : 1).includes(code)),
      siteId: site.id,
      equipmentId: piece?.id,
      signer: site.contactName || site.name,
      planner: pick(staff.filter(({ role }) => role !== 'technician')),
      firstChoice: (tale.reassigned && able.find((other) => other !== technician)) || technician,
      loggedAt: tale.emergency
        ? addMinutes(start, -between(35, 70))
        : addMinutes(atTime(addDays(day, -noticeDays), '08:00', zone), between(0, 540)),
      withReport: memorable || tale.daysAgo <= 2,
    });
  });
}

/** Two years of past jobs. The latest and the memorable ones have their report built. */
export async function seedHistory(admin: Acting): Promise<void> {
  if (admin.company.id !== roux.id) return;
  const catalogue = await readCatalogue(admin);
  const scenes = await stage(admin, catalogue, await chooseTales(admin, catalogue));
  scenes.sort((a, b) => a.loggedAt.localeCompare(b.loggedAt));
  // Pictures are stored on other threads while the jobs are being written.
  const storing = scenes.map(({ cancelled, work, signer }) =>
    cancelled ? null : storePictures(admin, work.trade, signer),
  );
  for (const [index, scene] of scenes.entries()) {
    const pictures = await storing[index];
    await (pictures ? replay(admin, scene, pictures) : replayCancellation(admin, scene));
  }
  await actAs(admin, admin.user, admin.now);
}
