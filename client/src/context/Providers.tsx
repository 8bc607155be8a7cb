import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { GestureRoot } from '@/device/GestureRoot';
import { followLive } from '@/api/live';
import { queryClient } from '@/api/queries';
import { followOtherTabs, refreshSession } from '@/api/session';
import { followInbox } from '@/controllers/notifications/announce';
import { forgetDocuments } from '@/device/documents';
import { deviceLanguage, i18n } from '@/i18n';
import { FieldWork } from './FieldWork';
import { useSessionState } from './session';

export function Providers({ children }: PropsWithChildren): ReactNode {
  const userId = useSessionState(({ session, expired }) =>
    expired ? undefined : session?.user.id,
  );
  const fieldWorkerId = useSessionState(({ session }) =>
    session?.user.worksInField ? session.user.id : undefined,
  );
  const language = useSessionState(({ session }) => session?.user.language ?? deviceLanguage);

  useEffect(() => void i18n.changeLanguage(language), [language]);

  useEffect(() => {
    if (!userId) return;
    // With no connection the stored session stands.
    refreshSession().catch(() => undefined);
    return followLive();
  }, [userId]);

  useEffect(() => (userId ? followInbox(userId) : undefined), [userId]);
  useEffect(() => followOtherTabs(), []);
  useEffect(() => forgetDocuments(), []);

  useEffect(() => {
    const watch = addNetworkStateListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
    return () => watch.remove();
  }, []);

  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => watch.remove();
  }, []);

  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        {fieldWorkerId && <FieldWork key={fieldWorkerId} userId={fieldWorkerId} />}
        <GestureRoot>{children}</GestureRoot>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
