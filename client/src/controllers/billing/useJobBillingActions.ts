import { billingEndpoints } from '@aplomb/domain/billing/endpoints';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { isClosed } from '@aplomb/domain/interventions/status';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Gift from 'lucide-react-native/icons/gift';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useTranslation } from 'react-i18next';
import { change } from '@/api/queries';
import type { MenuAction } from '@/components/shared/ActionMenu';
import { toast } from '@/context/feedback';
import { invoiceJob, startDocument } from './documents';

/** A quote is for the work still to do: this job's or, once it is over, its follow-up's. */
export function useJobBillingActions(
  job: Intervention,
  followUp: Intervention | undefined,
): Record<'invoice' | 'quote' | 'charging', MenuAction | false> {
  const { t } = useTranslation(['billing', 'common']);
  const { id, number, status, invoiced, noCharge } = job;
  const toQuote = isClosed(status) ? followUp : job;
  const charge = (): Promise<unknown> =>
    change(billingEndpoints.setNoCharge, { id, noCharge: false });
  const waive = async (): Promise<void> => {
    await change(billingEndpoints.setNoCharge, { id, noCharge: true });
    toast(t('waived', { number }), { action: { label: t('common:undo'), run: charge } });
  };
  const charging = noCharge
    ? { label: t('charge'), icon: ReceiptEuro, run: charge }
    : { label: t('waive'), icon: Gift, run: waive };
  const unbilled = status === 'completed' && !invoiced;
  return {
    invoice: unbilled &&
      !noCharge && { label: t('invoiceJob'), icon: ReceiptEuro, run: () => invoiceJob(job) },
    quote: toQuote !== undefined && {
      label: t('writeQuote'),
      icon: FilePenLine,
      run: () => startDocument('quote', { jobId: toQuote.id }),
    },
    charging: unbilled && charging,
  };
}
