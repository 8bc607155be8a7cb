import type { Language, Localized } from '@aplomb/domain/text/localized';
import { minutesBetween } from '@aplomb/domain/time/calendar';
import { type Formats, formatsFor } from '@aplomb/domain/time/formats';
import { useTranslation } from 'react-i18next';
import { useSessionState } from '@/context/session';

export interface ScreenFormats extends Formats {
  language: Language;
  zone: string;
  /** Picks the reader's language from a wording that the domain or the server holds. */
  say(text: Localized): string;
  ago(at: string, now: string): string;
}

const unbroken = (words: string): string => words.replaceAll(' ', '\u00A0');

/** Formats in the reader's language and the company's time zone, whatever the device's. */
export function useFormats(): ScreenFormats {
  const { t, i18n } = useTranslation();
  const zone = useSessionState((state) => state.session?.company.timeZone ?? 'utc');
  const language = i18n.language as Language;
  const formats = formatsFor(language, zone);
  return {
    ...formats,
    date: (at) => unbroken(formats.date(at)),
    dateTime: (at) => unbroken(formats.dateTime(at)),
    shortDay: (at) => unbroken(formats.shortDay(at)),
    language,
    zone,
    say: (text) => text[language],
    ago: (at, now) => {
      const minutes = Math.floor(minutesBetween(at, now));
      if (minutes < 1) return t('justNow');
      return minutes < 12 * 60
        ? t('ago', { duration: formats.duration(minutes) })
        : formats.dateTime(at);
    },
  };
}
