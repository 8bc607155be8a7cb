import {
  checkWarranty,
  type Equipment,
  type EquipmentDetails,
  equipmentDetails,
  unknownDetails,
} from '@aplomb/domain/equipment/equipment';
import { equipmentKinds } from '@aplomb/domain/equipment/names';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/shared/Columns';
import { ToggleField } from '@/components/shared/form/ChoiceFields';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { MomentField } from '@/components/shared/form/MomentField';
import { Select } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { useField } from '@/components/shared/form/useField';
import { useFormDraft } from '@/controllers/field/useFormDraft';
import { useEntryForm } from '@/controllers/shared/useEntryForm';
import { newId } from '@/device/ids';
import { useFormats } from '@/i18n/useFormats';

const OTHER = 'other';

interface EquipmentSheetProps {
  piece: Equipment | 'new';
  /** In the field, the job that it is entered on. */
  jobId?: string;
  onSave(details: EquipmentDetails): Promise<unknown>;
  onClose(): void;
}

export function EquipmentSheet({ piece, jobId, onSave, onClose }: EquipmentSheetProps): ReactNode {
  const { t } = useTranslation('equipment');
  const { say } = useFormats();
  const isNew = piece === 'new';
  const [initial] = useState<EquipmentDetails>(() =>
    isNew ? { ...unknownDetails, id: newId(), kind: '' } : piece,
  );
  const [other, setOther] = useState(!isNew && !equipmentKinds.has(piece.kind));
  const form = useEntryForm({
    schema: equipmentDetails,
    initial,
    save: async (details) => {
      checkWarranty(details);
      await onSave(details);
      onClose();
    },
  });
  useFormDraft(form, jobId ?? null, `equipment/${isNew ? piece : piece.id}`);
  const kind = useField<string, EquipmentDetails>({ form, name: 'kind' });
  const ownKind = other || Boolean(kind.value && !equipmentKinds.has(kind.value));
  const kinds = [...equipmentKinds].map(([value, names]) => ({ value, label: say(names) }));
  return (
    <FormSheet form={form} title={t(isNew ? 'add' : 'edit')} onClose={onClose}>
      <Select
        label={t('kind')}
        options={[...kinds, { value: OTHER, label: t('otherKind') }]}
        value={ownKind ? OTHER : kind.value}
        error={ownKind ? undefined : kind.error}
        onChange={(picked) => {
          setOther(picked === OTHER);
          kind.onChange(picked === OTHER ? '' : picked);
        }}
      />
      {ownKind && <TextField form={form} name="kind" label={t('ownKind')} />}
      <Columns min={140}>
        <TextField form={form} name="make" label={t('make')} />
        <TextField form={form} name="model" label={t('model')} />
      </Columns>
      <Columns min={140}>
        <TextField form={form} name="serial" label={t('serial')} />
        <TextField form={form} name="location" label={t('location')} />
      </Columns>
      <Columns min={160}>
        <MomentField form={form} name="fittedOn" mode="date" label={t('fittedOn')} />
        <MomentField form={form} name="warrantyUntil" mode="date" label={t('warrantyUntil')} />
      </Columns>
      {!isNew && (
        <ToggleField form={form} name="archived" label={t('archived')} hint={t('archivedHint')} />
      )}
    </FormSheet>
  );
}
