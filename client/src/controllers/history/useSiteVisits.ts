import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import { countMatches } from '@aplomb/domain/history/search';
import type { SiteVisit } from '@aplomb/domain/history/visit';
import { foldedWords } from '@aplomb/domain/text/fold';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { type Remote, useRemote } from '@/api/queries';
import { latestVisitsQuery } from '@/api/visits';
import { useFormats } from '@/i18n/useFormats';

interface SiteVisits {
  visits: Remote<SiteVisit[]>;
  matching: SiteVisit[];
  /** There are older visits, and no connection to fetch them. */
  cutShort: boolean;
  typed: string;
  type(text: string): void;
  terms: string[];
}

/** The visits that the device keeps, then all of them. The search runs here, to work offline. */
export function useSiteVisits(siteId: string): SiteVisits {
  const { say } = useFormats();
  const [typed, type] = useState('');
  const kept = useQuery(latestVisitsQuery(siteId)).data;
  const all = useRemote(historyEndpoints.visits, { id: siteId, limit: 500 });
  const page = all.data ?? kept;
  const terms = foldedWords(typed);
  const matches = ({ number, title, report, technicianName, materials }: SiteVisit): boolean => {
    const words = [
      number,
      title,
      report,
      technicianName,
      ...materials.map(({ names }) => say(names)),
    ];
    return countMatches(words.join(' '), terms) === terms.length;
  };
  return {
    visits: { ...all, data: page?.items },
    matching: page?.items.filter(matches) ?? [],
    cutShort: Boolean(all.error && page?.nextCursor),
    typed,
    type,
    terms,
  };
}
