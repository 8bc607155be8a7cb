import { z } from 'zod';
import { both, type Localized } from '../text/localized';
import { inZone } from '../time/calendar';

export const AMBER_DAYS = 30;

export const expiry = z.object({ flag: z.enum(['ok', 'amber', 'red']), daysLeft: z.number() });
export type Expiry = z.infer<typeof expiry>;

/** An entry is still valid on its last day. */
export function expiryOf(lastDay: string, today: string): Expiry {
  const daysLeft = inZone(lastDay, 'utc').diff(inZone(today, 'utc'), 'days').days;
  if (daysLeft < 0) return { flag: 'red', daysLeft };
  return { flag: daysLeft <= AMBER_DAYS ? 'amber' : 'ok', daysLeft };
}

export function expiryWords({ flag, daysLeft }: Expiry): Localized {
  if (flag === 'ok') return both('Valid', 'Valide');
  if (flag === 'red') return both('Expired', 'Expiré');
  if (daysLeft === 0) return both('Due today', 'Expire aujourd’hui');
  if (daysLeft === 1) return both('Due tomorrow', 'Expire demain');
  return both(`Due in ${daysLeft} days`, `Expire dans ${daysLeft} j`);
}
