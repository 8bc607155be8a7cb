import type { FieldJob } from '@aplomb/domain/field/days';
import { labourMinutes, typedLabour } from '@aplomb/domain/materials/material';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useTradeWrite } from '@/controllers/field/useFieldDays';
import { useFormDraft } from '@/controllers/field/useFormDraft';
import { useEntryForm } from '@/controllers/shared/useEntryForm';
import { useFormats } from '@/i18n/useFormats';

function LabourSheet({ job, onClose }: { job: FieldJob; onClose(): void }): ReactNode {
  const write = useTradeWrite(job);
  const { t } = useTranslation('materials');
  const total = labourMinutes(job);
  const save = async (minutes: number | null): Promise<void> => {
    await write({ kind: 'setLabour', input: { interventionId: job.id, minutes } });
    onClose();
  };
  const form = useEntryForm({
    schema: typedLabour,
    initial: { hours: String(Math.floor(total / 60)), minutes: String(total % 60) },
    save,
  });
  useFormDraft(form, job.id, 'labour');
  return (
    <FormSheet form={form} title={t('labour')} onClose={onClose}>
      <Columns min={120}>
        <TextField
          form={form}
          name="hours"
          kind="decimal"
          label={t('hours')}
          suffix="h"
          autoFocus
        />
        <TextField form={form} name="minutes" kind="integer" label={t('minutes')} suffix="min" />
      </Columns>
      {job.labour && <Button look="link" label={t('useTimeOnSite')} onPress={() => save(null)} />}
    </FormSheet>
  );
}

export function LabourCard({ job }: { job: FieldJob }): ReactNode {
  const { t } = useTranslation('materials');
  const { duration } = useFormats();
  const [correcting, setCorrecting] = useState(false);
  return (
    <Section title={t('labour')}>
      <Row gap={12}>
        <IconDisc icon={Clock} />
        <Column grow gap={0}>
          <Text variant="figure">{duration(labourMinutes(job))}</Text>
          <Text variant="small">
            {job.labour
              ? t('corrected', { duration: duration(job.onSiteMin ?? 0) })
              : t('fromTimeOnSite')}
          </Text>
        </Column>
        <Button look="outline" label={t('correct')} onPress={() => setCorrecting(true)} />
      </Row>
      {correcting && <LabourSheet job={job} onClose={() => setCorrecting(false)} />}
    </Section>
  );
}
