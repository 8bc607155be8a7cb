import { type Defect, type DefectClosing, defectClosing } from '@aplomb/domain/equipment/defect';
import { dotted } from '@aplomb/domain/text/dotted';
import Check from 'lucide-react-native/icons/check';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/api/trades';
import { SeverityPill } from '@/components/checklists/pills';
import { Button } from '@/components/shared/Button';
import { Band } from '@/components/shared/Card';
import { Fact } from '@/components/shared/Facts';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { toast } from '@/context/feedback';
import { useFormDraft } from '@/controllers/field/useFormDraft';
import { useEntryForm } from '@/controllers/shared/useEntryForm';
import { useFormats } from '@/i18n/useFormats';

type Resolve = (closing: DefectClosing) => Promise<unknown>;

interface DefectProps {
  defect: Defect;
  /** In the field, the job that it is closed on. */
  jobId?: string;
}

function ClosingSheet({
  defect,
  jobId,
  onResolve,
  onClose,
}: DefectProps & { onResolve: Resolve; onClose(): void }): ReactNode {
  const { t } = useTranslation('equipment');
  const { say } = useFormats();
  const form = useEntryForm({
    schema: defectClosing,
    initial: { id: defect.id, note: '' },
    save: async (closing) => {
      await onResolve(closing);
      toast(t('closed'));
      onClose();
    },
  });
  useFormDraft(form, jobId ?? null, `defect/${defect.id}`);
  return (
    <FormSheet
      form={form}
      title={t('close')}
      submitLabel={t('close')}
      submitLook="success"
      onClose={onClose}
    >
      <Fact label={say(defect.labels)} value={defect.comment} />
      <TextField form={form} name="note" label={t('closingNote')} multiline autoFocus />
    </FormSheet>
  );
}

/** A defect, with a way to close it if `onResolve` is given. Its children are further buttons. */
export function DefectRow({
  defect,
  jobId,
  onResolve,
  children,
}: PropsWithChildren<DefectProps & { onResolve?: Resolve }>): ReactNode {
  const { t } = useTranslation('equipment');
  const { say, date } = useFormats();
  const { tradeName } = useTrades();
  const [closing, setClosing] = useState(false);
  const { trade, labels, comment, severity, openedAt, closedAt, closingNote } = defect;
  return (
    <Band tint={closedAt ? 'page' : 'cream'} align="flex-start">
      <TradeDisc type={trade} size={36} />
      <Column grow gap={8}>
        {severity && !closedAt && (
          <Row>
            <SeverityPill severity={severity} />
          </Row>
        )}
        <Column gap={2}>
          <Text variant="strong">{comment}</Text>
          <Text variant="secondary">{say(labels)}</Text>
          <Text variant="small">
            {t('found', { trade: tradeName(trade), date: date(openedAt) })}
          </Text>
          {closedAt && (
            <Text variant="secondary" weight="semibold" color="success">
              {dotted(t('closedOn', { date: date(closedAt) }), closingNote)}
            </Text>
          )}
        </Column>
        {!closedAt && onResolve && (
          <Row wrap>
            <Button look="white" icon={Check} label={t('close')} onPress={() => setClosing(true)} />
            {children}
          </Row>
        )}
      </Column>
      {closing && onResolve && (
        <ClosingSheet
          defect={defect}
          jobId={jobId}
          onResolve={onResolve}
          onClose={() => setClosing(false)}
        />
      )}
    </Band>
  );
}
