import { accessEndpoints } from '@aplomb/domain/access/endpoints';
import { useSessionState } from '@/context/session';
import { keepToken } from '@/device/credentials';
import { call } from './http';
import { queryClient } from './queries';

export async function refreshSession(): Promise<void> {
  useSessionState.setState({ session: await call(accessEndpoints.session, {}), expired: false });
}

export async function beginSession(token: string): Promise<void> {
  await keepToken(token);
  queryClient.clear();
  await refreshSession();
}

export async function endSession(): Promise<void> {
  if (!useSessionState.getState().expired) await call(accessEndpoints.signOut, {});
  await keepToken(null);
  useSessionState.setState({ session: null, expired: false });
  queryClient.clear();
}
