import type { BillingDocument } from '@aplomb/domain/billing/document';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/shared/ActionMenu';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Stack';
import { useWindowSize } from '@/context/useWindowSize';
import { useDocumentActions } from '@/controllers/billing/useDocumentActions';
import { EmailSheet, PaymentSheet, PlanSheet, VoidSheet } from './StepSheets';

export function DocumentActions({ document }: { document: BillingDocument }): ReactNode {
  const { phone } = useWindowSize();
  const { actions, dialog, closeDialog } = useDocumentActions(document);
  const others = actions.slice(2);
  const step = { document, onClose: closeDialog };
  return (
    <Row wrap>
      {actions.slice(0, 2).map(({ label, icon, run }, rank) => (
        <Button
          key={label}
          look={rank === 0 ? 'primary' : 'outline'}
          icon={phone ? undefined : icon}
          label={label}
          onPress={run}
        />
      ))}
      {others.length > 0 && <ActionMenu actions={others} />}
      {(dialog === 'send' || dialog === 'remind') && <EmailSheet {...step} mailing={dialog} />}
      {dialog === 'pay' && <PaymentSheet {...step} />}
      {dialog === 'plan' && <PlanSheet {...step} />}
      {dialog === 'void' && <VoidSheet {...step} />}
    </Row>
  );
}
