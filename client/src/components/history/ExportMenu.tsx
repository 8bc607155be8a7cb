import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import type { Selection } from '@aplomb/domain/history/selection';
import { dayOf } from '@aplomb/domain/time/calendar';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@/components/shared/ActionMenu';
import { Button } from '@/components/shared/Button';
import { Popover } from '@/components/shared/Popover';
import { useBusy } from '@/components/shared/useBusy';
import { SectionNote } from '@/components/trades/SectionNote';
import { useNow } from '@/context/useNow';
import { useWindowSize } from '@/context/useWindowSize';
import { saveDownload } from '@/device/documents';
import { useFormats } from '@/i18n/useFormats';

export function ExportMenu({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const { phone } = useWindowSize();
  const name = `interventions-${dayOf(useNow(), useFormats().zone)}`;
  const [listing, saveSpreadsheet] = useBusy(() =>
    saveDownload(historyEndpoints.spreadsheet, selection, `${name}.csv`),
  );
  const [printing, saveBooklet] = useBusy(() =>
    saveDownload(historyEndpoints.booklet, selection, `${name}.pdf`),
  );
  const hasSubject = Boolean(selection.customerId ?? selection.siteId ?? selection.equipmentId);
  return (
    <Popover
      title={t('common:export')}
      minWidth={330}
      trigger={(open) => (
        <Button
          round={phone}
          look="outline"
          icon={Download}
          label={t('common:export')}
          busy={listing || printing}
          onPress={open}
        />
      )}
    >
      {(close) => (
        <>
          <ActionList
            onDone={close}
            actions={[
              { label: t('spreadsheet'), icon: FileSpreadsheet, run: saveSpreadsheet },
              hasSubject && { label: t('booklet'), icon: FileText, run: saveBooklet },
            ]}
          />
          {!hasSubject && <SectionNote text={t('bookletHint')} />}
        </>
      )}
    </Popover>
  );
}
