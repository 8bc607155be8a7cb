import type { AuditEvent } from '@aplomb/domain/audit/endpoints';
import { fieldNames } from '@aplomb/domain/audit/fieldNames';
import { actionNames, entityNames, valueNames } from '@aplomb/domain/audit/names';
import { describeLimits } from '@aplomb/domain/checklists/names';
import type { Question } from '@aplomb/domain/checklists/template';
import type { User } from '@aplomb/domain/team/user';
import { dotted } from '@aplomb/domain/text/dotted';
import type { Localized } from '@aplomb/domain/text/localized';
import { Info } from 'luxon';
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
const MONEY_FIELDS = /^(total\w*Vat|unitPrice|shareCapital|quoteFee)$/;

export function useAuditWords(): AuditWords {
  const { t } = useTranslation(['audit', 'common']);
  const { say, date, dateTime, number, money, language } = useFormats();
  const trades = useTrades();
  const named = (names: Record<string, Localized>, key: string): string =>
    names[key]?.[language] ?? key.replace(/[_.]/g, ' ');

  const read = (value: unknown, field: string, event: AuditEvent): string => {
    const coded = CODED_FIELDS.test(field);
    if (value != null && MONEY_FIELDS.test(field)) return money(String(value));
    if (typeof value === 'boolean') return t(value ? 'common:yes' : 'common:no');
    if (typeof value === 'number') return number(value, 6);
    if (Array.isArray(value))
      return value.map((part) => read(part, field, event)).join(coded ? ', ' : '\n');
    if (typeof value !== 'string') return readRecord(value ?? {}, event);
    if (/^[0-9a-f-]{36}$/.test(value)) return event.names[value] ?? t('linked');
    if (/^\d{4}-\d\d-\d\d(T[\d:.+Z]+)?$/.test(value))
      return value.includes('T') ? dateTime(value) : date(value);
    if (!coded) return value;
    return (
      (trades.trade(value) ?? trades.jobType(value))?.names[language] ?? named(valueNames, value)
    );
  };

  const readRecord = (record: object, event: AuditEvent): string => {
    if (language in record) return say(record as Localized);
    if ('names' in record) return say(record.names as Localized);
    if ('labels' in record) {
      const question = record as Question;
      return dotted(say(question.labels), describeLimits(question, language));
    }
    if ('weekday' in record) {
      const { weekday, start, end } = record as User['workingHours'][number];
      return `${Info.weekdays('long', { locale: language })[weekday - 1]} ${start} – ${end}`;
    }
    const fields = Object.entries(record).map(
      ([field, value]) => `${named(fieldNames, field)} ${read(value, field, event)}`,
    );
    return dotted(...fields);
  };

  return {
    headline: ({ action, entity }) =>
      `${named(actionNames, action)} · ${named(entityNames, entity)}`,
    author: ({ userId, names }) => names[userId ?? ''] ?? t('automatic'),
    changes: (event) =>
      Object.entries(event.diff ?? {})
        .map(([field, { from, to }]) => ({
          label: named(fieldNames, field),
          from: read(from, field, event),
          to: read(to, field, event),
        }))
        .filter(({ from, to }) => from || to),
  };
}
