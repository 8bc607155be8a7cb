import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { homeOf } from '@/components/shell/destinations';
import { useSessionState } from '@/context/session';

export default function Home(): ReactNode {
  const { session, restored } = useSessionState();
  return restored && <Redirect href={session ? homeOf(session.user) : '/sign-in'} />;
}
