import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/context/feedback';
import { useWindowSize } from '@/context/useWindowSize';
import type { FormStatus } from '@/controllers/shared/useEntryForm';
import { i18n } from '@/i18n';
import { Button, type ButtonProps } from '../Button';
import { Sheet, type SheetProps } from '../Sheet';
import { Row } from '../Stack';
import { Form, FormFailure } from './Form';

export async function mayDiscard({ dirty }: Pick<FormStatus, 'dirty'>): Promise<boolean> {
  const { t } = i18n;
  return (
    !dirty ||
    confirm({
      title: t('discardTitle'),
      body: t('discardBody'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      destructive: true,
    })
  );
}

interface FormSheetProps extends SheetProps {
  form: FormStatus;
  submitLabel?: string;
  submitLook?: ButtonProps['look'];
}

/** A form in a sheet. Closing it with changes asks first. */
export function FormSheet({
  form,
  submitLabel,
  submitLook,
  footer,
  onClose,
  children,
  ...sheet
}: PropsWithChildren<FormSheetProps>): ReactNode {
  const { t } = useTranslation();
  const { phone } = useWindowSize();
  const leave = (): void => void mayDiscard(form).then((agreed) => agreed && onClose());
  const buttons = (
    <>
      {footer}
      <FormFailure form={form} />
      <Row justify="flex-end">
        {!phone && <Button look="outline" label={t('cancel')} onPress={leave} />}
        <Button
          grow={phone}
          large={phone}
          look={submitLook}
          busy={form.busy}
          label={submitLabel ?? t('save')}
          onPress={form.submit}
        />
      </Row>
    </>
  );
  return (
    <Sheet {...sheet} onClose={leave} footer={buttons}>
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
