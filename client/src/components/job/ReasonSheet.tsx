import { reasonGiven } from '@aplomb/domain/field/actions';
import type { FieldJob } from '@aplomb/domain/field/days';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/shared/Chips';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { toast } from '@/context/feedback';
import { useFormDraft } from '@/controllers/field/useFormDraft';
import { useJobMoves } from '@/controllers/field/useJobMoves';
import { useEntryForm } from '@/controllers/shared/useEntryForm';

const usualReasons = {
  postpone: ['nobodyHome', 'noAccess', 'customerAsked'],
  halt: ['unsafe', 'noAccess', 'otherTrade', 'customerAsked'],
} as const;

interface ReasonSheetProps {
  job: FieldJob;
  purpose: keyof typeof usualReasons;
  onClose(): void;
  onDone(): void;
}

export function ReasonSheet({ job, purpose, onClose, onDone }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation('field');
  const { move, halt } = useJobMoves(job);
  const form = useEntryForm({
    schema: reasonGiven,
    initial: { reason: '' },
    save: async ({ reason }) => {
      await (purpose === 'halt'
        ? halt(reason)
        : move({ status: 'postponed', postponeReason: reason }));
      toast(t(`${purpose}Done`));
      onDone();
    },
  });
  useFormDraft(form, job.id, purpose);
  const typed = useWatch({ control: form.control, name: 'reason' });
  return (
    <FormSheet form={form} title={t(`${purpose}Title`)} submitLabel={t(purpose)} onClose={onClose}>
      <Text>{t(`${purpose}Hint`)}</Text>
      <Row wrap>
        {usualReasons[purpose].map((key) => (
          <Chip
            key={key}
            text={t(key)}
            active={typed === t(key)}
            onPress={() => form.setValue('reason', t(key))}
          />
        ))}
      </Row>
      <TextField multiline form={form} name="reason" label={t('reason')} />
    </FormSheet>
  );
}
