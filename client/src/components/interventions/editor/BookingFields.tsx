import { priority } from '@aplomb/domain/interventions/intervention';
import { priorityNames } from '@aplomb/domain/interventions/names';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@/api/team';
import { Consequences } from '@/components/planning/Consequences';
import { SuggestionList } from '@/components/planning/SuggestionList';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Columns } from '@/components/shared/Columns';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { MomentField } from '@/components/shared/form/MomentField';
import { SelectField } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { Notice } from '@/components/shared/Notice';
import { Segmented } from '@/components/shared/Segmented';
import { Loaded } from '@/components/shared/States';
import type { JobEditing } from '@/controllers/interventions/useJobEditor';
import { useFormats } from '@/i18n/useFormats';

export function BookingFields({
  form,
  values,
  advice,
  remedy,
  choose,
  setPriority,
  startSoon,
  suggest,
}: JobEditing & { suggest: boolean }): ReactNode {
  const { t } = useTranslation(['jobEditor', 'planning']);
  const { say, weekday } = useFormats();
  const [suggesting, setSuggesting] = useState(suggest);
  const { technicianId, day } = values;
  const team = useTeam();
  const people = team
    .filter(({ id, active, worksInField }) => (active && worksInField) || id === technicianId)
    .map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} size={28} /> }));
  const showSuggestions = (): void => {
    if (!day) startSoon();
    setSuggesting(true);
  };

  return (
    <>
      <FieldFrame label={t('priority')}>
        <Segmented
          label={t('priority')}
          options={priority.options.map((value) => ({ value, label: say(priorityNames[value]) }))}
          value={values.priority}
          onChange={setPriority}
        />
      </FieldFrame>
      <MomentField
        form={form}
        name="day"
        mode="date"
        label={t('date')}
        hint={day ? weekday(day) : undefined}
      />
      <Columns min={120}>
        <MomentField form={form} name="plannedStart" mode="time" label={t('start')} />
        <TextField
          form={form}
          name="durationMin"
          kind="integer"
          suffix={t('minutes')}
          label={t('duration')}
        />
      </Columns>
      <SelectField
        form={form}
        name="technicianId"
        label={t('technician')}
        options={[{ value: '', label: t('unassigned') }, ...people]}
      />
      {!suggesting && (
        <Button
          look="navy"
          icon={LocateFixed}
          label={t('planning:suggest')}
          onPress={showSuggestions}
        />
      )}
      {suggesting && !advice && <Notice tone="blue" text={t('needsTime')} />}
      {suggesting && advice && (
        <Loaded remote={advice} rows={2}>
          {(ready) => <SuggestionList advice={ready} chosenId={technicianId} choose={choose} />}
        </Loaded>
      )}
      {advice?.data && technicianId && (
        <Consequences
          advice={advice.data}
          technicianId={technicianId}
          remedy={remedy}
          choose={choose}
        />
      )}
    </>
  );
}
