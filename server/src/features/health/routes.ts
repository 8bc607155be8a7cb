import { endpoint, nothing } from '@aplomb/domain/api/endpoint';
import { z } from 'zod';
import { publicRoute } from '../../http/route';
import type { Feature } from '../feature';

const checkHealth = endpoint('get', '/health', {
  summary: 'Make one round trip to the database',
  permission: 'public',
  input: nothing,
  output: z.object({ status: z.string() }),
});

export const health: Feature = {
  routes: [
    publicRoute(checkHealth, async ({ services }) => {
      await services.database.tenants.query('select 1');
      return { status: 'ok' };
    }),
  ],
};
