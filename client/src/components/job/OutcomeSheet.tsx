import type { FieldJob } from '@aplomb/domain/field/days';
import { type Outcome, outcomes } from '@aplomb/domain/interventions/intervention';
import { outcomeNames } from '@aplomb/domain/interventions/names';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Options } from '@/components/shared/Options';
import { Sheet } from '@/components/shared/Sheet';
import { toast } from '@/context/feedback';
import { useJobMoves } from '@/controllers/field/useJobMoves';
import { useFormats } from '@/i18n/useFormats';

export function OutcomeSheet({
  job,
  onClose,
  onDone,
}: {
  job: FieldJob;
  onClose(): void;
  onDone(): void;
}): ReactNode {
  const { t } = useTranslation('field');
  const { say } = useFormats();
  const { move } = useJobMoves(job);
  const [outcome, setOutcome] = useState<Outcome>('resolved');
  const complete = async (): Promise<void> => {
    await move({ status: 'completed', outcome });
    toast(t('completed', { number: job.number }));
    onDone();
  };
  return (
    <Sheet
      title={t('outcomeQuestion')}
      onClose={onClose}
      footer={
        <Button
          large
          look="success"
          icon={CheckCheck}
          label={t('completeJob')}
          onPress={complete}
        />
      }
    >
      <Options<Outcome>
        options={outcomes.map((value) => ({
          value,
          label: say(outcomeNames[value]),
          detail: t(value),
        }))}
        chosen={[outcome]}
        onPick={setOutcome}
      />
    </Sheet>
  );
}
