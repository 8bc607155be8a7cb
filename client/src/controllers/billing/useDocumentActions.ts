import type { BillingDocument } from '@aplomb/domain/billing/document';
import { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { allows, type DocumentAction, standingOf } from '@aplomb/domain/billing/standing';
import { fileEndpoints } from '@aplomb/domain/files/endpoints';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/shared/ActionMenu';
import { confirm } from '@/context/feedback';
import { openPdf, saveDownload } from '@/device/documents';
import { changeDocument, deleteDraft, openDocument } from './documents';
import { useCurrentDay } from './useCurrentDay';

type Dialog = Extract<DocumentAction, 'send' | 'remind' | 'pay' | 'plan' | 'void'>;

const needCustomer: DocumentAction[] = ['send', 'remind', 'copy'];

interface DocumentActions {
  /** The likeliest next step comes first. */
  actions: MenuAction[];
  dialog: Dialog | null;
  closeDialog(): void;
}

export function useDocumentActions(document: BillingDocument): DocumentActions {
  const { t } = useTranslation(['billing', 'common']);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const standing = standingOf(document, useCurrentDay());
  const { id, kind, status, pdfKey, number, related, interventionId } = document;
  const isBilled = kind === 'quote' && related.some((invoice) => invoice.status !== 'void');
  const may = (action: DocumentAction): boolean =>
    allows(document, action) && !(document.customerErased && needCustomer.includes(action));
  const step = (
    action: 'accept' | 'convert' | 'copy' | 'unpay' | 'void',
  ): Promise<BillingDocument> => changeDocument(documentEndpoints[action], { id });
  const confirmed = (
    action: 'unpay' | 'void',
    label: string,
    body: string,
  ): Omit<MenuAction, 'icon'> => ({
    label,
    run: async () =>
      (await confirm({
        title: label,
        body,
        confirmLabel: label,
        cancelLabel: t('common:back'),
        destructive: true,
      })) && step(action),
  });

  const send = may('send') && { label: t('send'), icon: Send, run: () => setDialog('send') };
  const copy = may('copy') && {
    label: t(status === 'void' ? 'correct' : 'copy'),
    icon: Copy,
    run: () => step('copy').then(openDocument),
  };
  const voiding =
    kind === 'quote'
      ? confirmed('void', t('voidQuote'), t('voidQuoteBody'))
      : { label: t('voidInvoice'), run: () => setDialog('void') };
  const actions = [
    status === 'draft' && {
      label: t('editDraft'),
      icon: Pencil,
      run: () => openDocument(document),
    },
    standing === 'overdue' &&
      may('remind') && {
        label: t('remind'),
        icon: BellRing,
        run: () => setDialog('remind'),
      },
    standing === 'issued' && send,
    status === 'void' && copy,
    may('pay') && { label: t('pay'), icon: Banknote, run: () => setDialog('pay') },
    may('accept') && { label: t('accept'), icon: Check, run: () => step('accept') },
    may('plan') &&
      !interventionId && { label: t('plan'), icon: CalendarPlus, run: () => setDialog('plan') },
    may('convert') &&
      !isBilled && {
        label: t('convert'),
        icon: ReceiptEuro,
        run: () => step('convert').then(openDocument),
      },
    pdfKey !== null && {
      label: t('openPdf'),
      icon: FileText,
      run: () => openPdf(fileEndpoints.read, { key: pdfKey }, `${number}.pdf`),
    },
    standing !== 'issued' && send,
    pdfKey !== null && {
      label: t('savePdf'),
      icon: Download,
      run: () => saveDownload(fileEndpoints.read, { key: pdfKey }, `${number}.pdf`),
    },
    status !== 'void' && copy,
    may('unpay') && { ...confirmed('unpay', t('unpay'), t('unpayBody')), icon: Undo2 },
    may('void') && !isBilled && { ...voiding, icon: Ban, danger: true },
    status === 'draft' && {
      label: t('deleteDraft'),
      icon: Trash,
      danger: true,
      run: () => deleteDraft(id),
    },
  ];
  return {
    actions: actions.filter((action) => action !== false),
    dialog,
    closeDialog: () => setDialog(null),
  };
}
