import type { AuditEvent } from '@aplomb/domain/audit/endpoints';
import { fieldNames } from '@aplomb/domain/audit/fieldNames';
import { actionNames, entityNames, valueNames } from '@aplomb/domain/audit/names';
import type { Localized } from '@aplomb/domain/text/localized';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/api/trades';
import { useFormats } from '@/i18n/useFormats';

interface AuditWords {
  headline(event: AuditEvent): string;
  author(event: AuditEvent): string;
  changes(event: AuditEvent): { label: string; from: string; to: string }[];
}

const CODED_FIELDS =
  /^(type|trade|jobTypes?|(required)?skills|status|priority|outcome|role|kind|channel|result|level|severity|precision|reached|language|template|unit|hiddenSections|materials|paymentMethod)$/i;

export function useAuditWords(): AuditWords {
  const { t } = useTranslation(['audit', 'common']);
  const { say, date, dateTime, number, language } = useFormats();
  const trades = useTrades();
  const named = (names: Record<string, Localized>, key: string): string =>
    names[key]?.[language] ?? key.replace(/[_.]/g, ' ');

  const read = (value: unknown, coded: boolean, event: AuditEvent): string => {
    if (typeof value === 'boolean') return t(value ? 'common:yes' : 'common:no');
    if (typeof value === 'number') return number(value, 6);
    if (typeof value !== 'string') {
      if (value && typeof value === 'object' && language in value) return say(value as Localized);
      return Object.values(value ?? {})
        .map((part) => read(part, coded, event))
        .filter(Boolean)
        .join(Array.isArray(value) ? ', ' : ' ');
    }
    if (/^[0-9a-f-]{36}$/.test(value)) return event.names[value] ?? t('linked');
    if (/^\d{4}-\d\d-\d\d(T[\d:.+Z]+)?$/.test(value))
      return value.includes('T') ? dateTime(value) : date(value);
    if (!coded) return value;
    return (
      (trades.trade(value) ?? trades.jobType(value))?.names[language] ?? named(valueNames, value)
    );
  };

  return {
    headline: ({ action, entity }) =>
      `${named(actionNames, action)} · ${named(entityNames, entity)}`,
    author: ({ userId, names }) => names[userId ?? ''] ?? t('automatic'),
    changes: (event) =>
      Object.entries(event.diff ?? {})
        .map(([field, { from, to }]) => {
          const coded = CODED_FIELDS.test(field);
          return {
            label: named(fieldNames, field),
            from: read(from, coded, event),
            to: read(to, coded, event),
          };
        })
        .filter(({ from, to }) => from || to),
  };
}
