import { distanceKm, pointAt } from '../addresses/place';
import type { Site } from '../customers/site';
import type { FieldJob } from '../field/days';
import { isUnderWay } from '../interventions/status';
import { minutesBetween } from '../time/calendar';
import type { LocationFix } from './locationFix';

export const FIX_EVERY_MS = 60_000;
export const FIXES_KEPT_DAYS = 30;
/** An arrival that the server hears of later than this is no longer news to the customer. */
export const ARRIVAL_NEWS_MIN = 30;
const LONGEST_SHARING_MIN = 12 * 60;
const ARRIVAL_RADIUS_M = 100;

export type Position = Pick<LocationFix, 'lat' | 'lng' | 'accuracyM' | 'at'>;
type Progress = Pick<FieldJob, 'status' | 'enRouteAt' | 'haltedAt'>;

/** Whether a job lets its technician's position be shared. A break overrides it. */
export function allowsSharing({ status, enRouteAt, haltedAt }: Progress, now: string): boolean {
  if (!isUnderWay(status) || haltedAt || !enRouteAt) return false;
  return minutesBetween(enRouteAt, now) < LONGEST_SHARING_MIN;
}

/** Only an exact site and an exact fix can tell that someone is at the door. */
export function isAtSite(fix: Position, site: Site): boolean {
  const door = pointAt(site.lat, site.lng);
  const exact = site.precision === 'housenumber' || site.precision === 'manual';
  if (!door || !exact || fix.accuracyM > ARRIVAL_RADIUS_M) return false;
  return distanceKm(fix, door) * 1000 <= ARRIVAL_RADIUS_M;
}
