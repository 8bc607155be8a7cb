import { mayAcceptWork } from '@aplomb/domain/field/conflict';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useConflictReview } from '@/controllers/field/useConflictReview';
import { BothVersions } from './BothVersions';

/** The office's side of a job's conflicts. It draws nothing when none awaits review. */
export function ConflictReview({ job }: { job: Intervention }): ReactNode {
  const { t } = useTranslation('sync');
  const { conflicts, keepPlan, acceptWork } = useConflictReview(job);
  return conflicts.map((conflict) => (
    <Section key={conflict.id} title={t('reviewTitle')}>
      <Text>{t('reviewBody', { name: conflict.technicianName })}</Text>
      {conflict.holdsMessages && <Notice text={t('messagesHeld')} />}
      <BothVersions conflict={conflict} heldLabel={t('theirVersion')} />
      <Row wrap>
        {mayAcceptWork(conflict, job) && (
          <Button
            grow
            look="success"
            icon={CheckCheck}
            label={t('acceptWork')}
            onPress={() => acceptWork(conflict)}
          />
        )}
        <Button grow look="outline" label={t('keepPlan')} onPress={() => keepPlan(conflict)} />
      </Row>
    </Section>
  ));
}
