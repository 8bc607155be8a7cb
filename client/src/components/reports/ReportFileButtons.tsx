import { fileEndpoints } from '@aplomb/domain/files/endpoints';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { hasShareSheet, openPdf, saveDownload } from '@/device/documents';

export function ReportFileButtons({
  fileKey,
  fileName,
}: {
  fileKey: string;
  fileName: string;
}): ReactNode {
  const { t } = useTranslation('reports');
  const open = (): Promise<void> => openPdf(fileEndpoints.read, { key: fileKey }, fileName);
  const save = (): Promise<void> => saveDownload(fileEndpoints.read, { key: fileKey }, fileName);
  return hasShareSheet ? (
    <>
      <Button look="navy" icon={Printer} label={t('openOrPrint')} onPress={open} />
      <Button look="outline" icon={Share} label={t('share')} onPress={save} />
    </>
  ) : (
    <>
      <Button look="navy" icon={Eye} label={t('open')} onPress={open} />
      <Button look="outline" icon={Download} label={t('download')} onPress={save} />
    </>
  );
}
