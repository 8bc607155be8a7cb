import { can } from '@aplomb/domain/access/roles';
import { liveStream } from '@aplomb/domain/notifications/live';
import { createSession } from 'better-sse';
import { openVisit, type Route } from '../../http/route';
import type { LiveHub } from './hub';
import type { Signal } from './signal';

export function liveRoute(hub: LiveHub): Route {
  return {
    endpoint: liveStream,
    handle: async (services, request, response) => {
      const visit = await openVisit(liveStream, { services, request, response });
      const user = await visit.transact(async (acting) => acting.user);
      const stream = await createSession(request, response);
      if (response.closed) return;

      const end = (): void => {
        unfollow();
        response.end();
      };
      const hear = ({ topic, everyone, office, userIds }: Signal): void => {
        const concerned =
          everyone || userIds?.includes(user.id) || (office && can(user, 'seeAllJobs'));
        if (!concerned || !stream.isConnected) return;
        if (topic === 'access') end();
        else stream.push({ topic });
      };
      const unfollow = hub.follow(visit.companyId, hear, end);
      response.once('close', unfollow);
    },
  };
}
