import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { openSettings } from '@/device/otherApps';

export function PermissionNotice({ refused }: { refused: 'camera' | 'microphone' }): ReactNode {
  const { t } = useTranslation('captures');
  const why = t(`${refused}Why`);
  return (
    <Notice
      title={t(`${refused}Refused`)}
      text={openSettings ? why : `${why} ${t('browserSettings')}`}
    >
      {openSettings && <Button look="outline" label={t('openSettings')} onPress={openSettings} />}
    </Notice>
  );
}
