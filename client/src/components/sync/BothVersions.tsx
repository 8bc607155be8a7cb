import type { Conflict, Difference, PlanField } from '@aplomb/domain/field/conflict';
import type { Status } from '@aplomb/domain/interventions/intervention';
import { outcomeNames, statusNames } from '@aplomb/domain/interventions/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/api/trades';
import { Band } from '@/components/shared/Card';
import { Fact, Figure } from '@/components/shared/Facts';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useFormats } from '@/i18n/useFormats';

export function BothVersions({
  conflict,
  heldLabel,
}: {
  conflict: Conflict;
  heldLabel: string;
}): ReactNode {
  const { t } = useTranslation(['sync', 'field']);
  const { say, dateTime, time } = useFormats();
  const { tradeName, jobTypeName } = useTrades();

  const inWords = (field: PlanField, value: Difference['held']): string => {
    if (!value?.length) return '–';
    if (Array.isArray(value)) return value.map(jobTypeName).join(', ');
    if (field === 'status') return say(statusNames[value as Status]);
    if (field === 'plannedStart') return dateTime(value);
    return field === 'type' ? tradeName(value) : value;
  };
  const version = (side: 'held' | 'office', label: string): ReactNode => (
    <Band grow align="flex-start" tint={side === 'held' ? 'page' : 'sky'}>
      <Column grow gap={10}>
        <Text weight="bold" color="navy">
          {label}
        </Text>
        {conflict.differences.map(({ field, [side]: value }) => (
          <Fact
            key={field}
            label={t(field === 'title' ? 'jobTitle' : field)}
            value={inWords(field, value)}
          />
        ))}
      </Column>
    </Band>
  );

  const { reached, outcome, enRouteAt, arrivedAt, completedAt } = conflict;
  return (
    <Column>
      <Row align="stretch">
        {version('held', heldLabel)}
        {version('office', t('officeVersion'))}
      </Row>
      {reached && (
        <Fact
          label={t('doneOnSite')}
          value={say(statusNames[reached])}
          detail={outcome && say(outcomeNames[outcome])}
        />
      )}
      {Boolean(enRouteAt ?? arrivedAt ?? completedAt) && (
        <Row>
          {enRouteAt && <Figure boxed value={time(enRouteAt)} label={say(statusNames.en_route)} />}
          {arrivedAt && <Figure boxed value={time(arrivedAt)} label={t('field:arrivedAt')} />}
          {completedAt && <Figure boxed value={time(completedAt)} label={t('field:completedAt')} />}
        </Row>
      )}
    </Column>
  );
}
