import { type Expiry, expiryWords } from '@aplomb/domain/registers/expiry';
import { both, inEachLanguage } from '@aplomb/domain/text/localized';
import type { Tenant } from '../../db/tenant';
import type { Task } from '../../queue/task';
import { notifyStaff } from '../notifications/staff';
import { listInstruments, listQualifications, listVehicles } from './queries';

const subjects = {
  qualifications: both('Welder qualification', 'Qualification de soudeur'),
  instruments: both('Calibration', 'Étalonnage'),
  vehicles: both('Vehicle inspection', 'Contrôle technique'),
};

interface DueEntry extends Expiry {
  id: string;
  register: keyof typeof subjects;
  label: string;
  lastDay: string;
  /** A qualification's holder. */
  userId?: string;
}

export async function dueEntries(tenant: Tenant): Promise<DueEntry[]> {
  const mostUrgent = { limit: 500 };
  const qualifications = (await listQualifications(tenant, mostUrgent)).items;
  const instruments = (await listInstruments(tenant, mostUrgent)).items.filter(
    ({ retired }) => !retired,
  );
  const vehicles = (await listVehicles(tenant, mostUrgent)).items;
  return [
    ...qualifications.map((entry): DueEntry => ({
      ...entry,
      register: 'qualifications',
      label: `${entry.userName}, ${entry.process}`,
      lastDay: entry.validUntil,
    })),
    ...instruments.map((entry): DueEntry => ({
      ...entry,
      register: 'instruments',
      label: `${entry.name} ${entry.serial}`,
      lastDay: entry.nextCalibration,
    })),
    ...vehicles.map((entry): DueEntry => ({
      ...entry,
      register: 'vehicles',
      label: entry.plate,
      lastDay: entry.nextInspection,
    })),
  ].filter(({ flag }) => flag !== 'ok');
}

/** Admins hear of an entry twice: when it turns amber, and when it expires. */
export const warnOfExpiries: Task = {
  name: 'warn_of_expiries',
  every: '5 * * * *',
  run: ({ transact }) =>
    transact(async (tenant) => {
      for (const entry of await dueEntries(tenant)) {
        await notifyStaff(tenant, ['admin'], {
          template: 'register_due',
          onceKey: `due:${entry.id}:${entry.lastDay}:${entry.flag}`,
          title: inEachLanguage(
            (language) => `${subjects[entry.register][language]} · ${expiryWords(entry)[language]}`,
          ),
          body: both(entry.label, entry.label),
          namedUserId: entry.userId,
          link: `/registers?register=${entry.register}&entry=${entry.id}`,
        });
      }
    }),
};
