import type { Trade } from '@aplomb/domain/trades/trade';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { SectionHeading } from '@/components/shared/Card';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { Text } from '@/components/shared/Text';
import { useRows } from '@/controllers/trades/useRows';
import { type TradeForm, useTradeForm } from '@/controllers/trades/useTradeForm';
import { wordingBoxes } from '@/controllers/trades/wordingBoxes';
import { ChecklistField } from './ChecklistField';
import { LookFields } from './LookFields';
import { WordingFields } from './WordingFields';

/** A skill that was ever saved is archived, since people and jobs may name it. */
function SkillFields({ form }: { form: TradeForm }): ReactNode {
  const { t } = useTranslation('trades');
  const rows = useRows(form, 'skills');
  const skills = useWatch({ control: form.control, name: 'skills' });
  return (
    <>
      <SectionHeading title={t('skills')} />
      <Text variant="secondary">{t('skillsHint')}</Text>
      {rows.fields.map(({ id, code }, index) => {
        const archived = skills[index]?.archived;
        const name = t('skill', { rank: index + 1 });
        const action = code ? (
          <Button
            round
            look={archived ? 'navy' : 'soft'}
            icon={archived ? ArchiveRestore : Archive}
            label={t(archived ? 'restoreNamed' : 'archiveNamed', { name })}
            onPress={() =>
              form.setValue(`skills.${index}.archived`, !archived, { shouldDirty: true })
            }
          />
        ) : (
          <Button
            round
            look="soft"
            icon={Trash}
            label={t('removeNamed', { name })}
            onPress={() => rows.remove(index)}
          />
        );
        return (
          <WordingFields
            key={id}
            form={form}
            name={`skills.${index}.names`}
            label={archived ? `${t('archived')} · ${name}` : name}
            action={action}
          />
        );
      })}
      <Button
        look="outline"
        icon={Plus}
        label={t('addSkill')}
        onPress={() => rows.append({ code: '', names: wordingBoxes() })}
      />
    </>
  );
}

export function TradeSheet({
  trade,
  onCreated,
  onClose,
}: {
  trade?: Trade;
  onCreated?(code: string): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('trades');
  const form = useTradeForm(trade, (code) => {
    onClose();
    onCreated?.(code);
  });
  return (
    <FormSheet
      form={form}
      title={t(trade ? 'editTrade' : 'new_trades')}
      width={560}
      onClose={onClose}
    >
      <WordingFields form={form} name="names" label={t('name')} />
      {trade ? (
        <ChecklistField
          form={form}
          name="checklist"
          label={t('tradeChecklist')}
          trade={trade.code}
        />
      ) : (
        <TextField form={form} name="code" label={t('code')} placeholder={t('codeIfEmpty')} />
      )}
      <LookFields form={form} />
      <SkillFields form={form} />
    </FormSheet>
  );
}
