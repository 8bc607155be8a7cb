import { type RefObject, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useWindowSize } from '@/context/useWindowSize';
import { useAddressState } from '../shared/useAddressState';

export const jobParts = ['photos', 'report', 'checklist', 'materials', 'signature'] as const;
export type JobPart = (typeof jobParts)[number];

/** Below this height, what follows a job's summary starts under the bar at the foot. */
export const SHORT_WINDOW = 760;

interface JobParts {
  part: JobPart;
  show(part: JobPart): void;
  onSummaryLayout(event: LayoutChangeEvent): void;
}

/** The job's open tab. On a short phone, asking for one also scrolls the summary out of its way. */
export function useJobParts(page: RefObject<ScrollView | null>, stacked: boolean): JobParts {
  const [{ tab }, setAddress] = useAddressState<'tab'>();
  const part = jobParts.find((name) => name === tab) ?? 'photos';
  const cramped = useWindowSize().height < SHORT_WINDOW && stacked;
  const summaryHeight = useRef(0);
  const [toReveal, setToReveal] = useState<{ part: JobPart }>();

  useEffect(() => {
    if (toReveal?.part === part) page.current?.scrollTo({ y: summaryHeight.current });
  }, [page, toReveal, part]);

  return {
    part,
    show: (next) => {
      setAddress({ tab: next });
      if (cramped) setToReveal({ part: next });
    },
    onSummaryLayout: ({ nativeEvent }) => {
      summaryHeight.current = nativeEvent.layout.height;
    },
  };
}
