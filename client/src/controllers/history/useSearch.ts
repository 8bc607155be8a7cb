import { readingsOf } from '@aplomb/domain/history/search';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSession } from '@/context/session';

const SETTLE_MS = 180;

export interface Search {
  typed: string;
  type(text: string): void;
  /** What is searched for, once the typing has paused. */
  q: string | undefined;
  /** The words to mark in the results. */
  terms: string[];
}

/** A search box whose words the screen's URL holds. */
export function useSearch(): Search {
  const router = useRouter();
  const { country } = useSession().company;
  const held = String(useLocalSearchParams<{ q?: string }>().q ?? '');
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === held) setDraft(null);
  useEffect(() => {
    if (draft === null) return;
    const timer = setTimeout(
      () => router.setParams({ q: draft || undefined, job: undefined }),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [draft, router]);
  return {
    typed: draft ?? held,
    type: setDraft,
    q: held.trim() || undefined,
    terms: readingsOf(held, country).flat(),
  };
}
