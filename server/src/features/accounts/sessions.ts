import type { Session, SignInStep } from '@aplomb/domain/access/endpoints';
import { addMinutes } from '@aplomb/domain/time/calendar';
import { auditAct } from '../../db/audit';
import type { Acting } from '../../db/tenant';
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

export async function signOut({
  transact,
  sessionId,
  services,
  response,
}: Visit): Promise<Record<string, never>> {
  await transact(async (acting) => {
    await acting.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    await auditAct(acting, 'sign_out', 'user', acting.user.id);
    await signal(acting, 'access', { userIds: [acting.user.id] });
  });
  clearSessionCookie(services, response);
  return {};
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
