import { type AbsenceWithJobs, availabilityEndpoints } from '@aplomb/domain/planning/endpoints';
import type { CrewMember } from '@aplomb/domain/planning/plan';
import { addMinutes } from '@aplomb/domain/time/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { Info } from 'luxon';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { Band, SectionHeading } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import { Column, Row } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { removeAbsence, unassign } from '@/controllers/planning/useAvailability';
import type { Planning } from '@/controllers/planning/usePlanning';
import { useFormats } from '@/i18n/useFormats';
import { AbsenceForm, HoursForm } from './AvailabilityForms';

function AbsenceBand({
  absence,
  show,
}: {
  absence: AbsenceWithJobs;
  show: Planning['show'];
}): ReactNode {
  const { t } = useTranslation('planning');
  const { time, shortWeekday, dateTime } = useFormats();
  const { start, end, jobsToMove } = absence;
  const wholeDays = time(start) === '00:00' && time(end) === '00:00';
  const ends = wholeDays
    ? new Set([start, addMinutes(end, -1)].map(shortWeekday))
    : [start, end].map(dateTime);
  return (
    <Band tint={jobsToMove.length > 0 ? 'cream' : 'page'}>
      <Column grow gap={8}>
        <Row>
          <Column grow gap={0}>
            <Text variant="heading">{t(absence.kind)}</Text>
            <Text variant="secondary">{[...ends].join(' – ')}</Text>
          </Column>
          <Button
            round
            look="white"
            icon={Trash}
            label={t('removeAbsence')}
            onPress={() => removeAbsence(absence)}
          />
        </Row>
        {jobsToMove.length > 0 && (
          <Text variant="label" color="orangeText">
            {t('jobsToMove', { count: jobsToMove.length })}
          </Text>
        )}
        {jobsToMove.map((job) => (
          <ListRow
            key={job.id}
            leading={<TradeDisc type={job.type} size={32} />}
            title={job.title}
            detail={`${shortWeekday(job.plannedStart)}, ${time(job.plannedStart)} · ${job.customerName}`}
            onPress={() => show({ kind: 'edit', job })}
          />
        ))}
        {jobsToMove.length > 0 && (
          <Button look="navy" label={t('sendToPlan')} onPress={() => unassign(jobsToMove)} />
        )}
      </Column>
    </Band>
  );
}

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
