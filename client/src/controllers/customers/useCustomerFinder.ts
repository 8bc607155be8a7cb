import type { ListedCustomer } from '@aplomb/domain/customers/customer';
import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import { readPhone } from '@aplomb/domain/customers/phone';
import { useState } from 'react';
import { queryClient, queryOf, useRemote } from '@/api/queries';
import { useSettled } from '@/context/useSettled';

const SHOWN = 5;

interface CustomerFinding {
  typed: string;
  type(typed: string): void;
  /** Undefined until there is an answer. */
  matches: ListedCustomer[] | undefined;
  hasMore: boolean;
  error: Error | null;
  /** Waits for the answer, since a typist presses Return before it has come. */
  firstMatch(): Promise<ListedCustomer | undefined>;
}

/** The box of a new customer's form where a fruitless search belongs. */
export function fieldForSearch(typed: string, country: string): 'name' | 'phone' | 'email' {
  if (typed.includes('@')) return 'email';
  return readPhone(typed, country) ? 'phone' : 'name';
}

export function useCustomerFinder(exceptId?: string): CustomerFinding {
  const { list } = customerEndpoints;
  const [typed, type] = useState('');
  const q = useSettled(typed.trim(), 120);
  const { data, error } = useRemote(list, q ? { q, limit: SHOWN } : null);
  const isOffered = ({ id }: ListedCustomer): boolean => id !== exceptId;
  return {
    typed,
    type,
    error,
    matches: data?.items.filter(isOffered),
    hasMore: Boolean(data?.nextCursor),
    firstMatch: async () => {
      const page = await queryClient.fetchQuery(queryOf(list, { q: typed.trim(), limit: SHOWN }));
      return page.items.find(isOffered);
    },
  };
}
