import GitCompare from 'lucide-react-native/icons/git-compare';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { Text } from '@/components/shared/Text';
import { useFieldDays, useRecord } from '@/controllers/field/useFieldDays';
import { Banner } from './Banner';
import { BothVersions } from './BothVersions';

/** The technician's unread conflicts: all of them, or one job's. */
export function ConflictBanners({ jobId }: { jobId?: string }): ReactNode {
  const { t } = useTranslation('sync');
  const record = useRecord();
  const [openId, setOpenId] = useState<string | null>(null);
  const conflicts = useFieldDays().data?.conflicts.filter(
    ({ interventionId }) => !jobId || interventionId === jobId,
  );
  const open = conflicts?.find(({ id }) => id === openId);
  const close = (): void => setOpenId(null);
  return (
    <>
      {conflicts?.map(({ id, number }) => (
        <Banner
          key={id}
          tone="violet"
          icon={GitCompare}
          text={t('conflictBanner', { number })}
          onPress={() => setOpenId(id)}
        />
      ))}
      {open && (
        <Sheet
          title={t('conflictTitle', { number: open.number })}
          onClose={close}
          footer={
            <Button
              large
              look="navy"
              label={t('understood')}
              onPress={() => record({ type: 'acknowledgeConflict', id: open.id }).then(close)}
            />
          }
        >
          <Text>{t('conflictKept')}</Text>
          <BothVersions conflict={open} heldLabel={t('yourVersion')} />
        </Sheet>
      )}
    </>
  );
}
