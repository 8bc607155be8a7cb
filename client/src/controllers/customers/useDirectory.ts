import type { ListedCustomer } from '@aplomb/domain/customers/customer';
import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { type RemoteList, useRemoteList } from '@/api/queries';
import { useSettled } from '@/context/useSettled';
import { useWindowSize } from '@/context/useWindowSize';
import { useAddressState } from '@/controllers/shared/useAddressState';

interface Directory {
  typed: string;
  setTyped(typed: string): void;
  q: string;
  list: RemoteList<ListedCustomer>;
  selectedId: string | undefined;
  open(id: string): void;
}

export function useDirectory(): Directory {
  const { desk } = useWindowSize();
  const router = useRouter();
  const [address, setAddress] = useAddressState<'q' | 'customer'>();
  const [typed, setTyped] = useState(address.q ?? '');
  const q = useSettled(typed.trim(), 120);
  const list = useRemoteList(customerEndpoints.list, { q });
  return {
    typed,
    q,
    list,
    selectedId: address.customer ?? list.data?.[0]?.id,
    setTyped: (words) => {
      setTyped(words);
      setAddress({ q: words || undefined, customer: undefined });
    },
    open: (id) => (desk ? setAddress({ customer: id }) : router.push(`/customers/${id}`)),
  };
}
