import type { Firm } from './firm';
import { readPdf } from './pdf';

export const line = (qty, unitPrice, vatRate, desc = 'Work') => ({ desc, qty, unitPrice, vatRate });

/** A draft invoice of 153.00, for a new customer unless `customerId` is given. */
export async function draft(firm: Firm, details: Record<string, unknown> = {}) {
  return firm.admin.post('/documents', {
    kind: 'invoice',
    customerId: details.customerId ?? (await firm.addCustomer()).id,
    lines: [line(2, 50, 20, 'Labour'), line(1, '30.00', 10, 'Valve')],
    ...details,
  });
}

export async function issued(firm: Firm, details = {}) {
  return firm.admin.post(`/documents/${(await draft(firm, details)).id}/issue`);
}

export async function pdfOf({ admin }: Firm, { id }: { id: string }) {
  return readPdf(await admin.get(`/files/${(await admin.get(`/documents/${id}`)).pdfKey}`));
}
