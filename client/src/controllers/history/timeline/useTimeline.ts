import type { EventType, TimelineEvent } from '@aplomb/domain/interventions/events';
import { minutesBetween } from '@aplomb/domain/time/calendar';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/api/trades';
import { useFormats } from '@/i18n/useFormats';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';
import { sentences } from './sentences';
import { bold, type Sentence, type Teller } from './voice';

export interface TimelineLine extends Sentence {
  id: string;
  day: string;
  time: string;
  details: string[];
  /** When the server heard of it, if it was done offline. */
  synced: string | null;
}

const OFFLINE_FROM_MIN = 2;
const TOGETHER_WITHIN_MIN = 30;
const toldTogether: EventType[] = ['photo_added', 'material_changed', 'checklist_saved'];

const wasOffline = ({ userId, at, receivedAt }: TimelineEvent): boolean =>
  userId !== null && minutesBetween(at, receivedAt) >= OFFLINE_FROM_MIN;
const likeness = (event: TimelineEvent): string =>
  JSON.stringify([event.type, event.facts, event.userId, wasOffline(event)]);

type Run = [TimelineEvent, ...TimelineEvent[]];

/** Three photos in a row make one line. */
function runsOf(events: TimelineEvent[]): Run[] {
  const runs: Run[] = [];
  for (const event of events) {
    const run = runs.at(-1);
    const joins =
      run &&
      toldTogether.includes(event.type) &&
      likeness(run[0]) === likeness(event) &&
      minutesBetween(run[0].at, event.at) < TOGETHER_WITHIN_MIN;
    if (joins) run.push(event);
    else runs.push([event]);
  }
  return runs;
}

export function useTimeline(events: TimelineEvent[]): TimelineLine[] {
  const { t } = useTranslation('timeline');
  const formats = useFormats();
  const phone = usePhoneFormat();
  const trades = useTrades();
  const { longDate, dateTime, time } = formats;
  return runsOf(events).map((run) => {
    const [event] = run;
    const { id, at, receivedAt, note, userName } = event;
    const tell = sentences[event.type] as Teller<EventType>;
    const sentence = tell(event, {
      ...formats,
      phone,
      t,
      trades,
      run,
      who: bold(userName ?? 'Aplomb'),
    });
    const details = sentence.details ?? [note && t('quoted', { words: note })];
    const when =
      longDate(receivedAt) === longDate(at)
        ? t('atTime', { time: time(receivedAt) })
        : t('onDate', { date: dateTime(receivedAt) });
    return {
      ...sentence,
      id,
      day: longDate(at),
      time: time(at),
      details: details.flatMap((detail) => detail || []),
      synced: wasOffline(event) ? t('synced', { when }) : null,
    };
  });
}
