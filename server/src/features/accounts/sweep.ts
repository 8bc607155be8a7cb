import { addMinutes } from '@aplomb/domain/time/calendar';
import type { Task } from '../../queue/task';

const REPLIES_KEPT_MIN = 90 * 24 * 60;

export const sweepExpired: Task = {
  name: 'sweep_expired',
  every: '20 2 * * *',
  run: async ({ services, transact }) => {
    await transact(async ({ db, now }) => {
      await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
      await db
        .deleteFrom('publicKeys')
        .where('kind', 'in', ['challenge', 'reset', 'invitation'])
        .where('expiresAt', '<', now)
        .execute();
      await db
        .deleteFrom('storedReplies')
        .where('createdAt', '<', addMinutes(now, -REPLIES_KEPT_MIN))
        .execute();
    });
    await services.database.shared.query('delete from rate_limits where expire < $1', [Date.now()]);
  },
};
