import { roles } from '@aplomb/domain/access/roles';
import type { Invited } from '@aplomb/domain/team/endpoints';
import type { User } from '@aplomb/domain/team/user';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/api/trades';
import { AddressField } from '@/components/addresses/AddressField';
import { Columns } from '@/components/shared/Columns';
import { ChipsField, ToggleField } from '@/components/shared/form/ChoiceFields';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { SelectField } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { useMemberForm } from '@/controllers/team/useMemberForm';

export function MemberForm({
  member,
  onDone,
}: {
  member?: User;
  onDone(invited?: Invited): void;
}): ReactNode {
  const { t } = useTranslation(['team', 'shell']);
  const { form, pickHome } = useMemberForm(member, onDone);
  const [role, alsoInField] = useWatch({ control: form.control, name: ['role', 'worksInField'] });
  const { skillOptions } = useTrades();
  const roleOptions = roles.map((value) => ({
    value,
    label: t(`shell:${value}`),
    detail: t(`role_${value}`),
  }));
  return (
    <FormSheet
      form={form}
      width={680}
      title={member?.name ?? t('invite')}
      submitLabel={member ? undefined : t('sendInvitation')}
      onClose={() => onDone()}
    >
      <Columns min={240}>
        {!member && (
          <TextField
            form={form}
            name="email"
            kind="email"
            autoComplete="off"
            label={t('email')}
            autoFocus
          />
        )}
        <TextField form={form} name="name" label={t('name')} />
      </Columns>
      <Columns min={240}>
        <SelectField
          form={form}
          name="role"
          label={t('role')}
          hint={t(`role_${role}`)}
          options={roleOptions}
        />
        <TextField
          form={form}
          name="phone"
          kind="phone"
          autoComplete="off"
          label={t('phone')}
          hint={t('phoneHint')}
        />
      </Columns>
      {role !== 'technician' && (
        <ToggleField
          form={form}
          name="worksInField"
          label={t('worksInField')}
          hint={t('worksInFieldHint')}
        />
      )}
      {(role === 'technician' || alsoInField) && (
        <>
          <AddressField
            form={form}
            name="homeAddress"
            label={t('homeBase')}
            hint={t('homeBaseHint')}
            onPick={pickHome}
          />
          <ChipsField form={form} name="skills" label={t('skills')} options={skillOptions} />
        </>
      )}
    </FormSheet>
  );
}
