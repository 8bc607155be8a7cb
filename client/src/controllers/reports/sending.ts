import { reportEndpoints } from '@aplomb/domain/reports/endpoints';
import type { Report } from '@aplomb/domain/reports/report';
import { change } from '@/api/queries';
import { toast } from '@/context/feedback';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';
import { i18n } from '@/i18n';

export async function sendReport({ id, customerEmail }: Report, to?: string): Promise<void> {
  await change(reportEndpoints.send, { id, to });
  toast(i18n.t('onItsWay', { ns: 'reports', to: to ?? customerEmail }));
}

export function buildAgain({ id }: Report): Promise<unknown> {
  return change(reportEndpoints.retry, { id });
}

export function useSendElsewhere(
  report: Report,
  onSent: () => void,
): EntryForm<{ id: string; to: string }> {
  return useEntryForm({
    schema: reportEndpoints.send.input,
    initial: { id: report.id, to: '' },
    save: ({ to }) => sendReport(report, to).then(onSent),
  });
}
