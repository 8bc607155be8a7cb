import type { EventType, TimelineEvent } from '@aplomb/domain/interventions/events';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { Trades } from '@/api/trades';
import type { ColorName } from '@/constants/theme';
import type { ScreenFormats } from '@/i18n/useFormats';

export interface Sentence {
  icon: LucideIcon;
  fill?: ColorName;
  text: string;
  /** Smaller lines under it. Without them, the event's note is quoted. */
  details?: (string | false | null | undefined)[];
}

export interface Voice extends ScreenFormats {
  t: TFunction<'timeline'>;
  trades: Trades;
  phone(number: string): string;
  /** Who did it, in bold. */
  who: string;
  /** The like events that this sentence stands for, itself included. */
  run: TimelineEvent[];
}

export type Teller<Type extends EventType> = (
  event: Extract<TimelineEvent, { type: Type }>,
  voice: Voice,
) => Sentence;

/** No stored text can hold this character, so a name can never pass for markup. */
export const BOLD_MARK = '\0';

export function bold(words: string | null): string {
  return `${BOLD_MARK}${words ?? ''}${BOLD_MARK}`;
}
