import { availabilityEndpoints } from '@aplomb/domain/planning/endpoints';
import type { CrewMember } from '@aplomb/domain/planning/plan';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import { Info } from 'luxon';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { SectionHeading } from '@/components/shared/Card';
import { Sheet } from '@/components/shared/Sheet';
import { Column, Row } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import type { Planning } from '@/controllers/planning/usePlanning';
import { useFormats } from '@/i18n/useFormats';
import { AbsenceBand } from './AbsenceBand';
import { AbsenceForm, HoursForm } from './AvailabilityForms';

/** One person's absences and working hours, opened from the head of their column. */
export function AvailabilitySheet({
  person,
  planning: { day, show },
}: {
  person: CrewMember;
  planning: Planning;
}): ReactNode {
  const { t } = useTranslation('planning');
  const { language } = useFormats();
  const absences = useRemote(availabilityEndpoints.listAbsences, { userId: person.id });
  const [form, setForm] = useState<'absence' | 'hours' | null>(null);
  if (form === 'absence')
    return <AbsenceForm person={person} day={day} onClose={() => setForm(null)} />;
  if (form === 'hours') return <HoursForm person={person} onClose={() => setForm(null)} />;

  const hoursOn = (weekday: number): string =>
    person.workingHours
      .filter((shift) => shift.weekday === weekday)
      .map(({ start, end }) => `${start} – ${end}`)
      .sort()
      .join(', ');
  return (
    <Sheet title={person.name} onClose={() => show(null)}>
      <SectionHeading title={t('absences')} />
      <Loaded remote={absences} rows={1}>
        {({ items }) =>
          items.length === 0 ? (
            <Text variant="secondary">{t('noAbsence')}</Text>
          ) : (
            items.map((absence) => <AbsenceBand key={absence.id} absence={absence} show={show} />)
          )
        }
      </Loaded>
      <Button icon={CalendarOff} label={t('addAbsence')} onPress={() => setForm('absence')} />
      <SectionHeading title={t('workingHours')} />
      <Column gap={6}>
        {Info.weekdays('long', { locale: language }).map((name, index) => (
          <Row key={name}>
            <Text grow>{name}</Text>
            <Text variant={hoursOn(index + 1) ? 'strong' : 'secondary'}>
              {hoursOn(index + 1) || t('dayOff')}
            </Text>
          </Row>
        ))}
      </Column>
      <Button look="outline" icon={Clock} label={t('editHours')} onPress={() => setForm('hours')} />
    </Sheet>
  );
}
