import {
  instrumentEndpoints,
  qualificationEndpoints,
  vehicleEndpoints,
} from '@aplomb/domain/registers/endpoints';
import type {
  Instrument,
  NewInstrument,
  NewQualification,
  NewVehicle,
  Qualification,
  Vehicle,
} from '@aplomb/domain/registers/entries';
import FileCheck from 'lucide-react-native/icons/file-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@/api/team';
import { Button } from '@/components/shared/Button';
import { Columns } from '@/components/shared/Columns';
import { ToggleField } from '@/components/shared/form/ChoiceFields';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { MomentField } from '@/components/shared/form/MomentField';
import { SelectField } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { useField } from '@/components/shared/form/useField';
import { uploadCertificate, useRegisterForm } from '@/controllers/registers/useRegisterForm';

export interface EntryFormProps<Entry> {
  entry: Entry | undefined;
  title: string;
  onClose(): void;
}

export function QualificationForm({ entry, ...sheet }: EntryFormProps<Qualification>): ReactNode {
  const { t } = useTranslation('registers');
  const welders = useTeam()
    .filter(({ worksInField }) => worksInField)
    .map(({ id, name }) => ({ value: id, label: name }));
  const blank: NewQualification = {
    userId: '',
    process: '',
    standard: '',
    validUntil: '',
    certificateKey: null,
  };
  const form = useRegisterForm(qualificationEndpoints, entry, blank, sheet.onClose);
  const { value: attached, onChange } = useField({ form, name: 'certificateKey' });
  return (
    <FormSheet {...sheet} form={form}>
      <SelectField form={form} name="userId" label={t('welder')} options={welders} />
      <TextField form={form} name="process" label={t('process')} />
      <TextField form={form} name="standard" label={t('standard')} hint={t('standardHint')} />
      <MomentField
        form={form}
        name="validUntil"
        mode="date"
        label={t('validUntil')}
        hint={t('validUntilHint')}
      />
      <FieldFrame label={t('certificate')}>
        <Button
          look="outline"
          icon={attached ? FileCheck : Paperclip}
          label={t(attached ? 'replace' : 'attach')}
          onPress={() => uploadCertificate().then((key) => key && onChange(key))}
        />
      </FieldFrame>
    </FormSheet>
  );
}

export function InstrumentForm({ entry, ...sheet }: EntryFormProps<Instrument>): ReactNode {
  const { t } = useTranslation('registers');
  const blank: NewInstrument = { name: '', serial: '', lastCalibration: '', nextCalibration: '' };
  const form = useRegisterForm(instrumentEndpoints, entry, blank, sheet.onClose);
  return (
    <FormSheet {...sheet} form={form}>
      <TextField autoFocus form={form} name="name" label={t('name')} />
      <TextField form={form} name="serial" label={t('serial')} />
      <Columns min={170}>
        <MomentField
          form={form}
          name="lastCalibration"
          mode="date"
          label={t('lastCalibration')}
          hint={entry && t('lastCalibrationHint')}
        />
        <MomentField form={form} name="nextCalibration" mode="date" label={t('nextCalibration')} />
      </Columns>
      {entry && (
        <ToggleField form={form} name="retired" label={t('retired')} hint={t('retiredHint')} />
      )}
    </FormSheet>
  );
}

export function VehicleForm({ entry, ...sheet }: EntryFormProps<Vehicle>): ReactNode {
  const { t } = useTranslation(['registers', 'common']);
  const drivers = useTeam().map(({ id, name }) => ({ value: id, label: name }));
  const blank: NewVehicle = {
    plate: '',
    model: '',
    assignedUserId: null,
    nextInspection: '',
    mileage: 0,
  };
  const form = useRegisterForm(vehicleEndpoints, entry, blank, sheet.onClose);
  return (
    <FormSheet {...sheet} form={form}>
      <Columns min={170}>
        <TextField form={form} name="plate" label={t('plate')} />
        <TextField form={form} name="model" label={t('model')} />
      </Columns>
      <SelectField
        form={form}
        name="assignedUserId"
        label={t('driver')}
        options={[{ value: '', label: t('common:none') }, ...drivers]}
      />
      <Columns min={170}>
        <MomentField form={form} name="nextInspection" mode="date" label={t('nextInspection')} />
        <TextField form={form} name="mileage" kind="integer" suffix="km" label={t('mileage')} />
      </Columns>
    </FormSheet>
  );
}
