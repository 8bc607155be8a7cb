import { absenceKinds, type CrewMember } from '@aplomb/domain/planning/plan';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Info } from 'luxon';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Band } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { ToggleField } from '@/components/shared/form/ChoiceFields';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { MomentField } from '@/components/shared/form/MomentField';
import { SelectField } from '@/components/shared/form/Select';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useAbsenceForm, useHoursForm } from '@/controllers/planning/useAvailability';
import { useFormats } from '@/i18n/useFormats';

interface PersonFormProps {
  person: CrewMember;
  onClose(): void;
}

export function AbsenceForm({
  person,
  day,
  onClose,
}: PersonFormProps & { day: string }): ReactNode {
  const { t } = useTranslation('planning');
  const form = useAbsenceForm(person.id, day, onClose);
  const wholeDays = useWatch({ control: form.control, name: 'wholeDays' });
  return (
    <FormSheet form={form} title={t('addAbsence')} onClose={onClose}>
      <SelectField
        form={form}
        name="kind"
        label={t('reason')}
        options={absenceKinds.map((value) => ({ value, label: t(value) }))}
      />
      <Columns min={150}>
        <MomentField form={form} name="start" mode="date" label={t('firstDay')} />
        <MomentField form={form} name="end" mode="date" label={t('lastDay')} />
      </Columns>
      <ToggleField form={form} name="wholeDays" label={t('wholeDays')} />
      {!wholeDays && (
        <Columns min={150}>
          <MomentField form={form} name="startTime" mode="time" label={t('from')} />
          <MomentField form={form} name="endTime" mode="time" label={t('until')} />
        </Columns>
      )}
    </FormSheet>
  );
}

export function HoursForm({ person, onClose }: PersonFormProps): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const { language } = useFormats();
  const form = useHoursForm(person, onClose);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'workingHours' });
  const shiftsOn = (weekday: number): ReactNode =>
    fields.map(
      (shift, index) =>
        shift.weekday === weekday && (
          <Row key={shift.id} align="flex-end">
            <Column grow>
              <MomentField
                form={form}
                name={`workingHours.${index}.start`}
                mode="time"
                label={t('from')}
              />
            </Column>
            <Column grow>
              <MomentField
                form={form}
                name={`workingHours.${index}.end`}
                mode="time"
                label={t('until')}
              />
            </Column>
            <Button
              round
              look="quiet"
              icon={X}
              label={t('common:remove')}
              onPress={() => remove(index)}
            />
          </Row>
        ),
    );
  return (
    <FormSheet form={form} title={t('workingHours')} onClose={onClose}>
      {Info.weekdays('long', { locale: language }).map((name, index) => (
        <Band key={name} tint="page" role="group" aria-label={name}>
          <Column grow gap={4}>
            <Row>
              <Text grow variant="heading">
                {name}
              </Text>
              <Button
                round
                look="white"
                icon={Plus}
                label={t('addShift')}
                onPress={() => append({ weekday: index + 1, start: '08:00', end: '18:00' })}
              />
            </Row>
            {shiftsOn(index + 1)}
          </Column>
        </Band>
      ))}
    </FormSheet>
  );
}
