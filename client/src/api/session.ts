import { accessEndpoints, type Session } from '@aplomb/domain/access/endpoints';
import { useSessionState } from '@/context/session';
import { keepToken } from '@/device/credentials';
import { forgetDocuments } from '@/device/documents';
import { onStoredElsewhere } from '@/device/shelf';
import { clearCache } from '@/offline/cache';
import { choose, reloadChoices } from '@/offline/choices';
import { call } from './http';
import { queryClient } from './queries';

const signedInId = (): string | undefined => useSessionState.getState().session?.user.id;

async function forget(userId: string | undefined): Promise<void> {
  if (!userId) return;
  choose(userId, { tappedJobIds: [] });
  forgetDocuments();
  await clearCache(userId);
}

/** The session that can reach the server, for work that runs with no screen. */
export async function restoredSession(): Promise<Session | null> {
  if (!useSessionState.getState().restored) await useSessionState.persist.rehydrate();
  const { session, expired } = useSessionState.getState();
  return expired ? null : session;
}

export async function refreshSession(): Promise<void> {
  const session = await call(accessEndpoints.session, {});
  if (session.user.id !== signedInId()) await forget(signedInId());
  useSessionState.setState({ session, expired: false });
}

export async function beginSession(token: string): Promise<void> {
  // Nothing of the last person's may be sent while the token and the session disagree.
  useSessionState.setState({ expired: true });
  await keepToken(token);
  await refreshSession();
  void queryClient.invalidateQueries();
}

export async function endSession(): Promise<void> {
  const userId = signedInId();
  if (!useSessionState.getState().expired) await call(accessEndpoints.signOut, {});
  await keepToken(null);
  useSessionState.setState({ session: null, expired: false });
  await forget(userId);
}

/** A browser's tabs share one cookie, so signing in or out in one does so in all. */
export function followOtherTabs(): () => void {
  return onStoredElsewhere(async () => {
    const before = signedInId();
    await Promise.all([useSessionState.persist.rehydrate(), reloadChoices()]);
    if (signedInId() !== before) await forget(before);
  });
}
