import { randomUUID } from 'node:crypto';
import { addMinutes } from '@aplomb/domain/time/calendar';
import { inCompany } from '@aplomb/server/db/tenant';
import type { Services } from '@aplomb/server/services/services';
import { seedAddressBook } from './addressBook';
import { seedBilling } from './billing';
import { seedCustomers, seedLooseEnds } from './customers';
import { seedEquipment } from './equipment';
import { type DemoFirm, demoFirms } from './firms';
import { seedHistory } from './history';
import { actAs } from './history/replay';
import { seedMaintenance } from './maintenance';
import { asPlanner, fillPlan } from './plan';
import { seedRegisters } from './registers';
import { seedStaff } from './staff';
import { seedWaiting } from './waiting';
import { playWorkday } from './workday';

const FOUNDED_DAYS_AGO = 760;
const REFILL_MS = 2 * 60_000;

async function seedOnce(services: Services, firm: DemoFirm): Promise<void> {
  const adminId = randomUUID();
  await inCompany(services, { companyId: firm.id, userId: adminId }, async (empty) => {
    if (empty.company) return;
    const founded = addMinutes(empty.now, -FOUNDED_DAYS_AGO * 24 * 60);
    const { user, ...firmAtFirst } = await seedStaff({ ...empty, now: founded }, firm, adminId);
    const admin = { ...firmAtFirst, user, now: empty.now };
    await seedCustomers(await actAs(admin, user, founded));
    await actAs(admin, user, admin.now);
    await seedRegisters(admin);
    await seedEquipment(admin);
    await seedHistory(admin);
    await seedBilling(admin);
    await seedWaiting(admin);
    await seedMaintenance(admin);
    await seedLooseEnds(admin);
  });
}

export async function seedDemo(services: Services): Promise<void> {
  await seedAddressBook(services);
  for (const firm of demoFirms) {
    await seedOnce(services, firm);
    await asPlanner(services, firm.id, fillPlan);
    await playWorkday(services, firm.id);
  }
}

/** Keeps the coming days filled, however long the server runs. */
export function keepDemoAlive(services: Services): void {
  setInterval(() => seedDemo(services).catch(console.error), REFILL_MS).unref();
}
