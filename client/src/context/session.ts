import type { Session } from '@aplomb/domain/access/endpoints';
import { can, type Permission } from '@aplomb/domain/access/roles';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SessionState {
  /** Kept on the device, so that the app opens with no connection. */
  session: Session | null;
  /** The server refused the token. What is cached stays readable until the next sign-in. */
  expired: boolean;
  restored: boolean;
}

export const useSessionState = create<SessionState>()(
  persist((): SessionState => ({ session: null, expired: false, restored: false }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ session, expired }) => ({ session, expired }),
    onRehydrateStorage: () => () => {
      useSessionState.setState({ restored: true });
    },
  }),
);

export const SignedInContext = createContext<Session | null>(null);

/** The signed-in person and their company, for any screen behind a `Gate`. */
export function useSession(): Session {
  const session = use(SignedInContext);
  if (!session) throw new Error('This screen belongs behind a Gate.');
  return session;
}

export function useCan(permission: Permission): boolean {
  return can(useSession().user, permission);
}
