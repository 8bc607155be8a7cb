import type { BillingDocument } from '@aplomb/domain/billing/document';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/shared/ActionBar';
import { useDocumentActions } from '@/controllers/billing/useDocumentActions';
import { EmailSheet, PaymentSheet, PlanSheet, VoidSheet } from './StepSheets';

export function DocumentActions({ document }: { document: BillingDocument }): ReactNode {
  const { actions, dialog, closeDialog } = useDocumentActions(document);
  const step = { document, onClose: closeDialog };
  return (
    <>
      <ActionBar first={actions.slice(0, 2)} more={actions.slice(2)} />
      {(dialog === 'send' || dialog === 'remind') && <EmailSheet {...step} mailing={dialog} />}
      {dialog === 'pay' && <PaymentSheet {...step} />}
      {dialog === 'plan' && <PlanSheet {...step} />}
      {dialog === 'void' && <VoidSheet {...step} />}
    </>
  );
}
