import { useTranslation } from 'react-i18next';
import { useFormats } from '@/i18n/useFormats';

const DAY_MIN = 24 * 60;

/** Words a length of time that may run to days, or be unknown. */
export function useElapsed(): (minutes: number | null | undefined) => string {
  const { t } = useTranslation('history');
  const { duration } = useFormats();
  return (minutes) => {
    if (minutes == null || minutes < 0) return '–';
    return minutes < DAY_MIN
      ? duration(minutes)
      : t('days', { count: Math.round(minutes / DAY_MIN) });
  };
}
