import type { AuditFilters } from '@aplomb/domain/audit/endpoints';
import { actionNames, entityNames } from '@aplomb/domain/audit/names';
import type { Localized } from '@aplomb/domain/text/localized';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@/api/team';
import { Chip, ChipRow, FilterChip } from '@/components/shared/Chips';
import { MomentBox } from '@/components/shared/form/MomentField';
import type { Option } from '@/components/shared/Options';
import { Popover } from '@/components/shared/Popover';
import { Column } from '@/components/shared/Stack';
import { useFormats } from '@/i18n/useFormats';

const ends = ['from', 'to'] as const;

export function AuditFilterBar({
  filters,
  onChange,
}: {
  filters: AuditFilters;
  onChange(changes: AuditFilters): void;
}): ReactNode {
  const { t } = useTranslation('audit');
  const { say, shortDay, language } = useFormats();
  const people = useTeam().map(({ id, name }) => ({ value: id, label: name }));
  const optionsOf = (names: Record<string, Localized>): Option[] =>
    Object.entries(names)
      .map(([value, name]) => ({ value, label: say(name) }))
      .sort((a, b) => a.label.localeCompare(b.label, language));
  const dated = Boolean(filters.from ?? filters.to);
  const period = [filters.from, filters.to].map((day) => (day ? shortDay(day) : '…')).join(' – ');
  return (
    <ChipRow>
      <FilterChip
        label={t('user')}
        options={people}
        value={filters.userId}
        onChange={(userId) => onChange({ userId })}
      />
      <FilterChip
        label={t('entity')}
        options={optionsOf(entityNames)}
        value={filters.entity}
        onChange={(entity) => onChange({ entity })}
      />
      <FilterChip
        label={t('action')}
        options={optionsOf(actionNames)}
        value={filters.action}
        onChange={(action) => onChange({ action })}
      />
      <Popover
        title={t('dates')}
        trigger={(open) => (
          <Chip
            text={dated ? period : t('dates')}
            active={dated}
            icon={ChevronDown}
            onPress={open}
          />
        )}
      >
        {() => (
          <Column style={{ padding: 8 }}>
            {ends.map((end) => (
              <MomentBox
                key={end}
                mode="date"
                label={t(end)}
                value={filters[end] ?? ''}
                onChange={(day) => onChange({ [end]: day || undefined })}
              />
            ))}
          </Column>
        )}
      </Popover>
    </ChipRow>
  );
}
