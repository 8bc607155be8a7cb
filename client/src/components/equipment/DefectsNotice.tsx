import { earlierDefects } from '@aplomb/domain/equipment/defect';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/shared/Notice';
import { Tap } from '@/components/shared/Tap';

/** Tells a technician, before they start, that the site has open defects. */
export function DefectsNotice({ job, onPress }: { job: JobRecord; onPress(): void }): ReactNode {
  const { t } = useTranslation('equipment');
  const open = earlierDefects(job);
  if (open.length === 0) return null;
  const tone = open.some(({ severity }) => severity === 'danger') ? 'red' : 'amber';
  return (
    <Tap onPress={onPress}>
      <Notice tone={tone} text={t('seeDefects', { count: open.length })} />
    </Tap>
  );
}
