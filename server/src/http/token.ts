import { problems } from '@aplomb/domain/api/problem';
import { parse as parseCookies } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import type { Services } from '../services/services';

export interface Claims {
  companyId: string;
  userId: string;
  sessionId: string;
}

const COOKIE = 'aplomb_session';
export const SESSION_MIN = 30 * 24 * 60;

export function signToken(
  { secrets }: Services,
  { companyId, userId, sessionId }: Claims,
  expiresAt: string,
): Promise<string> {
  return new SignJWT({ companyId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setJti(sessionId)
    .setExpirationTime(new Date(expiresAt))
    .sign(secrets.signingKey);
}

function presentedToken(request: Request): string | undefined {
  const bearer = /^Bearer (.+)$/i.exec(request.get('authorization') ?? '')?.[1];
  if (bearer) return bearer;
  // Another site cannot add this header, so it cannot write with the office's cookie.
  const fromOurApp = request.method === 'GET' || request.get('x-requested-with') === 'aplomb';
  return fromOurApp ? parseCookies(request.get('cookie') ?? '')[COOKIE] : undefined;
}

export async function readToken({ secrets, clock }: Services, request: Request): Promise<Claims> {
  try {
    const { payload } = await jwtVerify<{ companyId: string; sub: string; jti: string }>(
      presentedToken(request) ?? '',
      secrets.signingKey,
      { algorithms: ['HS256'], currentDate: new Date(clock.now()) },
    );
    return { companyId: payload.companyId, userId: payload.sub, sessionId: payload.jti };
  } catch {
    throw problems.signedOut();
  }
}

function cookieOptions({ settings }: Services): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    path: '/api',
    secure: settings.PUBLIC_URL.startsWith('https:'),
  };
}

export function setSessionCookie(services: Services, response: Response, token: string): void {
  response.cookie(COOKIE, token, { ...cookieOptions(services), maxAge: SESSION_MIN * 60_000 });
}

export function clearSessionCookie(services: Services, response: Response): void {
  response.clearCookie(COOKIE, cookieOptions(services));
}
