import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';
import { byId, day, id, out } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { says } from '../api/validation';
import { documentStatus } from '../billing/document';
import {
  intervention,
  interventionChanges,
  outcome,
  savedIntervention,
} from '../interventions/intervention';
import { locationFix } from '../presence/locationFix';
import { workingHours } from '../team/user';
import { both } from '../text/localized';
import { addDays } from '../time/calendar';
import { absence, booking, newAbsence, plan } from './plan';

const MAX_PLAN_DAYS = 31;

const period = z
  .object({ from: day, to: day })
  .refine(
    ({ from, to }) => from <= to && to < addDays(from, MAX_PLAN_DAYS),
    says(both(`Ask for 1 to ${MAX_PLAN_DAYS} days.`, `Demandez de 1 à ${MAX_PLAN_DAYS} jours.`), [
      'to',
    ]),
  );

const rebooking = interventionChanges.pick({
  id: true,
  version: true,
  technicianId: true,
  plannedStart: true,
  durationMin: true,
});
export type Rebooking = z.infer<typeof rebooking>;

const absenceWithJobs = absence.extend({ jobsToMove: z.array(booking) });
export type AbsenceWithJobs = z.infer<typeof absenceWithJobs>;

const pinnedJob = intervention
  .pick({
    id: true,
    number: true,
    title: true,
    type: true,
    status: true,
    priority: true,
    plannedStart: true,
    durationMin: true,
    requiredSkills: true,
    customerName: true,
    siteAddress: true,
    technicianId: true,
    technicianName: true,
  })
  .extend({ lat: z.number().nullable(), lng: z.number().nullable() });
export type PinnedJob = z.infer<typeof pinnedJob>;

const waitingJob = intervention.extend({
  /** How the job that it follows ended. */
  followedOutcome: outcome.nullable(),
  /** Where its latest quote stands. */
  quoteStatus: documentStatus.nullable(),
});
export type WaitingJob = z.infer<typeof waitingJob>;

export const planningEndpoints = {
  plan: endpoint('get', '/plan', {
    summary: 'Read the crew with their jobs, absences and breaks over some days',
    permission: 'plan',
    input: period,
    output: plan,
    follows: ['interventions', 'availability'],
  }),
  toPlan: endpoint('get', '/to-plan', {
    summary: 'List drafts and postponed jobs, most pressing first',
    permission: 'plan',
    input: paging,
    output: pageOf(waitingJob),
    follows: ['interventions'],
  }),
  rebook: endpoint('post', '/plan/moves', {
    summary: 'Move or reassign several jobs, all or none',
    permission: 'plan',
    input: z.object({ moves: z.array(rebooking).min(1).max(100) }),
    output: pageOf(savedIntervention),
  }),
  pins: endpoint('get', '/plan/pins', {
    summary: 'List a day’s jobs with their positions; a technician gets their own',
    permission: 'workOnJobs',
    input: z.object({ date: day }),
    output: pageOf(pinnedJob),
    follows: ['interventions'],
  }),
  positions: endpoint('get', '/positions', {
    summary: 'List each technician’s last fix of the past 12 hours',
    permission: 'plan',
    input: nothing,
    output: pageOf(locationFix),
    follows: ['positions'],
  }),
  markSeen: endpoint('post', '/interventions/:id/seen', {
    summary: 'Tell the office that an assignment was seen',
    permission: 'workOnJobs',
    input: byId,
    output: z.object({ seenAt: out.instant.nullable() }),
  }),
};

export const availabilityEndpoints = {
  listAbsences: endpoint('get', '/absences', {
    summary: 'List current and coming absences, with the jobs to move',
    permission: 'plan',
    input: paging.extend({ userId: id.optional() }),
    output: pageOf(absenceWithJobs),
    follows: ['interventions', 'availability'],
  }),
  addAbsence: endpoint('post', '/absences', {
    summary: 'Record an absence',
    permission: 'plan',
    input: newAbsence,
    output: absenceWithJobs,
  }),
  handOver: endpoint('post', '/absences/:id/hand-over', {
    summary:
      'Give an absence’s jobs to the nearest free colleagues, and list those that were taken',
    permission: 'plan',
    input: byId,
    output: pageOf(intervention),
  }),
  removeAbsence: endpoint('delete', '/absences/:id', {
    summary: 'Remove an absence',
    permission: 'plan',
    input: byId,
    output: absence,
  }),
  setWorkingHours: endpoint('put', '/users/:id/working-hours', {
    summary: 'Set someone’s working hours',
    permission: 'plan',
    input: z.object({ id, workingHours }),
    output: z.object({ workingHours }),
  }),
};
