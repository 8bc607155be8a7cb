import { messageEndpoints } from '@aplomb/domain/notifications/endpoints';
import {
  channel,
  deliveryStatus,
  type Notification,
} from '@aplomb/domain/notifications/notification';
import { change, type RemoteList, useRemoteList } from '@/api/queries';
import { useTeam } from '@/api/team';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';
import { useAddressState } from '../shared/useAddressState';

type Filters = Partial<Pick<Notification, 'channel' | 'status'>>;

export interface MessageLog {
  filters: Filters;
  setFilters(changes: Filters): void;
  messages: RemoteList<Notification>;
  recipientOf(message: Notification): string;
  retry(message: Notification): Promise<unknown>;
}

export function useMessageLog(): MessageLog {
  const formatPhone = usePhoneFormat();
  const [address, setFilters] = useAddressState<keyof Filters>();
  const filters = {
    channel: channel.safeParse(address.channel).data,
    status: deliveryStatus.safeParse(address.status).data,
  };
  const team = useTeam();
  return {
    filters,
    setFilters,
    messages: useRemoteList(messageEndpoints.list, filters),
    recipientOf: ({ channel: by, recipient }) => {
      if (by === 'push') return team.find(({ id }) => id === recipient)?.name ?? '';
      return by === 'sms' ? formatPhone(recipient) : recipient;
    },
    retry: ({ id }) => change(messageEndpoints.retry, { id }),
  };
}
