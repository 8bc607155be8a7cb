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

interface Verified {
  claims: Claims;
  signedWith: Services['secrets'];
  expiresAt: string;
}

const MOST_REMEMBERED = 5000;
const verified = new Map<string, Verified>();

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

async function verify({ secrets, clock }: Services, token: string): Promise<Verified> {
  const { payload } = await jwtVerify<{ companyId: string; sub: string; jti: string; exp: number }>(
    token,
    secrets.signingKey,
    { algorithms: ['HS256'], currentDate: new Date(clock.now()) },
  ).catch(() => Promise.reject(problems.signedOut()));
  const claims = { companyId: payload.companyId, userId: payload.sub, sessionId: payload.jti };
  return { claims, signedWith: secrets, expiresAt: new Date(payload.exp * 1000).toISOString() };
}

/** A signature is checked once. Its session is looked up by every transaction all the same. */
export async function readToken(services: Services, request: Request): Promise<Claims> {
  const token = presentedToken(request) ?? '';
  const known = verified.get(token);
  if (known?.signedWith === services.secrets && services.clock.now() < known.expiresAt)
    return known.claims;

  const fresh = await verify(services, token);
  if (verified.size >= MOST_REMEMBERED) verified.clear();
  verified.set(token, fresh);
  return fresh.claims;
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
