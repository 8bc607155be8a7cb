import type { Report } from '@aplomb/domain/reports/report';
import Forward from 'lucide-react-native/icons/forward';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/shared/ActionMenu';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { sendReport, useSendElsewhere } from '@/controllers/reports/sending';

function AddressSheet({ report, onClose }: { report: Report; onClose(): void }): ReactNode {
  const { t } = useTranslation('reports');
  const form = useSendElsewhere(report, onClose);
  return (
    <FormSheet form={form} title={t('sendElsewhere')} submitLabel={t('send')} onClose={onClose}>
      <TextField
        autoFocus
        form={form}
        name="to"
        kind="email"
        label={t('address')}
        hint={t('addressHint')}
      />
    </FormSheet>
  );
}

export function SendMenu({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports');
  const [asking, setAsking] = useState(false);
  const triedBefore = report.deliveries.some(({ recipient }) => recipient === report.customerEmail);
  return (
    <>
      <ActionMenu
        label={t('send')}
        actions={[
          report.customerEmail !== null && {
            icon: Send,
            label: t(triedBefore ? 'sendAgain' : 'sendToCustomer'),
            run: () => sendReport(report),
          },
          { icon: Forward, label: t('sendElsewhere'), run: () => setAsking(true) },
        ]}
      />
      {asking && <AddressSheet report={report} onClose={() => setAsking(false)} />}
    </>
  );
}
