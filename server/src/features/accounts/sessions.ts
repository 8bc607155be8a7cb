import type { Session, SignInStep } from '@aplomb/domain/access/endpoints';
import type { Device } from '@aplomb/domain/access/profile';
import type { Page } from '@aplomb/domain/api/paging';
import { found } from '@aplomb/domain/api/problem';
import { dotted } from '@aplomb/domain/text/dotted';
import { addMinutes } from '@aplomb/domain/time/calendar';
import Bowser from 'bowser';
import { auditAct } from '../../db/audit';
import { wholeList } from '../../db/paging';
import { revokeKeys } from '../../db/publicKeys';
import type { Acting, Tenant } from '../../db/tenant';
import type { Exchange, Visit } from '../../http/route';
import { clearSessionCookie, SESSION_MIN, setSessionCookie, signToken } from '../../http/token';
import { readCompany } from '../company/queries';
import { signal } from '../live/signal';
import { readUser } from '../team/queries';

export async function openSession(
  acting: Acting,
  { services, request, response }: Exchange,
): Promise<SignInStep> {
  const userId = acting.user.id;
  const expiresAt = addMinutes(acting.now, SESSION_MIN);
  const userAgent = request.get('user-agent')?.slice(0, 300) ?? '';
  const session = await acting.db
    .insertInto('sessions')
    .values({ userId, userAgent, expiresAt })
    .returning(['id as sessionId', 'companyId', 'userId'])
    .executeTakeFirstOrThrow();
  await auditAct(acting, 'sign_in', 'user', userId);

  const token = await signToken(services, session, expiresAt);
  setSessionCookie(services, response, token);
  return { token, user: await readUser(acting, userId) };
}

/** Signs someone out everywhere, or everywhere else, live streams included. */
export async function endSessions(
  tenant: Tenant,
  userId: string,
  exceptId?: string,
): Promise<void> {
  const theirs = tenant.db.deleteFrom('sessions').where('userId', '=', userId);
  await (exceptId ? theirs.where('id', '<>', exceptId) : theirs).execute();
  await revokeKeys(tenant, 'challenge', userId);
  await signal(tenant, 'access', { userIds: [userId] });
}

export async function endOwnSession(
  acting: Acting,
  { id }: { id: string },
): Promise<Record<string, never>> {
  const userId = acting.user.id;
  found(
    await acting.db
      .deleteFrom('sessions')
      .where((eb) => eb.and({ id, userId }))
      .returning('id')
      .executeTakeFirst(),
  );
  await auditAct(acting, 'sign_out', 'user', userId);
  await signal(acting, 'access', { userIds: [userId] });
  return {};
}

export function signOut({
  transact,
  sessionId,
  services,
  response,
}: Visit): Promise<Record<string, never>> {
  clearSessionCookie(services, response);
  return transact((acting) => endOwnSession(acting, { id: sessionId }));
}

export async function listDevices({ transact, sessionId }: Visit): Promise<Page<Device>> {
  const sessions = await transact(({ db, user, now }) =>
    db
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', user.id)
      .where('expiresAt', '>', now)
      .orderBy('createdAt', 'desc')
      .execute(),
  );
  return wholeList(
    sessions.map(({ id, createdAt, userAgent }) => {
      const { browser, os } = Bowser.parse(userAgent || '?');
      const name = userAgent.startsWith('Mozilla') ? dotted(browser.name, os.name) : null;
      return { id, createdAt, browser: name, current: id === sessionId };
    }),
  );
}

export async function readSession(acting: Acting): Promise<Session> {
  const { mailer, sms, settings } = acting.services;
  return {
    user: await readUser(acting, acting.user.id),
    company: await readCompany(acting),
    server: {
      sendsEmail: mailer !== null,
      sendsTexts: sms !== null,
      googleMapsApiKey: settings.GOOGLE_MAPS_API_KEY ?? null,
      googleMapId: settings.GOOGLE_MAP_ID,
    },
  };
}
