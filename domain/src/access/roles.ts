import { z } from 'zod';

export const roles = ['admin', 'planner', 'technician'] as const;
export const role = z.enum(roles);
export type Role = z.infer<typeof role>;

const office = ['admin', 'planner'] as const;
const admins = ['admin'] as const;

/** The one table of who may do what. Routes enforce it and screens follow it. */
const holders = {
  signedIn: roles,
  /** Technicians are further held to their own jobs. */
  workOnJobs: roles,
  seeAllJobs: office,
  plan: office,
  manageCustomers: office,
  bill: office,
  seeTeam: office,
  seeMessages: office,
  reopenJobs: admins,
  manageTeam: admins,
  manageTrades: admins,
  manageRegisters: admins,
  manageCompany: admins,
  manageData: admins,
  seeAudit: admins,
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof holders;

export function can(person: { role: Role }, permission: Permission): boolean {
  const allowed: readonly Role[] = holders[permission];
  return allowed.includes(person.role);
}
