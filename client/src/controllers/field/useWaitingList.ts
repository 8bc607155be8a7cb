import { waitsFor } from '@aplomb/domain/field/ordering';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { confirm } from '@/context/feedback';
import type { Entry } from '@/offline/entry';
import { useFieldKit } from './useFieldDays';
import { useSyncStatus } from './useSyncStatus';

export interface WaitingItem {
  entry: Entry;
  state: 'sending' | 'stuck' | 'held' | 'waiting';
  /** How much of its file has gone, from 0 to 1. */
  share: number;
  retry(): Promise<void>;
  discard(): Promise<void>;
}

export function useWaitingList(): { items: WaitingItem[]; sendNow(): Promise<void> } {
  const { t } = useTranslation('sync');
  const { outbox, send } = useFieldKit();
  const { waiting, stuck } = useSyncStatus();
  const sending = useStore(outbox.state, (state) => state.sending);

  const stateOf = (entry: Entry): WaitingItem['state'] => {
    if (sending?.id === entry.id) return 'sending';
    if (stuck.includes(entry)) return 'stuck';
    const held = stuck.some(
      ({ order, action }) => order < entry.order && waitsFor(entry.action, action),
    );
    return held ? 'held' : 'waiting';
  };

  const itemOf = (entry: Entry): WaitingItem => ({
    entry,
    state: stateOf(entry),
    share: sending?.id === entry.id ? sending.share : 0,
    retry: async () => {
      await outbox.clearRefusal(entry.id);
      void send();
    },
    discard: async () => {
      const question = {
        title: t('discardTitle'),
        body: t('discardBody'),
        confirmLabel: t('discard'),
      };
      if (!(await confirm({ ...question, destructive: true }))) return;
      await outbox.remove(({ id }) => id === entry.id);
      void send();
    },
  });
  return { items: waiting.map(itemOf), sendNow: send };
}
