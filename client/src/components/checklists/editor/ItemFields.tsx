import { type ItemKind, itemKinds } from '@aplomb/domain/checklists/template';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Columns } from '@/components/shared/Columns';
import { ToggleField } from '@/components/shared/form/ChoiceFields';
import { SelectField } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { WordingFields } from '@/components/trades/editor/WordingFields';
import type { EntryForm } from '@/controllers/shared/useEntryForm';
import type { ChecklistBoxes } from '@/controllers/trades/checklistBoxes';
import { useRows } from '@/controllers/trades/useRows';
import { wordingBoxes } from '@/controllers/trades/wordingBoxes';

interface ItemProps {
  form: EntryForm<ChecklistBoxes>;
  index: number;
}

/** Limits may be negative, so their boxes keep the full keyboard. */
function LimitFields({ form, index }: ItemProps): ReactNode {
  const { t } = useTranslation('trades');
  const limits = `items.${index}.limits` as const;
  return (
    <>
      <Columns min={84} gap={10}>
        <TextField form={form} name={`items.${index}.unit`} label={t('unit')} />
        <TextField form={form} name={`${limits}.min`} label={t('min')} />
        <TextField form={form} name={`${limits}.max`} label={t('max')} />
      </Columns>
      <ToggleField form={form} name={`${limits}.maxExcluded`} label={t('maxExcluded')} />
      <Columns min={130} gap={10}>
        <TextField form={form} name={`${limits}.dangerBelow`} label={t('dangerBelow')} />
        <TextField form={form} name={`${limits}.dangerFrom`} label={t('dangerFrom')} />
      </Columns>
    </>
  );
}

function OptionFields({ form, index }: ItemProps): ReactNode {
  const { t } = useTranslation('trades');
  const path = `items.${index}.options` as const;
  const options = useRows(form, path);
  return (
    <>
      {options.fields.map(({ id }, place) => {
        const rank = place + 1;
        const name = t('option', { rank });
        return (
          <Fragment key={id}>
            <WordingFields
              form={form}
              name={`${path}.${place}.labels`}
              label={name}
              action={
                <Button
                  round
                  look="white"
                  icon={Trash}
                  label={t('removeNamed', { name })}
                  onPress={() => options.remove(place)}
                />
              }
            />
            <ToggleField
              form={form}
              name={`${path}.${place}.fails`}
              label={t('optionFails', { rank })}
            />
          </Fragment>
        );
      })}
      <Button
        look="outline"
        icon={Plus}
        label={t('addOption')}
        onPress={() => options.append({ code: '', labels: wordingBoxes(), fails: false })}
      />
    </>
  );
}

export function ItemFields({ form, index, kind }: ItemProps & { kind: ItemKind }): ReactNode {
  const { t } = useTranslation('trades');
  const item = `items.${index}` as const;
  return (
    <Fragment key={index}>
      <WordingFields form={form} name={`${item}.labels`} label={t('label')} />
      <Columns min={190} gap={10}>
        <SelectField
          form={form}
          name={`${item}.kind`}
          label={t('kind')}
          options={itemKinds.map((value) => ({ value, label: t(`kind_${value}`) }))}
        />
        <TextField
          form={form}
          name={`${item}.code`}
          label={t('code')}
          placeholder={t('codeIfEmpty')}
        />
      </Columns>
      {kind === 'reading' && <LimitFields form={form} index={index} />}
      {kind === 'choice' && <OptionFields form={form} index={index} />}
      {(kind === 'reading' || kind === 'check') && (
        <WordingFields
          form={form}
          name={`${item}.dangerAdvice`}
          label={t('dangerAdvice')}
          multiline
        />
      )}
      <ToggleField form={form} name={`${item}.optional`} label={t('optional')} />
    </Fragment>
  );
}
