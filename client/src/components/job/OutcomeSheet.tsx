import { type Outcome, outcomes } from '@aplomb/domain/interventions/intervention';
import { outcomeNames } from '@aplomb/domain/interventions/names';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Options } from '@/components/shared/Options';
import { Sheet } from '@/components/shared/Sheet';
import { useFormats } from '@/i18n/useFormats';

interface OutcomeSheetProps {
  onComplete(outcome: Outcome): Promise<void>;
  onClose(): void;
}

export function OutcomeSheet({ onComplete, onClose }: OutcomeSheetProps): ReactNode {
  const { t } = useTranslation('field');
  const { say } = useFormats();
  const [outcome, setOutcome] = useState<Outcome>('resolved');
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
          onPress={() => onComplete(outcome)}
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
