import { priceEndpoints } from '@aplomb/domain/materials/endpoints';
import { isRate } from '@aplomb/domain/materials/priceList';
import type { JobType, Trade } from '@aplomb/domain/trades/trade';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { RepeatFields } from '@/components/maintenance/RepeatFields';
import { Button } from '@/components/shared/Button';
import { Divider, SectionHeading } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { ToggleField } from '@/components/shared/form/ChoiceFields';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { useJobTypeForm } from '@/controllers/trades/useJobTypeForm';
import { useRows } from '@/controllers/trades/useRows';
import { wordingBoxes } from '@/controllers/trades/wordingBoxes';
import { useFormats } from '@/i18n/useFormats';
import { ChecklistField } from './ChecklistField';
import { PicksField } from './PicksField';
import { WordingFields } from './WordingFields';

export function JobTypeSheet({
  trade,
  jobType,
  onClose,
}: {
  trade: Trade;
  jobType?: JobType;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('trades');
  const { say } = useFormats();
  const { skillOptions, skillName } = useTrades();
  const form = useJobTypeForm(trade, jobType, onClose);
  const phrases = useRows(form, 'phrases');
  const [checklist, repeats] = useWatch({ control: form.control, name: ['checklist', 'repeats'] });
  const prices = useRemote(priceEndpoints.list, { all: true }).data?.items ?? [];
  const parts = prices
    .map((item) => ({ ...item, value: item.code, label: say(item.names) }))
    .sort((a, b) => Number(b.trade === trade.code) - Number(a.trade === trade.code));
  return (
    <FormSheet
      form={form}
      title={jobType ? say(jobType.names) : t('newJobType')}
      width={680}
      onClose={onClose}
    >
      <WordingFields form={form} name="names" label={t('name')} />
      <Columns min={190} gap={10}>
        <TextField
          form={form}
          name="durationMin"
          kind="integer"
          label={t('duration')}
          suffix="min"
        />
        <ChecklistField form={form} name="checklist" label={t('checklist')} trade={trade.code} />
      </Columns>
      {checklist && (
        <ToggleField
          form={form}
          name="checklistRequired"
          label={t('checklistRequired')}
          hint={t('checklistRequiredHint')}
        />
      )}
      <PicksField
        form={form}
        name="skills"
        label={t('requiredSkills')}
        options={skillOptions}
        nameOf={skillName}
      />
      <PicksField
        form={form}
        name="materials"
        label={t('usualMaterials')}
        options={parts.filter((part) => !part.archived && !isRate(part))}
        nameOf={(code) => parts.find((part) => part.code === code)?.label ?? ''}
      />
      <ToggleField form={form} name="repeats" label={t('repeats')} hint={t('repeatsHint')} />
      {repeats && <RepeatFields form={form} every="repeat.every" unit="repeat.unit" />}
      <SectionHeading title={t('phrases')} />
      {phrases.fields.map(({ id }, index) => {
        const name = t('phrase', { rank: index + 1 });
        return (
          <WordingFields
            key={id}
            form={form}
            name={`phrases.${index}`}
            label={name}
            multiline
            action={
              <Button
                round
                look="soft"
                icon={Trash}
                label={t('removeNamed', { name })}
                onPress={() => phrases.remove(index)}
              />
            }
          />
        );
      })}
      <Button
        look="outline"
        icon={Plus}
        label={t('addPhrase')}
        onPress={() => phrases.append(wordingBoxes())}
      />
      <Divider />
      {jobType ? (
        <ToggleField form={form} name="archived" label={t('archived')} hint={t('archivedHint')} />
      ) : (
        <TextField form={form} name="code" label={t('code')} placeholder={t('codeIfEmpty')} />
      )}
    </FormSheet>
  );
}
