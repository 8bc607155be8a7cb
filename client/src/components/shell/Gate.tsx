import { can, type Permission } from '@aplomb/domain/access/roles';
import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { SignedInContext, useSessionState } from '@/context/session';
import { homeOf } from './destinations';

interface GateProps {
  needs: Permission;
  /** Lets an expired session through, for screens that read what the device holds. */
  worksOffline?: boolean;
}

export function Gate({ needs, worksOffline, children }: PropsWithChildren<GateProps>): ReactNode {
  const { session, expired, restored } = useSessionState();
  if (!restored) return null;
  if (!session || (expired && !worksOffline)) return <Redirect href="/sign-in" />;
  if (!can(session.user, needs)) return <Redirect href={homeOf(session.user)} />;
  return <SignedInContext value={session}>{children}</SignedInContext>;
}
