import type { Customer } from '@aplomb/domain/customers/customer';
import { type Holdings, privacyEndpoints } from '@aplomb/domain/privacy/endpoints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { change, queryClient, type Remote, useRemote } from '@/api/queries';
import { confirm } from '@/context/feedback';
import { saveDownload } from '@/device/documents';

interface Erasure {
  holdings: Remote<Holdings>;
  /** Invoices exist, and their originals have not been downloaded yet. */
  awaitsDownload: boolean;
  download(): Promise<void>;
  erase(): Promise<void>;
}

export function useErasure({ id, name }: Customer): Erasure {
  const { t } = useTranslation('privacy');
  const holdings = useRemote(privacyEndpoints.holdings, { id });
  const [downloaded, setDownloaded] = useState(false);
  return {
    holdings,
    awaitsDownload: holdings.data?.invoices !== 0 && !downloaded,
    download: () =>
      saveDownload(privacyEndpoints.exportCustomer, { id }, `${name}.zip`).then(() =>
        setDownloaded(true),
      ),
    erase: async () => {
      if (
        !(await confirm({
          title: t('eraseTitle', { name }),
          body: t('eraseBody'),
          confirmLabel: t('eraseConfirm'),
          destructive: true,
        }))
      )
        return;
      await change(privacyEndpoints.eraseCustomer, { id });
      queryClient.removeQueries({ type: 'inactive' });
    },
  };
}
